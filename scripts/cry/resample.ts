/** Zero crossings of the sinc kernel on each side of its center. */
const ZERO_CROSSING_COUNT = 16;
const TABLE_STEPS_PER_ZERO_CROSSING = 1024;

/** One half of a Hann-windowed sinc. */
const KERNEL = Float64Array.from(
  {length: ZERO_CROSSING_COUNT * TABLE_STEPS_PER_ZERO_CROSSING + 1},
  (_, index) => {
    const angle = (Math.PI * index) / TABLE_STEPS_PER_ZERO_CROSSING;
    const sinc = index === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * (0.5 + 0.5 * Math.cos(angle / ZERO_CROSSING_COUNT));
  },
);

/**
 * Band-limited resampling. wavefile's toSampleRate takes seconds per clip, and
 * node-web-audio-api's decoder interpolates without an anti-aliasing filter.
 */
export function resample(
  samples: Float32Array,
  inputRate: number,
  outputRate: number,
): Float32Array {
  if (inputRate === outputRate) {
    return samples;
  }
  const inputStep = inputRate / outputRate;
  const relativeCutoff = Math.min(1, outputRate / inputRate);
  const radius = ZERO_CROSSING_COUNT / relativeCutoff;
  const tableScale = relativeCutoff * TABLE_STEPS_PER_ZERO_CROSSING;

  return new Float32Array(Math.round(samples.length / inputStep)).map(
    (_, outputIndex) => {
      const center = outputIndex * inputStep;
      const firstIndex = Math.max(0, Math.ceil(center - radius));
      const lastIndex = Math.min(
        samples.length - 1,
        Math.floor(center + radius),
      );
      let sum = 0;
      for (let index = firstIndex; index <= lastIndex; index++) {
        sum +=
          samples[index] *
          KERNEL[Math.round(Math.abs(index - center) * tableScale)];
      }
      return sum * relativeCutoff;
    },
  );
}
