import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {partition} from 'lodash-es';
import {z} from 'zod';
import {
  createPausedRun,
  createRunningRun,
  DEFAULT_FOCUS_SETTINGS,
  focusRunSchema,
  focusSettingsSchema,
  getFirstStep,
  getNextStep,
  getRemainingMs,
  listRemainingPhases,
  type FocusSettings,
} from '../../domain/focusCycle';
import {createTimedCase, type TimedAction} from '../actions';
import {endInterruption} from './audioSlice';
import {
  addItem,
  pausePlayback,
  playForTool,
  playSelection,
  removeItem,
} from './playerSlice';

export const storedFocusSchema = focusSettingsSchema.extend({
  soundId: z.string().nullable(),
  /** Null while the timer is ready. */
  run: focusRunSchema.nullable(),
  /** When a phase last ran out, until the next Start, Pause, Skip or Reset. */
  lastPhaseEndAt: z.int().nullable(),
});

export interface FocusState extends z.infer<typeof storedFocusSchema> {
  /** Focus may start its sound. False at launch, and once anything else pauses or changes the player. */
  hasSoundControl: boolean;
}

const initialState: FocusState = {
  ...DEFAULT_FOCUS_SETTINGS,
  soundId: null,
  run: null,
  lastPhaseEndAt: null,
  hasSoundControl: false,
};

/** Setting the phone's clock back must not lengthen a phase or repeat a notification. */
function clampTimestamps(state: FocusState, now: number) {
  if (state.run?.status === 'running') {
    state.run.endsAt = Math.min(state.run.endsAt, now + state.run.durationMs);
  }
  if (state.lastPhaseEndAt !== null && state.lastPhaseEndAt > now) {
    state.lastPhaseEndAt = null;
  }
}

/** Moves a running set to the phase that contains `now`, however many have ended. */
function advanceRun(state: FocusState, now: number) {
  clampTimestamps(state, now);
  const {run} = state;
  if (run?.status !== 'running') {
    return;
  }
  const [endedPhases, remainingPhases] = partition(
    listRemainingPhases(run, state),
    ({endsAt}) => endsAt <= now,
  );
  const lastEndedPhase = endedPhases.at(-1);
  if (lastEndedPhase) {
    state.run = remainingPhases.at(0) ?? null;
    state.lastPhaseEndAt = lastEndedPhase.endsAt;
  }
}

const focusSlice = createSlice({
  name: 'focus',
  initialState,
  reducers: {
    advanceFocus: createTimedCase((state: FocusState, {meta}) => {
      advanceRun(state, meta.now);
    }),
    /** Begins a set, or continues a paused one. */
    runFocus: createTimedCase((state: FocusState, {meta: {now}}) => {
      advanceRun(state, now);
      const step = state.run ?? getFirstStep(state);
      const remainingMs = state.run
        ? getRemainingMs(state.run, now)
        : step.durationMs;
      state.run = createRunningRun(step, now + remainingMs);
      state.lastPhaseEndAt = null;
    }),
    pauseFocus: createTimedCase((state: FocusState, {meta: {now}}) => {
      advanceRun(state, now);
      if (state.run) {
        state.run = createPausedRun(state.run, getRemainingMs(state.run, now));
        state.lastPhaseEndAt = null;
      }
    }),
    /** Moves to the start of the next phase. A paused set stays paused. */
    skipFocusPhase: createTimedCase((state: FocusState, {meta: {now}}) => {
      advanceRun(state, now);
      const nextStep = state.run && getNextStep(state.run, state);
      if (!nextStep) {
        state.run = null;
      } else if (state.run?.status === 'paused') {
        state.run = createPausedRun(nextStep, nextStep.durationMs);
      } else {
        state.run = createRunningRun(nextStep, now + nextStep.durationMs);
      }
      state.lastPhaseEndAt = null;
    }),
    resetFocus(state) {
      state.run = null;
      state.lastPhaseEndAt = null;
    },
    updateFocusSettings: createTimedCase(
      (
        state: FocusState,
        {payload, meta}: TimedAction<Partial<FocusSettings>>,
      ) => {
        advanceRun(state, meta.now);
        Object.assign(state, payload);
      },
    ),
    setFocusSound(state, {payload: soundId}: PayloadAction<string | null>) {
      state.soundId = soundId;
    },
    setFocusSoundControl(state, {payload}: PayloadAction<boolean>) {
      state.hasSoundControl = payload;
    },
  },
  // These match actions, because during a break a pause does not change the player's state.
  extraReducers: builder =>
    builder
      .addCase(endInterruption, (state, {payload}) => {
        state.hasSoundControl &&= payload.shouldResume;
      })
      .addCase(playForTool, (state, {payload}) => {
        state.hasSoundControl &&= payload.owner === 'focus';
      })
      .addMatcher(
        isAnyOf(pausePlayback, playSelection, addItem, removeItem),
        state => {
          state.hasSoundControl = false;
        },
      ),
});

export const focusReducer = focusSlice.reducer;
export const {
  advanceFocus,
  pauseFocus,
  resetFocus,
  runFocus,
  setFocusSound,
  setFocusSoundControl,
  skipFocusPhase,
  updateFocusSettings,
} = focusSlice.actions;
