import {PitchDetector} from 'pitchy';
import {applyBiquad, createBiquad} from './biquad';
import {computeMeanSquare, convertToDbfs} from './level';
import {DETECTOR_SAMPLE_RATE, FRAME_LENGTH, FRAMES_PER_SEC} from './timing';

/** All that the detector keeps of 25 ms of audio. */
export type Frame = {
  /** Power of the unfiltered samples. */
  meanSquare: number;
  /** Fundamental frequency, or null for background and aperiodic sound. */
  pitchHz: number | null;
  /** Periodicity, from 0 (noise) to 1 (exactly periodic). */
  clarity: number;
  /** RMS frequency of the voice band. For a sine it equals the pitch. */
  brightnessHz: number;
  /** Level of the voice band above its recent minimum. */
  prominenceDb: number;
};

export type FrameAnalyzer = {
  /** `samples` holds the next FRAME_LENGTH samples of the stream. */
  analyzeFrame(samples: Float32Array): Frame;
};

/** Frames this far below the level threshold skip filters and pitch. */
const GATE_MARGIN_DB = 10;
/** A steady background, such as a night of white noise, skips the pitch. */
const MAX_BACKGROUND_PROMINENCE_DB = 3;
const MIN_VOICED_CLARITY = 0.6;
/** Lower estimates have under two periods in a pitch frame and are spurious. */
const MIN_MEASURABLE_PITCH_HZ = 125;
const NOISE_FLOOR_RISE_DB_PER_SEC = 3;

const DECIMATION_FACTOR = 2;
const PITCH_SAMPLE_RATE = DETECTOR_SAMPLE_RATE / DECIMATION_FACTOR;
/**
 * The last 16 ms of a frame; the filters settle during the first 9 ms. Any
 * longer input doubles the size of pitchy's FFT, which is most of the cost.
 */
const PITCH_FRAME_LENGTH = 128;
const PITCH_FRAME_OFFSET =
  FRAME_LENGTH - PITCH_FRAME_LENGTH * DECIMATION_FACTOR;

/** Butterworth filters: second order at 300 Hz, fourth order at 3 kHz. */
const VOICE_BAND_FILTERS = (
  [
    {type: 'highpass', cutoffHz: 300, q: 0.707},
    {type: 'lowpass', cutoffHz: 3000, q: 0.541},
    {type: 'lowpass', cutoffHz: 3000, q: 1.307},
  ] as const
).map(options => createBiquad({...options, sampleRate: DETECTOR_SAMPLE_RATE}));

/** Differencing scales a sine of frequency f by 2 sin(pi f / sampleRate). */
function computeBrightnessHz(samples: Float32Array): number {
  let energy = 0;
  let differenceEnergy = 0;
  for (let index = 1; index < samples.length; index++) {
    const sample = samples[index];
    const difference = sample - samples[index - 1];
    energy += sample * sample;
    differenceEnergy += difference * difference;
  }
  const gain = energy > 0 ? Math.sqrt(differenceEnergy / energy) : 0;
  return (PITCH_SAMPLE_RATE / Math.PI) * Math.asin(Math.min(1, gain / 2));
}

function createBackgroundFrame(meanSquare: number): Frame {
  return {
    meanSquare,
    pitchHz: null,
    clarity: 0,
    brightnessHz: 0,
    prominenceDb: 0,
  };
}

export function createFrameAnalyzer(thresholdDbfs: number): FrameAnalyzer {
  const pitchDetector = PitchDetector.forFloat32Array(PITCH_FRAME_LENGTH);
  const filtered = new Float32Array(FRAME_LENGTH);
  const voiceBand = new Float32Array(PITCH_FRAME_LENGTH);
  let noiseFloorDbfs = Infinity;

  function extractVoiceBand(samples: Float32Array): void {
    filtered.set(samples);
    VOICE_BAND_FILTERS.forEach(filter => applyBiquad(filter, filtered));
    for (let index = 0; index < PITCH_FRAME_LENGTH; index++) {
      voiceBand[index] =
        filtered[PITCH_FRAME_OFFSET + index * DECIMATION_FACTOR];
    }
  }

  /** The floor follows a falling level at once and a rising level slowly. */
  function updateNoiseFloor(levelDbfs: number): void {
    const maxRiseDb = NOISE_FLOOR_RISE_DB_PER_SEC / FRAMES_PER_SEC;
    noiseFloorDbfs = Math.min(levelDbfs, noiseFloorDbfs + maxRiseDb);
  }

  function analyzeQuietFrame(meanSquare: number): Frame {
    updateNoiseFloor(convertToDbfs(meanSquare));
    return createBackgroundFrame(meanSquare);
  }

  function analyzeLoudFrame(samples: Float32Array, meanSquare: number): Frame {
    extractVoiceBand(samples);
    const voiceLevelDbfs = convertToDbfs(computeMeanSquare(voiceBand));
    updateNoiseFloor(voiceLevelDbfs);
    const prominenceDb = voiceLevelDbfs - noiseFloorDbfs;
    if (prominenceDb < MAX_BACKGROUND_PROMINENCE_DB) {
      return createBackgroundFrame(meanSquare);
    }
    const [pitchHz, clarity] = pitchDetector.findPitch(
      voiceBand,
      PITCH_SAMPLE_RATE,
    );
    const isVoiced =
      clarity >= MIN_VOICED_CLARITY && pitchHz >= MIN_MEASURABLE_PITCH_HZ;
    return {
      meanSquare,
      pitchHz: isVoiced ? pitchHz : null,
      clarity,
      brightnessHz: computeBrightnessHz(voiceBand),
      prominenceDb,
    };
  }

  return {
    analyzeFrame(samples) {
      const meanSquare = computeMeanSquare(samples);
      // One NaN or infinite sample would corrupt the noise floor permanently.
      if (!Number.isFinite(meanSquare)) {
        return analyzeQuietFrame(0);
      }
      return convertToDbfs(meanSquare) < thresholdDbfs - GATE_MARGIN_DB
        ? analyzeQuietFrame(meanSquare)
        : analyzeLoudFrame(samples, meanSquare);
    },
  };
}
