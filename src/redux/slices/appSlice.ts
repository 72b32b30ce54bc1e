import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/**
 * `unreadable` and `newerVersion` block writes, so that the stored data stays
 * as it is. `setAside` means that invalid records were moved out of the way.
 */
export type StorageProblem =
  'unreadable' | 'newerVersion' | 'setAside' | 'writeFailed';

interface AppState {
  /** Stored data has been loaded and the listeners are running. */
  isReady: boolean;
  isInForeground: boolean;
  storageProblem: StorageProblem | null;
}

const initialState: AppState = {
  isReady: false,
  isInForeground: false,
  storageProblem: null,
};

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    finishLaunch(state) {
      state.isReady = true;
    },
    setInForeground(state, {payload}: PayloadAction<boolean>) {
      state.isInForeground = payload;
    },
    setStorageProblem(state, {payload}: PayloadAction<StorageProblem | null>) {
      state.storageProblem = payload;
    },
  },
});

export const appReducer = appSlice.reducer;
export const {finishLaunch, setInForeground, setStorageProblem} =
  appSlice.actions;
