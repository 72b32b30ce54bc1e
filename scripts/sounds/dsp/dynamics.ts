import {measureLoudnessLufs} from './metering';
import {
  applyGain,
  measureRms,
  toGain,
  toSampleCount,
  wrapIndex,
  type Channels,
  type Signal,
} from './signal';

export interface Mastering {
  loudnessLufs: number;
  ceilingDbfs: number;
  /** Time constant of the limiter's recovery. */
  releaseSeconds: number;
}

const LIMITER_LOOK_AHEAD_SECONDS = 0.002;
const COMPRESSOR_LOOK_AHEAD_SECONDS = 0.02;
const COMPRESSOR_RELEASE_SECONDS = 0.6;

function getLinkedMagnitudes(channels: Channels): Signal {
  return channels[0].map((_, index) =>
    channels.reduce((max, signal) => Math.max(max, Math.abs(signal[index])), 0),
  );
}

/** Gives every peak in the periodic `levels` an exponential tail, in place. */
function spreadPeaks(levels: Signal, seconds: number, direction: 1 | -1): void {
  const decay = Math.exp(-1 / toSampleCount(seconds));
  let level = 0;
  // The second pass carries the tails across the seam.
  for (let step = 0; step < 2 * levels.length; step++) {
    const index = wrapIndex(direction * step, levels.length);
    level = Math.max(levels[index], level * decay);
    levels[index] = level;
  }
}

/** 2:1 compression of everything above the RMS level, so that decays stay loud. */
export function compressPeaks(channels: Channels): Channels {
  const threshold = measureRms(channels);
  const levels = getLinkedMagnitudes(channels);
  spreadPeaks(levels, COMPRESSOR_RELEASE_SECONDS, 1);
  spreadPeaks(levels, COMPRESSOR_LOOK_AHEAD_SECONDS, -1);
  return channels.map(signal =>
    signal.map(
      (sample, index) =>
        sample / Math.sqrt(Math.max(1, levels[index] / threshold)),
    ),
  );
}

/** Look-ahead limiter with linked channels; the output stays periodic. */
function limitPeaks(
  channels: Channels,
  {ceilingDbfs, releaseSeconds}: Mastering,
): Channels {
  const ceiling = toGain(ceilingDbfs);
  const overshoots = getLinkedMagnitudes(channels).map(magnitude =>
    Math.max(0, magnitude / ceiling - 1),
  );
  spreadPeaks(overshoots, releaseSeconds, 1);
  spreadPeaks(overshoots, LIMITER_LOOK_AHEAD_SECONDS, -1);
  return channels.map(signal =>
    signal.map((sample, index) => sample / (1 + overshoots[index])),
  );
}

/** Scales `channels` to the target loudness, then limits them to the ceiling. */
export function masterChannels(
  channels: Channels,
  mastering: Mastering,
): Channels {
  const gain = toGain(mastering.loudnessLufs - measureLoudnessLufs(channels));
  return limitPeaks(applyGain(channels, gain), mastering);
}
