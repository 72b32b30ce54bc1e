import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedClockSchema = z.object({});

const clockSlice = createSlice({name: 'clock', initialState: {}, reducers: {}});

export const clockReducer = clockSlice.reducer;
