/**
 * The Android recorder resamples with a first-order low-pass filter, which
 * would alias a cry's upper harmonics into the pitch analysis at 8 kHz. The
 * detector takes 16 kHz and does the last decimation itself.
 */
export const DETECTOR_SAMPLE_RATE = 16000;

export const FRAMES_PER_SEC = 40;

/** Samples in one 25 ms frame. */
export const FRAME_LENGTH = DETECTOR_SAMPLE_RATE / FRAMES_PER_SEC;

export function convertToFrameCount(durationSec: number): number {
  return Math.round(durationSec * FRAMES_PER_SEC);
}
