import {convolveWrapped} from './convolution';
import {getFadeGain} from './curves';
import type {Loop} from './loop';
import type {Random} from './random';
import {
  mixLayers,
  sampleCurve,
  toGain,
  type Channels,
  type Signal,
} from './signal';

export interface Reverb {
  /** Time for the tail to fall by 60 dB. */
  decaySeconds: number;
  /** Level of the tail relative to the direct sound. */
  wetDb: number;
}

const BUILD_UP_SECONDS = 0.015;

/** Decaying noise through a closing low-pass filter: air absorbs treble first. */
function createImpulseResponse(random: Random, decaySeconds: number): Signal {
  let lowPassed = 0;
  return sampleCurve(decaySeconds, seconds => {
    const progress = seconds / decaySeconds;
    const smoothing = 0.7 * Math.exp(-2.5 * progress);
    lowPassed += smoothing * (random.drawGaussian() - lowPassed);
    return (
      lowPassed *
      getFadeGain(seconds / BUILD_UP_SECONDS) *
      toGain(-60 * progress)
    );
  });
}

/** Each channel gets its own tail, which wraps around the end of the loop. */
export function applyReverb(
  {random}: Loop,
  channels: Channels,
  {decaySeconds, wetDb}: Reverb,
): Channels {
  const tails = channels.map(signal =>
    convolveWrapped(signal, createImpulseResponse(random, decaySeconds)),
  );
  return mixLayers([
    {channels, levelDb: 0},
    {channels: tails, levelDb: wetDb},
  ]);
}
