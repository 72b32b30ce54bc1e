import {getFadeGain} from './curves';
import {TIME_CONSTANT_COUNT} from './grains';
import {createSilence, type Loop} from './loop';
import {
  addWrapped,
  sampleCurve,
  toSampleCount,
  wrapIndex,
  type Curve,
} from './signal';

/** A smooth rise to `gain` at `peakSeconds`, then an exponential decay. */
export interface Swell {
  peakSeconds: number;
  attackSeconds: number;
  decaySeconds: number;
  gain: number;
}

/** The periodic sum of `swells` on top of the constant `floor`. */
export function createSwellEnvelope(
  loop: Loop,
  swells: Swell[],
  floor = 0,
): Curve {
  const [envelope] = createSilence(loop, 1);
  for (const {peakSeconds, attackSeconds, decaySeconds, gain} of swells) {
    const shape = sampleCurve(
      attackSeconds + TIME_CONSTANT_COUNT * decaySeconds,
      seconds =>
        getFadeGain(seconds / attackSeconds) *
        Math.exp(-Math.max(0, seconds - attackSeconds) / decaySeconds),
    );
    const startIndex = toSampleCount(peakSeconds - attackSeconds);
    addWrapped(envelope, shape, startIndex, gain);
  }
  return seconds =>
    floor + envelope[wrapIndex(toSampleCount(seconds), envelope.length)];
}
