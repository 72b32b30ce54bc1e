import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {createTimedCase, type TimedAction} from '../actions';

export interface AudioState {
  /** The audio session, the context and the background service are held. */
  isOpen: boolean;
  /** The latest attempt to open the audio was refused. */
  hasStartFailed: boolean;
  /** A call or another app has the audio. */
  isInterrupted: boolean;
  isRecording: boolean;
}

const initialState: AudioState = {
  isOpen: false,
  hasStartFailed: false,
  isInterrupted: false,
  isRecording: false,
};

const audioSlice = createSlice({
  name: 'audio',
  initialState,
  reducers: {
    /** Also takes the audio back from another app. */
    openAudio(state) {
      state.isOpen = true;
      state.isInterrupted = false;
      state.hasStartFailed = false;
    },
    failAudioStart(state) {
      state.hasStartFailed = true;
    },
    closeAudio: () => initialState,
    beginInterruption: createTimedCase((state: AudioState) => {
      state.isInterrupted = state.isOpen;
    }),
    endInterruption: createTimedCase(
      (state: AudioState, _action: TimedAction<{shouldResume: boolean}>) => {
        state.isInterrupted = false;
      },
    ),
    setRecording(state, {payload}: PayloadAction<boolean>) {
      state.isRecording = payload;
    },
  },
});

export const audioReducer = audioSlice.reducer;
export const {
  beginInterruption,
  closeAudio,
  endInterruption,
  failAudioStart,
  openAudio,
  setRecording,
} = audioSlice.actions;
