import {setAudioTimeout} from '../../audio/audioTimeout';
import {MINUTE_MS} from '../../domain/time';
import type {ListenerContext} from './listenerContext';

/** The audio clock drifts from the wall clock, so long waits are taken in steps. */
const MAX_STEP_MS = 10 * MINUTE_MS;

export interface DeadlineTimer {
  /** Replaces the deadline with `timestamp`; null cancels it. */
  setDeadline(timestamp: number | null): void;
}

/**
 * Calls `onDeadline` at a wall-clock time: from a JS timer in the foreground,
 * and from the audio clock whenever the audio is open. With neither running,
 * it calls `onDeadline` as soon as the app returns.
 */
export function createDeadlineTimer(
  {services, getState, watchState}: ListenerContext,
  onDeadline: () => void,
): DeadlineTimer {
  let deadline: number | null = null;
  let cancelTimeouts: Array<() => void> = [];

  function startTimeouts() {
    cancelTimeouts.forEach(cancelTimeout => cancelTimeout());
    cancelTimeouts = [];
    if (deadline === null) {
      return;
    }
    const delayMs = Math.min(MAX_STEP_MS, Math.max(0, deadline - Date.now()));
    const timeoutId = setTimeout(checkDeadline, delayMs);
    cancelTimeouts.push(() => clearTimeout(timeoutId));
    if (getState().audio.isOpen) {
      cancelTimeouts.push(
        setAudioTimeout(services.audioOutput, delayMs, checkDeadline),
      );
    }
  }

  function checkDeadline() {
    const isDue = deadline !== null && Date.now() >= deadline;
    if (isDue) {
      deadline = null;
    }
    startTimeouts();
    if (isDue) {
      onDeadline();
    }
  }

  watchState(
    ({app, audio}) => [app.isInForeground, audio.isOpen, audio.isInterrupted],
    startTimeouts,
  );

  return {
    setDeadline(timestamp) {
      if (timestamp !== deadline) {
        deadline = timestamp;
        startTimeouts();
      }
    },
  };
}
