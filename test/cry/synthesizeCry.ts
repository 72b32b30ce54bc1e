import {DETECTOR_SAMPLE_RATE} from '../../src/domain/cry/cryDetector';
import {
  concatenateSignals,
  convertToSampleCount,
  createRandomSource,
  createResonator,
  renderSignal,
  scaleToLevel,
  type RandomSource,
} from './signal';

export type CryOptions = {
  durationSec: number;
  /** RMS level of the whole signal, pauses included. */
  levelDbfs: number;
  /** Typical fundamental frequency. Defaults to 450 Hz. */
  pitchHz?: number;
  seed?: number;
};

/** Resonances of an infant's open vocal tract, which is about 8 cm long. */
const FORMANTS = [
  {centerHz: 1100, bandwidthHz: 350, gain: 1},
  {centerHz: 3200, bandwidthHz: 500, gain: 0.9},
];
const MAX_HARMONIC_HZ = 6000;
const FADE_SEC = 0.06;

/** Band-limited pulse train whose harmonics fall by 6 dB per octave. */
function computeGlottalSample(phase: number, pitchHz: number): number {
  let sample = 0;
  for (let harmonic = 1; harmonic * pitchHz < MAX_HARMONIC_HZ; harmonic++) {
    sample += Math.sin(harmonic * phase) / harmonic;
  }
  return sample;
}

/** One voiced exhalation: a rising then falling pitch with tremor. */
function synthesizeExhalation(
  typicalPitchHz: number,
  getRandom: RandomSource,
): Float32Array {
  const durationSec = getRandom(0.7, 1.3);
  const basePitchHz = typicalPitchHz * getRandom(0.93, 1.07);
  const archOctaves = getRandom(0.2, 0.35);
  const tremorHz = getRandom(6, 10);
  const gain = getRandom(0.8, 1.2);
  const filters = FORMANTS.map(formant => ({
    applyResonance: createResonator(formant.centerHz, formant.bandwidthHz),
    gain: formant.gain,
  }));
  let phase = 0;
  let jitterOctaves = 0;

  return renderSignal(durationSec, timeSec => {
    const arch = Math.sin(Math.PI * (timeSec / durationSec) ** 0.7);
    const tremorOctaves = 0.015 * Math.sin(2 * Math.PI * tremorHz * timeSec);
    jitterOctaves = 0.997 * jitterOctaves + getRandom(-0.001, 0.001);
    const pitchHz =
      basePitchHz *
      2 ** (archOctaves * (arch - 0.7) + tremorOctaves + jitterOctaves);
    phase += (2 * Math.PI * pitchHz) / DETECTOR_SAMPLE_RATE;

    const source = computeGlottalSample(phase, pitchHz) + getRandom(-0.1, 0.1);
    const voice = filters.reduce(
      (sum, filter) => sum + filter.gain * filter.applyResonance(source),
      0.05 * source,
    );
    const edgeDistanceSec = Math.min(timeSec, durationSec - timeSec);
    const fade = Math.min(1, edgeDistanceSec / FADE_SEC);
    return gain * fade * (0.6 + 0.4 * arch) * voice;
  });
}

/** The short unvoiced breath between two exhalations. */
function synthesizeInhalation(getRandom: RandomSource): Float32Array {
  const durationSec = getRandom(0.25, 0.45);
  const applyResonance = createResonator(1800, 900);
  return renderSignal(durationSec, timeSec => {
    const envelope = Math.sin((Math.PI * timeSec) / durationSec) ** 4;
    return 0.15 * envelope * applyResonance(getRandom(-1, 1));
  });
}

/** Synthesizes a crying infant at DETECTOR_SAMPLE_RATE, deterministically. */
export function synthesizeCry({
  durationSec,
  levelDbfs,
  pitchHz = 450,
  seed = 1,
}: CryOptions): Float32Array {
  const getRandom = createRandomSource(seed);
  const sampleCount = convertToSampleCount(durationSec);
  const breaths: Float32Array[] = [];
  let renderedSampleCount = 0;
  while (renderedSampleCount < sampleCount) {
    const exhalation = synthesizeExhalation(pitchHz, getRandom);
    const inhalation = synthesizeInhalation(getRandom);
    breaths.push(exhalation, inhalation);
    renderedSampleCount += exhalation.length + inhalation.length;
  }
  const samples = concatenateSignals(breaths).subarray(0, sampleCount);
  return scaleToLevel(samples, levelDbfs);
}
