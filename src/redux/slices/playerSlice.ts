import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  DEFAULT_ITEM_VOLUME,
  getPlayableItems,
  MAX_MIX_ITEMS,
  type MixItem,
} from '../../domain/mix';
import {MINUTE_MS} from '../../domain/time';
import {createTimedCase, type TimedAction} from '../actions';
import {beginInterruption, closeAudio, endInterruption} from './audioSlice';

export type PlaybackStatus = 'idle' | 'playing' | 'paused' | 'fading';

/** Who chose the current sounds. A tool controls playback only while it is the owner. */
export type PlayerOwner = 'user' | 'focus' | 'monitor';

export type SleepTimer = {durationMin: number} & (
  {isRunning: true; endsAt: number} | {isRunning: false; remainingMs: number}
);

export interface PlayerSelection {
  items: MixItem[];
  /** The saved mix that `items` came from. */
  mixId: string | null;
}

export interface PlayerState extends PlayerSelection {
  status: PlaybackStatus;
  owner: PlayerOwner;
  masterVolume: number;
  timer: SleepTimer | null;
  defaultTimerMin: number | null;
  /** True until playback starts or the user chooses a timer, and again once idle. */
  isDefaultTimerPending: boolean;
  shouldResumeAfterInterruption: boolean;
}

const initialState: PlayerState = {
  items: [],
  mixId: null,
  status: 'idle',
  owner: 'user',
  masterVolume: 100,
  timer: null,
  defaultTimerMin: null,
  isDefaultTimerPending: true,
  shouldResumeAfterInterruption: false,
};

export function isPlayingStatus(status: PlaybackStatus): boolean {
  return status === 'playing' || status === 'fading';
}

function assignTimer(state: PlayerState, durationMin: number | null) {
  state.isDefaultTimerPending = false;
  state.timer =
    durationMin === null
      ? null
      : {durationMin, isRunning: false, remainingMs: durationMin * MINUTE_MS};
  if (state.status === 'fading') {
    state.status = 'playing';
  }
}

function startTimer(state: PlayerState, now: number) {
  if (state.timer && !state.timer.isRunning) {
    const {durationMin, remainingMs} = state.timer;
    state.timer = {durationMin, isRunning: true, endsAt: now + remainingMs};
  }
}

function enterPlaying(state: PlayerState, now: number) {
  if (state.items.length === 0) {
    return;
  }
  if (state.isDefaultTimerPending) {
    assignTimer(state, state.defaultTimerMin);
  }
  if (!isPlayingStatus(state.status)) {
    state.status = 'playing';
  }
  state.shouldResumeAfterInterruption = false;
  startTimer(state, now);
}

function enterPaused(state: PlayerState, now: number) {
  state.shouldResumeAfterInterruption = false;
  if (!isPlayingStatus(state.status)) {
    return;
  }
  state.status = 'paused';
  if (state.timer?.isRunning) {
    const {durationMin, endsAt} = state.timer;
    state.timer = {
      durationMin,
      isRunning: false,
      remainingMs: Math.max(0, endsAt - now),
    };
  }
}

function enterIdle(state: PlayerState) {
  state.status = 'idle';
  state.timer = null;
  state.isDefaultTimerPending = true;
  state.shouldResumeAfterInterruption = false;
}

/** The focus sound has no timer, so the user's next choice starts as if from idle. */
function transferToUser(state: PlayerState) {
  if (state.owner === 'focus' && state.timer === null) {
    state.isDefaultTimerPending = true;
  }
  state.owner = 'user';
}

const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    /** Brings the stored items back paused. */
    restorePlayer(state) {
      state.items = getPlayableItems(state.items);
      state.status = state.items.length > 0 ? 'paused' : 'idle';
    },
    playSelection: createTimedCase(
      (state: PlayerState, {payload, meta}: TimedAction<PlayerSelection>) => {
        state.items = payload.items;
        state.mixId = payload.mixId;
        transferToUser(state);
        enterPlaying(state, meta.now);
      },
    ),
    /** Replaces the sounds and the timer on behalf of a tool. */
    playForTool: createTimedCase(
      (
        state: PlayerState,
        {
          payload,
          meta,
        }: TimedAction<
          PlayerSelection & {owner: PlayerOwner; timerMin: number | null}
        >,
      ) => {
        state.items = payload.items;
        state.mixId = payload.mixId;
        state.owner = payload.owner;
        assignTimer(state, payload.timerMin);
        enterPlaying(state, meta.now);
      },
    ),
    addItem: createTimedCase(
      (state: PlayerState, {payload: soundId, meta}: TimedAction<string>) => {
        const isPresent = state.items.some(item => item.soundId === soundId);
        if (isPresent || state.items.length >= MAX_MIX_ITEMS) {
          return;
        }
        state.items.push({soundId, volume: DEFAULT_ITEM_VOLUME});
        state.mixId = null;
        transferToUser(state);
        if (state.items.length === 1) {
          enterPlaying(state, meta.now);
        }
      },
    ),
    removeItem(state, {payload: soundId}: PayloadAction<string>) {
      state.items = state.items.filter(item => item.soundId !== soundId);
      state.mixId = null;
      transferToUser(state);
      if (state.items.length === 0) {
        enterIdle(state);
      }
    },
    setItemVolume(state, {payload}: PayloadAction<MixItem>) {
      const item = state.items.find(({soundId}) => soundId === payload.soundId);
      if (item) {
        item.volume = payload.volume;
      }
    },
    setMasterVolume(state, {payload}: PayloadAction<number>) {
      state.masterVolume = payload;
    },
    setMixId(state, {payload}: PayloadAction<string>) {
      state.mixId = payload;
    },
    resumePlayback: createTimedCase((state: PlayerState, {meta}) => {
      enterPlaying(state, meta.now);
    }),
    pausePlayback: createTimedCase((state: PlayerState, {meta}) => {
      enterPaused(state, meta.now);
    }),
    stopPlayback: enterIdle,
    setTimer: createTimedCase(
      (state: PlayerState, {payload, meta}: TimedAction<number | null>) => {
        assignTimer(state, payload);
        if (isPlayingStatus(state.status)) {
          startTimer(state, meta.now);
        }
      },
    ),
    setDefaultTimer(state, {payload}: PayloadAction<number | null>) {
      state.defaultTimerMin = payload;
    },
    beginFade(state) {
      if (state.status === 'playing') {
        state.status = 'fading';
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(beginInterruption, (state, {meta}) => {
        if (isPlayingStatus(state.status)) {
          enterPaused(state, meta.now);
          state.shouldResumeAfterInterruption = true;
        }
      })
      .addCase(endInterruption, (state, {payload, meta}) => {
        if (state.shouldResumeAfterInterruption && payload.shouldResume) {
          enterPlaying(state, meta.now);
        }
        state.shouldResumeAfterInterruption = false;
      })
      .addCase(closeAudio, state => {
        state.shouldResumeAfterInterruption = false;
      }),
});

export const playerReducer = playerSlice.reducer;
export const {
  addItem,
  beginFade,
  pausePlayback,
  playForTool,
  playSelection,
  removeItem,
  restorePlayer,
  resumePlayback,
  setDefaultTimer,
  setItemVolume,
  setMasterVolume,
  setMixId,
  setTimer,
  stopPlayback,
} = playerSlice.actions;
