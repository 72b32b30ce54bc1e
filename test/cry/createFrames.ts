import type {Frame} from '../../src/domain/cry/frameAnalyzer';
import {convertToFrameCount} from '../../src/domain/cry/timing';

/** A clear, bright frame at -20 dBFS. */
const CRY_FRAME: Frame = {
  meanSquare: 0.01,
  pitchHz: 450,
  clarity: 0.95,
  brightnessHz: 1500,
  prominenceDb: 20,
};

export function createFrames(
  durationSec: number,
  overrides: Partial<Frame> = {},
): Frame[] {
  return Array.from({length: convertToFrameCount(durationSec)}, () => ({
    ...CRY_FRAME,
    ...overrides,
  }));
}

export function createSilentFrames(durationSec: number): Frame[] {
  return createFrames(durationSec, {meanSquare: 0, pitchHz: null});
}
