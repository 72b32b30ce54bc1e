import {getSound, SOUND_SAMPLE_RATE} from '../domain/catalogue';
import {SECOND_MS} from '../domain/time';
import type {
  AudioNode,
  AudioOutput,
  BufferSourceNode,
  DecodedSound,
} from '../services/audioOutput';
import {createGainStage, type GainStage, type RampPoint} from './gainStage';
import type {SoundCache} from './soundCache';

/** Starts, stops and volume changes ramp over this long, so that none clicks. */
export const DECLICK_SEC = 0.08;

/** One looping sound, from the start of its decoding until it is stopped. */
export interface Voice {
  /** Before the sound has decoded, `points` are kept and count from its start. */
  scheduleRamps(points: RampPoint[]): void;
  stop(): void;
}

interface VoiceOptions {
  output: AudioOutput;
  soundCache: SoundCache;
  destination: AudioNode;
  soundId: string;
  /** The gain envelope, which starts from silence. */
  points: RampPoint[];
  onError(error: unknown): void;
}

export function startVoice(options: VoiceOptions): Voice {
  const {output, soundCache, destination, soundId, onError} = options;
  const {context} = output;
  let initialPoints = options.points;
  let nodes: {source: BufferSourceNode; stage: GainStage} | null = null;
  let isStopped = false;

  function startSource(decodedSound: DecodedSound) {
    if (isStopped) {
      return;
    }
    const {loopStartMs, loopEndMs} = getSound(soundId);
    const biasSec = output.loopPointBiasFrames / SOUND_SAMPLE_RATE;
    const stage = createGainStage(context, destination, 0);
    const source = decodedSound.createSource(() => {
      source.disconnect();
      stage.node.disconnect();
    });
    source.loop = true;
    source.loopStart = loopStartMs / SECOND_MS + biasSec;
    source.loopEnd = loopEndMs / SECOND_MS + biasSec;
    source.connect(stage.node);
    stage.scheduleRamps(initialPoints);
    source.start(context.currentTime, loopStartMs / SECOND_MS);
    nodes = {source, stage};
  }

  soundCache
    .loadSound(soundId)
    .then(startSource)
    .catch(error => {
      if (!isStopped) {
        onError(error);
      }
    });

  return {
    scheduleRamps(points) {
      initialPoints = points;
      nodes?.stage.scheduleRamps(points);
    },
    stop() {
      isStopped = true;
      nodes?.stage.scheduleRamps([{delaySec: DECLICK_SEC, gain: 0}]);
      nodes?.source.stop(context.currentTime + DECLICK_SEC);
      nodes = null;
    },
  };
}
