import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedPostcardsSchema = z.object({});

const postcardsSlice = createSlice({
  name: 'postcards',
  initialState: {},
  reducers: {},
});

export const postcardsReducer = postcardsSlice.reducer;
