import {FADE_MS} from '../domain/sleepTimer';
import {SECOND_MS} from '../domain/time';
import type {AudioNode, AudioOutput} from '../services/audioOutput';
import {setAudioTimeout} from './audioTimeout';
import {createGainStage, type RampPoint} from './gainStage';

/** How long the level takes to return when the timer changes during the fade. */
const RECOVERY_SEC = 1;

export interface SleepFadeEvents {
  onFadeStart(): void;
  onTimerEnd(): void;
}

export interface SleepFade {
  readonly node: AudioNode;
  /** Fades to silence `remainingMs` from now, or stays at full level for null. */
  schedule(remainingMs: number | null): void;
  /** Holds the current level. */
  freeze(): void;
  /** Makes the next schedule start from full level. */
  reset(): void;
}

function getFadePoints(remainingMs: number | null): RampPoint[] {
  if (remainingMs === null) {
    return [{delaySec: RECOVERY_SEC, gain: 1}];
  }
  const silence = {delaySec: Math.max(0, remainingMs) / SECOND_MS, gain: 0};
  const fadeDelaySec = (remainingMs - FADE_MS) / SECOND_MS;
  if (fadeDelaySec <= 0) {
    return [silence];
  }
  return [
    {delaySec: Math.min(RECOVERY_SEC, fadeDelaySec), gain: 1},
    {delaySec: fadeDelaySec, gain: 1},
    silence,
  ];
}

/** The sleep timer's gain and deadlines, all on the audio clock. */
export function createSleepFade(
  output: AudioOutput,
  destination: AudioNode,
  events: SleepFadeEvents,
): SleepFade {
  const stage = createGainStage(output.context, destination, 1);
  let cancelTimeouts: Array<() => void> = [];
  let isReset = false;

  function replaceSchedule(points: RampPoint[]) {
    cancelTimeouts.forEach(cancelTimeout => cancelTimeout());
    cancelTimeouts = [];
    stage.scheduleRamps(points);
  }

  return {
    node: stage.node,
    schedule(remainingMs) {
      const resetPoints = isReset ? [{delaySec: 0.01, gain: 1}] : [];
      isReset = false;
      replaceSchedule([...resetPoints, ...getFadePoints(remainingMs)]);
      if (remainingMs !== null) {
        cancelTimeouts = [
          setAudioTimeout(output, remainingMs - FADE_MS, events.onFadeStart),
          setAudioTimeout(output, remainingMs, events.onTimerEnd),
        ];
      }
    },
    freeze() {
      replaceSchedule([]);
    },
    reset() {
      isReset = true;
    },
  };
}
