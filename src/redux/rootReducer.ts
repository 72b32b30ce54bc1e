import {combineReducers, type UnknownAction} from '@reduxjs/toolkit';
import {resetUserState} from './actions';
import {alarmsReducer} from './slices/alarmsSlice';
import {appReducer} from './slices/appSlice';
import {audioReducer} from './slices/audioSlice';
import {clockReducer} from './slices/clockSlice';
import {focusReducer} from './slices/focusSlice';
import {mixesReducer} from './slices/mixesSlice';
import {monitorReducer} from './slices/monitorSlice';
import {permissionsReducer} from './slices/permissionsSlice';
import {playerReducer} from './slices/playerSlice';
import {postcardsReducer} from './slices/postcardsSlice';
import {settingsReducer} from './slices/settingsSlice';
import {toastReducer} from './slices/toastSlice';

const combinedReducer = combineReducers({
  alarms: alarmsReducer,
  app: appReducer,
  audio: audioReducer,
  clock: clockReducer,
  focus: focusReducer,
  mixes: mixesReducer,
  monitor: monitorReducer,
  permissions: permissionsReducer,
  player: playerReducer,
  postcards: postcardsReducer,
  settings: settingsReducer,
  toast: toastReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

/** A reset keeps only the slices that mirror the device, so a new slice joins it by default. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && resetUserState.match(action)) {
    const {app, audio, permissions} = state;
    return combinedReducer({app, audio, permissions}, action);
  }
  return combinedReducer(state, action);
}
