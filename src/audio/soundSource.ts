import {SOUND_SAMPLE_RATE, type Sound} from '../domain/catalogue';
import {SECOND_MS} from '../domain/time';
import type {
  AudioNode,
  AudioOutput,
  DecodedSound,
} from '../services/audioOutput';
import {createGainStage} from './gainStage';

/** Starts, stops and volume changes ramp over this long, so that none clicks. */
export const DECLICK_SEC = 0.08;

interface SourceOptions {
  output: AudioOutput;
  destination: AudioNode;
  sound: Sound;
  /** False for an intro, which ends before the loop does. */
  isLooping: boolean;
  /** Seconds since the loop's start. */
  positionSec: number;
  onEnded(): void;
}

/** Fades `decodedSound` in from `positionSec`. Returns a function that fades it out and ends it. */
export function startSoundSource(
  decodedSound: DecodedSound,
  {output, destination, sound, isLooping, positionSec, onEnded}: SourceOptions,
): () => void {
  const {context} = output;
  const loopStartSec = sound.loopStartMs / SECOND_MS;
  const loopEndSec = sound.loopEndMs / SECOND_MS;
  const biasSec = output.loopPointBiasFrames / SOUND_SAMPLE_RATE;

  const stage = createGainStage(context, destination, 0);
  const source = decodedSound.createSource(() => {
    source.disconnect();
    stage.node.disconnect();
    onEnded();
  });
  source.loop = isLooping;
  source.loopStart = loopStartSec + biasSec;
  source.loopEnd = loopEndSec + biasSec;
  source.connect(stage.node);
  stage.scheduleRamps([{delaySec: DECLICK_SEC, gain: 1}]);
  source.start(
    context.currentTime,
    loopStartSec + (positionSec % (loopEndSec - loopStartSec)),
  );

  return () => {
    stage.scheduleRamps([{delaySec: DECLICK_SEC, gain: 0}]);
    source.stop(context.currentTime + DECLICK_SEC);
  };
}
