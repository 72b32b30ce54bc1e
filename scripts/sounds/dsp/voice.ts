import {createDrift, getFadeGain} from './curves';
import type {Loop} from './loop';
import {SAMPLE_RATE_HZ, sampleCurve, TWO_PI, type Signal} from './signal';

export interface Phoneme {
  formantsHz: number[];
  bandwidthsHz: number[];
  /** Linear gains of the glottal source and of the breath noise. */
  voicing: number;
  aspiration: number;
}

/** A phoneme and the fraction of the utterance at which it is reached. */
export type Keyframe = readonly [progress: number, phoneme: Phoneme];

export interface Singer {
  pitchHz: number;
  /** Scales the formants: below 1 for a longer vocal tract. */
  formantScale: number;
}

const CONTROL_INTERVAL_SAMPLES = 48;
/** Fixed resonances above the phoneme's own; without them the voice is muffled. */
const UPPER_FORMANTS_HZ = [5200, 6200, 7300, 8400];
const UPPER_BANDWIDTH_HZ = 700;
const OPEN_QUOTIENT = 0.62;
const CYCLE_JITTER = 0.004;
const CYCLE_SHIMMER = 0.04;
/** A singer slides up to the note from this fraction below it. */
const ONSET_SCOOP = 0.05;

/** Two-pole resonator with unity gain at 0 Hz, for a cascade of formants. */
class Formant {
  private feedback1 = 0;
  private feedback2 = 0;
  private output1 = 0;
  private output2 = 0;

  setTuning(frequencyHz: number, bandwidthHz: number): void {
    const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE_HZ);
    this.feedback1 =
      2 * radius * Math.cos((TWO_PI * frequencyHz) / SAMPLE_RATE_HZ);
    this.feedback2 = -radius * radius;
  }

  filterSample(input: number): number {
    const output =
      (1 - this.feedback1 - this.feedback2) * input +
      this.feedback1 * this.output1 +
      this.feedback2 * this.output2;
    this.output2 = this.output1;
    this.output1 = output;
    return output;
  }
}

function interpolatePhoneme(keyframes: Keyframe[], progress: number): Phoneme {
  const nextIndex = keyframes.findIndex(keyframe => keyframe[0] > progress);
  const [startProgress, start] = keyframes[nextIndex - 1];
  const [endProgress, end] = keyframes[nextIndex];
  const weight = getFadeGain(
    (progress - startProgress) / (endProgress - startProgress),
  );
  const blend = (from: number, to: number) => from + (to - from) * weight;
  return {
    formantsHz: start.formantsHz.map((hz, index) =>
      blend(hz, end.formantsHz[index]),
    ),
    bandwidthsHz: start.bandwidthsHz.map((hz, index) =>
      blend(hz, end.bandwidthsHz[index]),
    ),
    voicing: blend(start.voicing, end.voicing),
    aspiration: blend(start.aspiration, end.aspiration),
  };
}

/** Derivative of the glottal flow x²(1 - x), for a cycle `phase` in 0..1. */
function getGlottalPulse(phase: number): number {
  const x = phase / OPEN_QUOTIENT;
  return x < 1 ? 2 * x - 3 * x * x : 0;
}

/** Glottal pulses with the scoop, waver, jitter and shimmer of a held note. */
function renderGlottalSource(note: Loop, pitchHz: number): Signal {
  const {random} = note;
  const getWander = createDrift(note, 1.2);
  const getTremor = createDrift(note, 10);
  let phase = 0;
  let jitter = 1;
  let shimmer = 1;
  let smoothed = 0;
  return sampleCurve(note.seconds, seconds => {
    const bend =
      0.007 * getWander(seconds) +
      0.007 * getTremor(seconds) -
      ONSET_SCOOP * Math.exp(-seconds / 0.18);
    phase += (pitchHz * jitter * (1 + bend)) / SAMPLE_RATE_HZ;
    if (phase >= 1) {
      phase -= 1;
      jitter = 1 + CYCLE_JITTER * random.drawGaussian();
      shimmer = 1 + CYCLE_SHIMMER * random.drawGaussian();
    }
    // The folds of a relaxed voice close gradually, which softens the pulse.
    smoothed += 0.5 * (shimmer * getGlottalPulse(phase) - smoothed);
    return smoothed;
  });
}

/** Sings `keyframes`, which span progress 0 to 1, over `note.seconds`. */
export function renderUtterance(
  note: Loop,
  singer: Singer,
  keyframes: Keyframe[],
): Signal {
  const source = renderGlottalSource(note, singer.pitchHz);
  let phoneme = keyframes[0][1];
  const formants = phoneme.formantsHz.map(() => new Formant());
  const upperFormants = UPPER_FORMANTS_HZ.map(frequencyHz => {
    const formant = new Formant();
    formant.setTuning(frequencyHz * singer.formantScale, UPPER_BANDWIDTH_HZ);
    return formant;
  });
  const tract = [...formants, ...upperFormants];
  return source.map((pulse, index) => {
    if (index % CONTROL_INTERVAL_SAMPLES === 0) {
      phoneme = interpolatePhoneme(keyframes, index / source.length);
      formants.forEach((formant, order) =>
        formant.setTuning(
          phoneme.formantsHz[order] * singer.formantScale,
          phoneme.bandwidthsHz[order],
        ),
      );
    }
    const excitation =
      phoneme.voicing * pulse + phoneme.aspiration * note.random.drawGaussian();
    return tract.reduce(
      (sample, formant) => formant.filterSample(sample),
      excitation,
    );
  });
}
