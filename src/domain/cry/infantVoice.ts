import {
  findBursts,
  isVoicedFrame,
  type Burst,
  type VoicedFrame,
} from './bursts';
import type {Frame} from './frameAnalyzer';
import {convertToFrameCount} from './timing';
import {MAX_CRY_PITCH_HZ, MIN_CRY_PITCH_HZ} from './windowRule';

/** Frame indices; `endIndex` is exclusive. */
export type FrameRange = {startIndex: number; endIndex: number};

/** Tones, bowls and instruments hold their pitch; a voice cannot. */
const MIN_MOVEMENT_CENTS = 20;

const MIN_CLARITY = 0.8;
/** An infant pauses to breathe; a siren or a motor does not. */
const MIN_PROMINENCE_DB = 6;
/** A cry has strong upper harmonics; wind, whistles and hums are near sines. */
const MIN_BRIGHTNESS_ABOVE_PITCH_HZ = 250;

/** Most cries lie below this pitch and most cats above it. */
const MAX_TYPICAL_PITCH_HZ = 500;
const MIN_TYPICAL_CRY_FRAME_COUNT = convertToFrameCount(0.15);
/** A higher cry must last longer than a few meows do. */
const MIN_HIGH_CRY_FRAME_COUNT = convertToFrameCount(2);

/** An adult's longer vocal folds and tract lower both pitch and brightness. */
const MAX_ADULT_PITCH_HZ = 300;
const MAX_ADULT_BRIGHTNESS_HZ = 1000;

function isClearFrame(frame: VoicedFrame): boolean {
  return (
    frame.clarity >= MIN_CLARITY && frame.prominenceDb >= MIN_PROMINENCE_DB
  );
}

function isCryFrame(frame: VoicedFrame): boolean {
  return (
    isClearFrame(frame) &&
    frame.brightnessHz - frame.pitchHz >= MIN_BRIGHTNESS_ABOVE_PITCH_HZ
  );
}

function isAdultFrame(frame: Frame): boolean {
  return (
    isVoicedFrame(frame) &&
    isClearFrame(frame) &&
    frame.pitchHz < MAX_ADULT_PITCH_HZ &&
    frame.brightnessHz < MAX_ADULT_BRIGHTNESS_HZ
  );
}

function isCryBurst(burst: Burst): boolean {
  return (
    burst.pitchHz >= MIN_CRY_PITCH_HZ &&
    burst.pitchHz <= MAX_CRY_PITCH_HZ &&
    burst.movementCents >= MIN_MOVEMENT_CENTS &&
    burst.frames.some(isCryFrame)
  );
}

function countCryFrames(bursts: readonly Burst[]): number {
  return bursts.reduce(
    (frameCount, burst) => frameCount + burst.frames.filter(isCryFrame).length,
    0,
  );
}

/**
 * Returns the range from the first cry burst in `frames` to the last, or null
 * when `frames` does not sound like an infant.
 */
export function findInfantVoice(frames: readonly Frame[]): FrameRange | null {
  const bursts = findBursts(frames).filter(isCryBurst);
  const cryFrameCount = countCryFrames(bursts);
  const typicalCryFrameCount = countCryFrames(
    bursts.filter(burst => burst.pitchHz <= MAX_TYPICAL_PITCH_HZ),
  );
  const isLongEnough =
    typicalCryFrameCount >= MIN_TYPICAL_CRY_FRAME_COUNT ||
    cryFrameCount >= MIN_HIGH_CRY_FRAME_COUNT;
  if (!isLongEnough || frames.filter(isAdultFrame).length > cryFrameCount) {
    return null;
  }
  const lastBurst = bursts[bursts.length - 1];
  return {
    startIndex: bursts[0].startIndex,
    endIndex: lastBurst.startIndex + lastBurst.frames.length,
  };
}
