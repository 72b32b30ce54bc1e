import {createSilence, type Loop} from './loop';
import {
  addWrapped,
  toSampleCount,
  type Channels,
  type Curve,
  type Signal,
} from './signal';

export interface Placement {
  startSeconds: number;
  gain?: number;
  /** From -1 (left) to 1 (right). Ignored by a mono target. */
  pan?: number;
}

export interface Slot {
  startSeconds: number;
  durationSeconds: number;
}

interface Scatter {
  ratePerSecond: number;
  /** Multiplies `ratePerSecond` over time. */
  getDensity?: Curve;
  levelDeviationDb: number;
  renderEvent: () => Signal;
}

const MAX_SCATTER_PAN = 0.9;
const SCATTER_STEP_SECONDS = 0.001;

/** Adds `event` to the loop `target` with equal-power panning. */
export function addEvent(
  target: Channels,
  event: Signal,
  {startSeconds, gain = 1, pan = 0}: Placement,
): void {
  const angle = ((pan + 1) * Math.PI) / 4;
  const panGains =
    target.length === 1 ? [1] : [Math.cos(angle), Math.sin(angle)];
  const startIndex = toSampleCount(startSeconds);
  target.forEach((signal, index) =>
    addWrapped(signal, event, startIndex, gain * panGains[index]),
  );
}

/** Onset times of a Poisson process whose rate varies over the loop. */
export function drawOnsets(loop: Loop, getRatePerSecond: Curve): number[] {
  const drawInterval = () => -Math.log(loop.random.drawUniform());
  const onsets: number[] = [];
  let remaining = drawInterval();
  for (let start = 0; start < loop.seconds; start += SCATTER_STEP_SECONDS) {
    remaining -= getRatePerSecond(start) * SCATTER_STEP_SECONDS;
    while (remaining < 0) {
      onsets.push(start + loop.random.drawUniform([0, SCATTER_STEP_SECONDS]));
      remaining += drawInterval();
    }
  }
  return onsets;
}

/** A stereo loop of events at random times, levels and directions. */
export function scatterEvents(
  loop: Loop,
  {ratePerSecond, getDensity = () => 1, levelDeviationDb, renderEvent}: Scatter,
): Channels {
  const channels = createSilence(loop, 2);
  const getRate: Curve = seconds => ratePerSecond * getDensity(seconds);
  for (const startSeconds of drawOnsets(loop, getRate)) {
    addEvent(channels, renderEvent(), {
      startSeconds,
      gain: loop.random.drawGain(levelDeviationDb),
      pan: loop.random.drawUniform([-MAX_SCATTER_PAN, MAX_SCATTER_PAN]),
    });
  }
  return channels;
}

/**
 * Divides the loop into `slotCount` consecutive slots, whose durations differ
 * from the mean by up to the fraction `variation`.
 */
export function divideLoop(
  loop: Loop,
  slotCount: number,
  variation: number,
  offsetSeconds = 0,
): Slot[] {
  const weights = Array.from({length: slotCount}, () =>
    loop.random.drawUniform([1 - variation, 1 + variation]),
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  let endSeconds = offsetSeconds;
  return weights.map(weight => {
    const startSeconds = endSeconds;
    const durationSeconds = (loop.seconds * weight) / totalWeight;
    endSeconds += durationSeconds;
    return {startSeconds, durationSeconds};
  });
}
