import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Sensitivity} from '../../domain/cry/sensitivity';
import {MAX_MONITOR_EVENTS, type MonitorEvent} from '../../domain/monitor';
import {deleteMix} from './mixesSlice';

/** `listening` holds only while audio is arriving. */
export type MicrophoneStatus = 'off' | 'starting' | 'listening' | 'lost';

interface MonitorSettings {
  sensitivity: Sensitivity;
  soothingMixId: string | null;
  soothingMin: number;
}

interface MonitorState extends MonitorSettings {
  /** Newest first. */
  events: MonitorEvent[];
  status: MicrophoneStatus;
  /** The level is published only while a meter shows it. */
  isMeterVisible: boolean;
  levelDbfs: number | null;
}

const initialState: MonitorState = {
  sensitivity: 'medium',
  soothingMixId: null,
  soothingMin: 15,
  events: [],
  status: 'off',
  isMeterVisible: false,
  levelDbfs: null,
};

const monitorSlice = createSlice({
  name: 'monitor',
  initialState,
  reducers: {
    updateMonitorSettings(
      state,
      {payload}: PayloadAction<Partial<MonitorSettings>>,
    ) {
      Object.assign(state, payload);
    },
    setMicrophoneStatus(state, {payload}: PayloadAction<MicrophoneStatus>) {
      state.status = payload;
      state.levelDbfs = null;
    },
    upsertMonitorEvent(state, {payload: event}: PayloadAction<MonitorEvent>) {
      if (state.events[0]?.id === event.id) {
        state.events[0] = event;
      } else {
        state.events = [
          event,
          ...state.events.slice(0, MAX_MONITOR_EVENTS - 1),
        ];
      }
    },
    clearMonitorEvents(state) {
      state.events = [];
    },
    setMeterVisible(state, {payload}: PayloadAction<boolean>) {
      state.isMeterVisible = payload;
    },
    setLevel(state, {payload}: PayloadAction<number>) {
      state.levelDbfs = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(deleteMix, (state, {payload: mixId}) => {
      if (mixId === state.soothingMixId) {
        state.soothingMixId = null;
        state.status = 'off';
      }
    }),
});

export const monitorReducer = monitorSlice.reducer;
export const {
  clearMonitorEvents,
  setLevel,
  setMeterVisible,
  setMicrophoneStatus,
  updateMonitorSettings,
  upsertMonitorEvent,
} = monitorSlice.actions;
