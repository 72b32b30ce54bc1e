import {getFadeGain} from './curves';
import {
  SAMPLE_RATE_HZ,
  toGain,
  toSampleCount,
  TWO_PI,
  type Signal,
} from './signal';

/** One vibration mode of a struck or plucked body. */
export interface Mode {
  /** Frequency as a multiple of the fundamental. */
  ratio: number;
  levelDb: number;
  /** Time constant of the amplitude. */
  decaySeconds: number;
  /** An asymmetric body splits the mode into a pair that beats at this rate. */
  beatHz?: number;
}

interface Strike {
  fundamentalHz: number;
  modes: Mode[];
  /** Longer for a softer mallet. */
  attackSeconds: number;
  /** Phase of the beating in radians, which depends on the listening position. */
  beatPhase?: number;
}

/** A mode ends 87 dB down, where the cut is inaudible even in silence. */
const TIME_CONSTANT_COUNT = 10;
const MAX_MODE_HZ = 12_000;
const BEAT_PARTNER_GAIN = 0.5;

/** Adds a damped sine, computed by rotating a phasor once per sample. */
function addDampedSine(
  output: Signal,
  frequencyHz: number,
  {levelDb, decaySeconds}: Mode,
  gain: number,
  phase: number,
): void {
  const decay = Math.exp(-1 / (decaySeconds * SAMPLE_RATE_HZ));
  const angle = (TWO_PI * frequencyHz) / SAMPLE_RATE_HZ;
  const stepReal = decay * Math.cos(angle);
  const stepImaginary = decay * Math.sin(angle);
  let real = gain * toGain(levelDb) * Math.cos(phase);
  let imaginary = gain * toGain(levelDb) * Math.sin(phase);
  const length = toSampleCount(TIME_CONSTANT_COUNT * decaySeconds);
  for (let index = 0; index < length; index++) {
    output[index] += imaginary;
    const nextReal = real * stepReal - imaginary * stepImaginary;
    imaginary = real * stepImaginary + imaginary * stepReal;
    real = nextReal;
  }
}

export function renderStrike({
  fundamentalHz,
  modes,
  attackSeconds,
  beatPhase = 0,
}: Strike): Signal {
  const maxDecaySeconds = Math.max(...modes.map(mode => mode.decaySeconds));
  const output = new Float32Array(
    toSampleCount(TIME_CONSTANT_COUNT * maxDecaySeconds),
  );
  for (const mode of modes) {
    const frequencyHz = fundamentalHz * mode.ratio;
    if (frequencyHz > MAX_MODE_HZ) {
      continue;
    }
    addDampedSine(output, frequencyHz, mode, 1, 0);
    if (mode.beatHz) {
      const partnerHz = frequencyHz + mode.beatHz;
      addDampedSine(output, partnerHz, mode, BEAT_PARTNER_GAIN, beatPhase);
    }
  }
  const attackLength = toSampleCount(attackSeconds);
  for (let index = 0; index < attackLength; index++) {
    output[index] *= getFadeGain(index / attackLength);
  }
  return output;
}
