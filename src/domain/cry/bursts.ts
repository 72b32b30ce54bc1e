import type {Frame} from './frameAnalyzer';
import {computeMedian} from './statistics';
import {convertToFrameCount} from './timing';

export type VoicedFrame = Frame & {pitchHz: number};

/** Consecutive voiced frames with a continuous pitch: one utterance. */
export type Burst = {
  /** Index of the first frame in the array given to findBursts. */
  startIndex: number;
  frames: VoicedFrame[];
  /** Median pitch. */
  pitchHz: number;
  /** Median pitch change over 75 ms, in either direction. */
  movementCents: number;
};

type PitchTrack = {
  startIndex: number;
  frames: VoicedFrame[];
  /** Pitch of each frame relative to the first, without octave errors. */
  contourCents: number[];
};

const CENTS_PER_OCTAVE = 1200;
const MAX_STEP_CENTS = 200;
const MIN_FRAME_COUNT = convertToFrameCount(0.1);
/** Over three frames, a glide exceeds the jitter that noise adds to a tone. */
const MOVEMENT_LAG_FRAME_COUNT = 3;

export function isVoicedFrame(frame: Frame): frame is VoicedFrame {
  return frame.pitchHz !== null;
}

/**
 * Ignores a jump of one octave: a strained voice adds subharmonics, and the
 * estimate then alternates between the pitch and half of it.
 */
function computeStepCents(fromHz: number, toHz: number): number {
  const cents = CENTS_PER_OCTAVE * Math.log2(toHz / fromHz);
  const isOctaveJump = Math.abs(cents) > CENTS_PER_OCTAVE / 2;
  return isOctaveJump ? cents - Math.sign(cents) * CENTS_PER_OCTAVE : cents;
}

/** Appends `frame` and returns true when it continues the track's pitch. */
function tryExtendTrack(track: PitchTrack, frame: VoicedFrame): boolean {
  const lastIndex = track.frames.length - 1;
  const stepCents = computeStepCents(
    track.frames[lastIndex].pitchHz,
    frame.pitchHz,
  );
  if (Math.abs(stepCents) >= MAX_STEP_CENTS) {
    return false;
  }
  track.frames.push(frame);
  track.contourCents.push(track.contourCents[lastIndex] + stepCents);
  return true;
}

function findPitchTracks(frames: readonly Frame[]): PitchTrack[] {
  const tracks: PitchTrack[] = [];
  let track: PitchTrack | null = null;
  frames.forEach((frame, index) => {
    if (!isVoicedFrame(frame)) {
      track = null;
    } else if (track === null || !tryExtendTrack(track, frame)) {
      track = {startIndex: index, frames: [frame], contourCents: [0]};
      tracks.push(track);
    }
  });
  return tracks;
}

function createBurst({startIndex, frames, contourCents}: PitchTrack): Burst {
  const changesCents = contourCents
    .slice(MOVEMENT_LAG_FRAME_COUNT)
    .map((cents, index) => Math.abs(cents - contourCents[index]));
  return {
    startIndex,
    frames,
    pitchHz: computeMedian(frames.map(frame => frame.pitchHz)),
    movementCents: computeMedian(changesCents),
  };
}

/** Returns the bursts of 0.1 s or longer, oldest first. */
export function findBursts(frames: readonly Frame[]): Burst[] {
  return findPitchTracks(frames)
    .filter(track => track.frames.length >= MIN_FRAME_COUNT)
    .map(createBurst);
}
