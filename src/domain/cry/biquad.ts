/** Coefficients of a second-order filter, normalized so that a0 is 1. */
export type Biquad = {
  b0: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
};

type BiquadOptions = {
  type: 'lowpass' | 'highpass';
  cutoffHz: number;
  q: number;
  sampleRate: number;
};

/** Uses the same formulas as Web Audio's BiquadFilterNode, with a linear `q`. */
export function createBiquad({
  type,
  cutoffHz,
  q,
  sampleRate,
}: BiquadOptions): Biquad {
  const angle = (2 * Math.PI * cutoffHz) / sampleRate;
  const cosine = Math.cos(angle);
  const alpha = Math.sin(angle) / (2 * q);
  const a0 = 1 + alpha;
  const b1 = (type === 'lowpass' ? 1 - cosine : -1 - cosine) / a0;
  const b0 = Math.abs(b1) / 2;
  return {b0, b1, b2: b0, a1: (-2 * cosine) / a0, a2: (1 - alpha) / a0};
}

/** Filters `samples` in place, starting from a zero state. */
export function applyBiquad(
  {b0, b1, b2, a1, a2}: Biquad,
  samples: Float32Array,
): void {
  const sampleCount = samples.length;
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < sampleCount; index++) {
    const input = samples[index];
    const output = b0 * input + state1;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    samples[index] = output;
  }
}
