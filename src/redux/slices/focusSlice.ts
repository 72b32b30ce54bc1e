import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedFocusSchema = z.object({});

const focusSlice = createSlice({name: 'focus', initialState: {}, reducers: {}});

export const focusReducer = focusSlice.reducer;
