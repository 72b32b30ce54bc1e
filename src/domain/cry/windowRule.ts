import type {Frame} from './frameAnalyzer';
import {convertToDbfs} from './level';
import {convertToFrameCount} from './timing';

export const MIN_CRY_PITCH_HZ = 250;
export const MAX_CRY_PITCH_HZ = 700;

export const WINDOW_FRAME_COUNT = convertToFrameCount(1);
/** Windows slide, so that a result does not depend on when listening began. */
export const STEP_FRAME_COUNT = convertToFrameCount(0.25);
export const HISTORY_FRAME_COUNT = convertToFrameCount(5);

const REQUIRED_WINDOW_COUNT = 3;
const MIN_PITCHED_FRAME_COUNT = 2;

const STEPS_PER_WINDOW = WINDOW_FRAME_COUNT / STEP_FRAME_COUNT;
/** The number of sliding windows that lie wholly inside the history. */
const HISTORY_WINDOW_COUNT =
  (HISTORY_FRAME_COUNT - WINDOW_FRAME_COUNT) / STEP_FRAME_COUNT + 1;

export type WindowRule = {
  /**
   * Takes the newest window, once per step, and returns whether the last 5 s
   * hold three positive windows that do not overlap.
   */
  addWindow(frames: readonly Frame[]): boolean;
};

/** Frames missing at the start of the stream count as silence. */
export function computeWindowLevelDbfs(frames: readonly Frame[]): number {
  const sum = frames.reduce((total, frame) => total + frame.meanSquare, 0);
  return convertToDbfs(sum / WINDOW_FRAME_COUNT);
}

/** True when no fewer frames lie in the cry band than below it or above it. */
function hasCryPitch(frames: readonly Frame[]): boolean {
  const pitchesHz = frames
    .map(frame => frame.pitchHz)
    .filter(pitchHz => pitchHz !== null);
  const belowCount = pitchesHz.filter(hz => hz < MIN_CRY_PITCH_HZ).length;
  const aboveCount = pitchesHz.filter(hz => hz > MAX_CRY_PITCH_HZ).length;
  const insideCount = pitchesHz.length - belowCount - aboveCount;
  return (
    insideCount >= Math.max(MIN_PITCHED_FRAME_COUNT, belowCount, aboveCount)
  );
}

function countDisjointWindows(windowResults: readonly boolean[]): number {
  let windowCount = 0;
  let index = windowResults.indexOf(true);
  while (index !== -1) {
    windowCount++;
    index = windowResults.indexOf(true, index + STEPS_PER_WINDOW);
  }
  return windowCount;
}

export function createWindowRule(thresholdDbfs: number): WindowRule {
  const windowResults: boolean[] = [];
  return {
    addWindow(frames) {
      windowResults.push(
        computeWindowLevelDbfs(frames) > thresholdDbfs && hasCryPitch(frames),
      );
      if (windowResults.length > HISTORY_WINDOW_COUNT) {
        windowResults.shift();
      }
      return countDisjointWindows(windowResults) >= REQUIRED_WINDOW_COUNT;
    },
  };
}
