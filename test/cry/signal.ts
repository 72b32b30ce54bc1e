import {DETECTOR_SAMPLE_RATE} from '../../src/domain/cry/cryDetector';
import {computeMeanSquare} from '../../src/domain/cry/level';

/** Returns a uniformly distributed number in [min, max). */
export type RandomSource = (min: number, max: number) => number;

/** Park-Miller generator. `seed` is a non-negative integer. */
export function createRandomSource(seed: number): RandomSource {
  const modulus = 2 ** 31 - 1;
  // The offset keeps the first values of small seeds away from 0.
  let state = ((seed + 1) * 1_234_567) % modulus;
  return (min, max) => {
    state = (state * 48271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

export function convertToSampleCount(durationSec: number): number {
  return Math.round(durationSec * DETECTOR_SAMPLE_RATE);
}

/** Calls `getSample` once per sample, in order. */
export function renderSignal(
  durationSec: number,
  getSample: (timeSec: number) => number,
): Float32Array {
  const samples = new Float32Array(convertToSampleCount(durationSec));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = getSample(index / DETECTOR_SAMPLE_RATE);
  }
  return samples;
}

export function createSilence(durationSec: number): Float32Array {
  return new Float32Array(convertToSampleCount(durationSec));
}

/** Returns a copy of `samples` whose overall RMS level is `levelDbfs`. */
export function scaleToLevel(
  samples: Float32Array,
  levelDbfs: number,
): Float32Array {
  const rms = Math.sqrt(computeMeanSquare(samples));
  const gain = rms > 0 ? 10 ** (levelDbfs / 20) / rms : 0;
  return samples.map(sample => sample * gain);
}

export function concatenateSignals(signals: Float32Array[]): Float32Array {
  const result = new Float32Array(
    signals.reduce((sampleCount, signal) => sampleCount + signal.length, 0),
  );
  let offset = 0;
  for (const signal of signals) {
    result.set(signal, offset);
    offset += signal.length;
  }
  return result;
}

/** Adds `background`, looped to the length of `signal`. */
export function mixSignals(
  signal: Float32Array,
  background: Float32Array,
): Float32Array {
  return signal.map(
    (sample, index) => sample + background[index % background.length],
  );
}

/** Two-pole band-pass filter with unity gain at `centerHz`. */
export function createResonator(
  centerHz: number,
  bandwidthHz: number,
): (sample: number) => number {
  const radius = Math.exp((-Math.PI * bandwidthHz) / DETECTOR_SAMPLE_RATE);
  const angle = (2 * Math.PI * centerHz) / DETECTOR_SAMPLE_RATE;
  const feedback1 = 2 * radius * Math.cos(angle);
  const feedback2 = -radius * radius;
  const gain = (1 + feedback2) / 2;
  let state1 = 0;
  let state2 = 0;
  return sample => {
    const state = sample + feedback1 * state1 + feedback2 * state2;
    const output = gain * (state - state2);
    state2 = state1;
    state1 = state;
    return output;
  };
}
