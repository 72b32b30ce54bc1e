import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import type {PlayerSelection} from './playerState';

export interface Toast {
  id: string;
  message: string;
  /** Adds an Undo button that plays this selection again. */
  undoSelection?: PlayerSelection;
}

const initialState: {current: Toast | null} = {current: null};

const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: {
      prepare: (message: string, undoSelection?: PlayerSelection) => ({
        payload: {id: nanoid(), message, undoSelection},
      }),
      reducer(state, {payload}: PayloadAction<Toast>) {
        state.current = payload;
      },
    },
    dismissToast(state) {
      state.current = null;
    },
  },
});

export const toastReducer = toastSlice.reducer;
export const {dismissToast, showToast} = toastSlice.actions;
