import {getFadeGain} from './curves';
import {TIME_CONSTANT_COUNT} from './grains';
import {createSilence, type Loop} from './loop';
import {
  addWrapped,
  applyEnvelope,
  sampleCurve,
  toSampleCount,
  wrapIndex,
  type Channels,
  type Curve,
} from './signal';

/** A smooth rise to `gain` at `peakSeconds`, then an exponential decay. */
export interface Swell {
  peakSeconds: number;
  attackSeconds: number;
  decaySeconds: number;
  gain: number;
}

export interface PannedSwell extends Swell {
  /** From -1 (left) to 1 (right). */
  pan: number;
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

/** Shapes stereo `channels` with swells that each come from their own direction. */
export function applyStereoSwells(
  loop: Loop,
  channels: Channels,
  swells: PannedSwell[],
): Channels {
  return channels.flatMap((signal, channel) => {
    const side = 2 * channel - 1;
    const panned = swells.map(swell => ({
      ...swell,
      gain: swell.gain * Math.sqrt(1 + side * swell.pan),
    }));
    return applyEnvelope([signal], createSwellEnvelope(loop, panned));
  });
}
