/** Level reported for digital silence, whose logarithm is not finite. */
export const MIN_LEVEL_DBFS = -100;

export function computeMeanSquare(samples: Float32Array): number {
  const sampleCount = samples.length;
  let sum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    sum += sample * sample;
  }
  return sum / sampleCount;
}

/** Converts a mean square to an RMS level, where an RMS of 1 is 0 dBFS. */
export function convertToDbfs(meanSquare: number): number {
  return Math.max(MIN_LEVEL_DBFS, 10 * Math.log10(meanSquare));
}
