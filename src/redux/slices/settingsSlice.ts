import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

export const settingsSchema = z.object({
  theme: z.enum(['night', 'day', 'system']),
  isHapticsEnabled: z.boolean(),
  isMixedWithOthers: z.boolean(),
});

export type SettingsState = z.infer<typeof settingsSchema>;

const initialState: SettingsState = {
  theme: 'night',
  isHapticsEnabled: true,
  isMixedWithOthers: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(state, {payload}: PayloadAction<Partial<SettingsState>>) {
      Object.assign(state, payload);
    },
  },
});

export const settingsReducer = settingsSlice.reducer;
export const {updateSettings} = settingsSlice.actions;
