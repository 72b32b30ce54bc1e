import {DETECTOR_SAMPLE_RATE} from '../../src/domain/cry/cryDetector';
import {
  createRandomSource,
  createResonator,
  renderSignal,
  scaleToLevel,
} from './signal';

type SoundOptions = {durationSec: number; levelDbfs: number; seed?: number};

export function synthesizeWhiteNoise({
  durationSec,
  levelDbfs,
  seed = 1,
}: SoundOptions): Float32Array {
  const getRandom = createRandomSource(seed);
  return scaleToLevel(
    renderSignal(durationSec, () => getRandom(-1, 1)),
    levelDbfs,
  );
}

/** Falls by 3 dB per octave above 20 Hz: a sum of one-pole low-pass filters. */
export function synthesizePinkNoise({
  durationSec,
  levelDbfs,
  seed = 1,
}: SoundOptions): Float32Array {
  const getRandom = createRandomSource(seed);
  const filters = [20, 80, 320, 1280, 5120].map(cutoffHz => ({
    coefficient: 1 - Math.exp((-2 * Math.PI * cutoffHz) / DETECTOR_SAMPLE_RATE),
    gain: 1 / Math.sqrt(cutoffHz),
    state: 0,
  }));
  const samples = renderSignal(durationSec, () => {
    const white = getRandom(-1, 1);
    let sample = 0;
    for (const filter of filters) {
      filter.state += filter.coefficient * (white - filter.state);
      sample += filter.gain * filter.state;
    }
    return sample;
  });
  return scaleToLevel(samples, levelDbfs);
}

/** Noise through two resonances, one inside the cry band, 40 breaths a minute. */
export function synthesizeBreathing({
  durationSec,
  levelDbfs,
  seed = 1,
}: SoundOptions): Float32Array {
  const getRandom = createRandomSource(seed);
  const applyLowResonance = createResonator(550, 250);
  const applyHighResonance = createResonator(1800, 700);
  const breathSec = 1.5;
  const samples = renderSignal(durationSec, timeSec => {
    const airflow = Math.sin((2 * Math.PI * timeSec) / breathSec) ** 2;
    const noise = getRandom(-1, 1);
    return (
      airflow * (applyLowResonance(noise) + 0.5 * applyHighResonance(noise))
    );
  });
  return scaleToLevel(samples, levelDbfs);
}

/** Bedding: about 30 decaying noise impulses a second. */
export function synthesizeRustling({
  durationSec,
  levelDbfs,
  seed = 1,
}: SoundOptions): Float32Array {
  const getRandom = createRandomSource(seed);
  const applyResonance = createResonator(1500, 2500);
  let envelope = 0;
  const samples = renderSignal(durationSec, () => {
    const hasImpulse = getRandom(0, DETECTOR_SAMPLE_RATE) < 30;
    envelope = 0.997 * envelope + (hasImpulse ? getRandom(0, 1) ** 2 : 0);
    return applyResonance(envelope * getRandom(-1, 1));
  });
  return scaleToLevel(samples, levelDbfs);
}

type ToneOptions = {
  durationSec: number;
  levelDbfs: number;
  getPitchHz: (timeSec: number) => number;
  /** Harmonics have equal amplitudes. Defaults to 1, a sine. */
  harmonicCount?: number;
};

export function synthesizeTone({
  durationSec,
  levelDbfs,
  getPitchHz,
  harmonicCount = 1,
}: ToneOptions): Float32Array {
  let phase = 0;
  const samples = renderSignal(durationSec, timeSec => {
    phase += (2 * Math.PI * getPitchHz(timeSec)) / DETECTOR_SAMPLE_RATE;
    let sample = 0;
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
      sample += Math.sin(harmonic * phase);
    }
    return sample;
  });
  return scaleToLevel(samples, levelDbfs);
}
