import type {MixItem} from '../../domain/mix';
import {MINUTE_MS} from '../../domain/time';

// The player's state, and the transitions that its reducers share.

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
  /** Null unless paused, and once the user has chosen a timer since. */
  pausedAt: number | null;
}

export const INITIAL_PLAYER_STATE: PlayerState = {
  items: [],
  mixId: null,
  status: 'idle',
  owner: 'user',
  masterVolume: 100,
  timer: null,
  defaultTimerMin: null,
  isDefaultTimerPending: true,
  shouldResumeAfterInterruption: false,
  pausedAt: null,
};

export function isPlayingStatus(status: PlaybackStatus): boolean {
  return status === 'playing' || status === 'fading';
}

export function assignTimer(state: PlayerState, durationMin: number | null) {
  state.isDefaultTimerPending = false;
  state.pausedAt = null;
  state.timer =
    durationMin === null
      ? null
      : {durationMin, isRunning: false, remainingMs: durationMin * MINUTE_MS};
  if (state.status === 'fading') {
    state.status = 'playing';
  }
}

export function startTimer(state: PlayerState, now: number) {
  if (state.timer && !state.timer.isRunning) {
    const {durationMin, remainingMs} = state.timer;
    state.timer = {durationMin, isRunning: true, endsAt: now + remainingMs};
  }
}

export function enterPlaying(state: PlayerState, now: number) {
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
  state.pausedAt = null;
  startTimer(state, now);
}

export function enterPaused(state: PlayerState, now: number) {
  state.shouldResumeAfterInterruption = false;
  if (!isPlayingStatus(state.status)) {
    return;
  }
  state.status = 'paused';
  state.pausedAt = now;
  if (state.timer?.isRunning) {
    const {durationMin, endsAt} = state.timer;
    state.timer = {
      durationMin,
      isRunning: false,
      remainingMs: Math.max(0, endsAt - now),
    };
  }
}

export function enterIdle(state: PlayerState) {
  state.status = 'idle';
  state.pausedAt = null;
  state.timer = null;
  state.isDefaultTimerPending = true;
  state.shouldResumeAfterInterruption = false;
}

/** The timer that a tool chose is not the user's: their own sounds get the default one. */
export function transferToUser(state: PlayerState) {
  const isToolTimer =
    state.owner === 'focus'
      ? state.timer === null
      : state.owner === 'monitor' && state.pausedAt !== null;
  if (isToolTimer) {
    state.timer = null;
    state.isDefaultTimerPending = true;
  }
  state.owner = 'user';
}
