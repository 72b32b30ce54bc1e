import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Mix} from '../../domain/mix';
import {createTimedCase, type TimedAction} from '../actions';

export interface MixesState {
  /** Newest first. */
  records: Mix[];
}

const initialState: MixesState = {records: []};

const mixesSlice = createSlice({
  name: 'mixes',
  initialState,
  reducers: {
    upsertMix: createTimedCase(
      (
        state: MixesState,
        {payload, meta}: TimedAction<Pick<Mix, 'id' | 'name' | 'items'>>,
      ) => {
        const mix = state.records.find(({id}) => id === payload.id);
        if (mix) {
          Object.assign(mix, payload, {updatedAt: meta.now});
        } else {
          state.records.unshift({
            ...payload,
            createdAt: meta.now,
            updatedAt: meta.now,
          });
        }
      },
    ),
    deleteMix(state, {payload: mixId}: PayloadAction<string>) {
      state.records = state.records.filter(mix => mix.id !== mixId);
    },
  },
});

export const mixesReducer = mixesSlice.reducer;
export const {deleteMix, upsertMix} = mixesSlice.actions;
