import type {Random} from './random';
import {toSampleCount, type Channels} from './signal';

/** The period of the sound being rendered, and its source of randomness. */
export interface Loop {
  seconds: number;
  random: Random;
}

export function createSilence(loop: Loop, channelCount: 1 | 2): Channels {
  return Array.from(
    {length: channelCount},
    () => new Float32Array(toSampleCount(loop.seconds)),
  );
}

/** The nearest frequency that has a whole number of cycles in the loop. */
export function quantizeFrequency(loop: Loop, frequencyHz: number): number {
  return Math.round(frequencyHz * loop.seconds) / loop.seconds;
}
