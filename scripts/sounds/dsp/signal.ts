export const SAMPLE_RATE_HZ = 48_000;
export const TWO_PI = 2 * Math.PI;

export type Signal = Float32Array;
/** One signal for mono, or left and right for stereo. */
export type Channels = Signal[];
/** A value as a function of time. */
export type Curve = (seconds: number) => number;

export interface Layer {
  channels: Channels;
  /** RMS level relative to the other layers. */
  levelDb: number;
}

export function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

export function toGain(decibels: number): number {
  return Math.exp((decibels * Math.LN10) / 20);
}

export function toDecibels(gain: number): number {
  return 20 * Math.log10(gain);
}

/** Modulo with a non-negative result, for indices into a periodic signal. */
export function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

/** Evaluates `curve` once per sample, in time order. */
export function sampleCurve(durationSeconds: number, curve: Curve): Signal {
  const signal = new Float32Array(toSampleCount(durationSeconds));
  for (let index = 0; index < signal.length; index++) {
    signal[index] = curve(index / SAMPLE_RATE_HZ);
  }
  return signal;
}

/** Adds `source` to the periodic `target`, wrapping around its end. */
export function addWrapped(
  target: Signal,
  source: Signal,
  startIndex: number,
  gain = 1,
): void {
  let targetIndex = wrapIndex(startIndex, target.length);
  for (let index = 0; index < source.length; index++) {
    target[targetIndex] += source[index] * gain;
    targetIndex = targetIndex + 1 === target.length ? 0 : targetIndex + 1;
  }
}

/** Reads `length` samples from the infinite repetition of `signal`. */
export function sliceWrapped(
  signal: Signal,
  startIndex: number,
  length: number,
): Signal {
  return new Float32Array(length).map(
    (_, index) => signal[wrapIndex(startIndex + index, signal.length)],
  );
}

export function applyGain(channels: Channels, gain: number): Channels {
  return channels.map(signal => signal.map(sample => sample * gain));
}

export function applyEnvelope(channels: Channels, getGain: Curve): Channels {
  const gains = sampleCurve(channels[0].length / SAMPLE_RATE_HZ, getGain);
  return channels.map(signal =>
    signal.map((sample, index) => sample * gains[index]),
  );
}

export function measureRms(channels: Channels): number {
  let energy = 0;
  for (const signal of channels) {
    for (let index = 0; index < signal.length; index++) {
      energy += signal[index] * signal[index];
    }
  }
  return Math.sqrt(energy / (channels.length * channels[0].length));
}

/** Sums equal-length layers. Mono layers are centred in a stereo result. */
export function mixLayers(layers: Layer[]): Channels {
  const channelCount = Math.max(...layers.map(layer => layer.channels.length));
  const mix = Array.from(
    {length: channelCount},
    () => new Float32Array(layers[0].channels[0].length),
  );
  for (const {channels, levelDb} of layers) {
    const gain = toGain(levelDb) / measureRms(channels);
    mix.forEach((signal, index) =>
      addWrapped(signal, channels[index % channels.length], 0, gain),
    );
  }
  return mix;
}

export function mixToMono(channels: Channels): Signal {
  const mono = new Float32Array(channels[0].length);
  channels.forEach(signal => addWrapped(mono, signal, 0, 1 / channels.length));
  return mono;
}

/** Gives every channel the same RMS level, which centres a lopsided image. */
export function balanceChannels(channels: Channels): Channels {
  return channels.flatMap(signal =>
    applyGain([signal], 1 / measureRms([signal])),
  );
}
