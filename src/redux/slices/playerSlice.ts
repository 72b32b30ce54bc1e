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
import {
  assignTimer,
  enterIdle,
  enterPaused,
  enterPlaying,
  INITIAL_PLAYER_STATE,
  isPlayingStatus,
  startTimer,
  transferToUser,
  type PlayerOwner,
  type PlayerSelection,
  type PlayerState,
} from './playerState';

/** A sound chosen after a pause this long starts afresh, without the rest of the old timer. */
const STALE_PAUSE_MS = 30 * MINUTE_MS;

const playerSlice = createSlice({
  name: 'player',
  initialState: INITIAL_PLAYER_STATE,
  reducers: {
    /** Brings the stored items back paused. */
    restorePlayer(state) {
      state.items = getPlayableItems(state.items);
      state.status = state.items.length > 0 ? 'paused' : 'idle';
    },
    playSelection: createTimedCase(
      (state: PlayerState, {payload, meta}: TimedAction<PlayerSelection>) => {
        if (
          state.pausedAt !== null &&
          meta.now - state.pausedAt > STALE_PAUSE_MS
        ) {
          enterIdle(state);
        }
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
