import {getFadeGain} from './curves';
import type {Random, Range} from './random';
import {Resonator} from './resonator';
import {sampleCurve, TWO_PI, type Signal} from './signal';

/** An exponential decay has fallen by 61 dB after 7 time constants. */
export const TIME_CONSTANT_COUNT = 7;

export interface Burst {
  frequencyHz: Range;
  decayMs: Range;
  quality: number;
}

/** A band-passed noise burst: a drop on a leaf, or a fibre that snaps. */
export function renderBurst(random: Random, burst: Burst): Signal {
  const frequencyHz = random.drawLogUniform(burst.frequencyHz);
  const decaySeconds = random.drawLogUniform(burst.decayMs) / 1000;
  const ringSeconds = burst.quality / (Math.PI * frequencyHz);
  const resonator = new Resonator(frequencyHz, burst.quality);
  return sampleCurve(
    TIME_CONSTANT_COUNT * Math.max(decaySeconds, ringSeconds),
    seconds =>
      resonator.filterSample(
        random.drawUniform([-1, 1]) * Math.exp(-seconds / decaySeconds),
      ),
  );
}

/**
 * An air bubble ringing in water. Small bubbles are higher and damped faster,
 * and the pitch rises as the bubble nears the surface.
 */
export function renderBubble(random: Random, frequencyRangeHz: Range): Signal {
  const frequencyHz = random.drawLogUniform(frequencyRangeHz);
  const dampingPerSecond = 0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5;
  const risePerSecond = dampingPerSecond * random.drawUniform([0.01, 0.12]);
  return sampleCurve(TIME_CONSTANT_COUNT / dampingPerSecond, seconds => {
    const cycles = frequencyHz * seconds * (1 + (risePerSecond * seconds) / 2);
    return (
      Math.sin(TWO_PI * cycles) *
      Math.exp(-dampingPerSecond * seconds) *
      getFadeGain(cycles)
    );
  });
}
