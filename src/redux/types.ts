import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Services} from '../services/services';
import type {RootState} from './rootReducer';

export interface Persistence {
  /** Writes pending changes now, without waiting for a JS timer. */
  flush(): Promise<void>;
  /** Deletes everything stored, then writes the current state. */
  clear(): Promise<void>;
}

export interface ThunkDependencies {
  services: Services;
  persistence: Persistence;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
