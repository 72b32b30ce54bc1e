import {createAction} from '@reduxjs/toolkit';

/** Returns every user slice to its initial state; see `deleteAllData`. */
export const resetUserState = createAction('app/resetUserState');

/** An action whose reducer needs the time, which must come from outside it. */
export interface TimedAction<Payload = void> {
  type: string;
  payload: Payload;
  meta: {now: number};
}

interface TimedCase<State, Payload> {
  reducer(state: State, action: TimedAction<Payload>): void;
  prepare(payload: Payload): Omit<TimedAction<Payload>, 'type'>;
}

/** Builds a `createSlice` case that receives the dispatch time as `meta.now`. */
export function createTimedCase<State, Payload = void>(
  reducer: (state: State, action: TimedAction<Payload>) => void,
): TimedCase<State, NoInfer<Payload>> {
  return {
    reducer,
    prepare: payload => ({payload, meta: {now: Date.now()}}),
  };
}
