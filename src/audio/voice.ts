import {noop} from 'lodash-es';
import {getSound} from '../domain/catalogue';
import type {
  AudioNode,
  AudioOutput,
  DecodedSound,
} from '../services/audioOutput';
import {createGainStage, type GainStage, type RampPoint} from './gainStage';
import type {SoundCache} from './soundCache';
import {startSoundSource} from './soundSource';

/** One looping sound, from the start of its decoding until it is stopped. */
export interface Voice {
  /** Before the sound has started, `points` are kept and count from its start. */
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

/**
 * A long loop takes hundreds of milliseconds to decode. Until it has, the voice
 * plays the sound's short intro, and then crossfades to the loop at the same position.
 */
export function startVoice(options: VoiceOptions): Voice {
  const {output, soundCache, destination, soundId, onError} = options;
  const {context} = output;
  let initialPoints = options.points;
  let phase: 'decoding' | 'intro' | 'loop' | 'stopped' = 'decoding';
  let stage: GainStage | null = null;
  let startTime = 0;
  let sourceCount = 0;
  let stopSource: () => void = noop;

  function disconnectIfFinished() {
    if (phase === 'stopped' && sourceCount === 0) {
      stage?.node.disconnect();
    }
  }

  function switchSource(
    decodedSound: DecodedSound,
    nextPhase: 'intro' | 'loop',
  ) {
    if (phase === 'loop' || phase === 'stopped') {
      return;
    }
    if (!stage) {
      stage = createGainStage(context, destination, 0);
      stage.scheduleRamps(initialPoints);
      startTime = context.currentTime;
    }
    phase = nextPhase;
    sourceCount += 1;
    const stopPreviousSource = stopSource;
    stopSource = startSoundSource(decodedSound, {
      output,
      destination: stage.node,
      sound: getSound(soundId),
      isLooping: nextPhase === 'loop',
      positionSec: context.currentTime - startTime,
      onEnded() {
        sourceCount -= 1;
        disconnectIfFinished();
      },
    });
    stopPreviousSource();
  }

  if (!soundCache.isCached(soundId)) {
    // Without its intro, the sound only starts later.
    soundCache
      .loadIntro(soundId)
      .then(intro => switchSource(intro, 'intro'))
      .catch(noop);
  }
  soundCache
    .loadSound(soundId)
    .then(loop => switchSource(loop, 'loop'))
    .catch(error => {
      if (phase !== 'stopped') {
        onError(error);
      }
    });

  return {
    scheduleRamps(points) {
      initialPoints = points;
      stage?.scheduleRamps(points);
    },
    stop() {
      phase = 'stopped';
      stopSource();
      disconnectIfFinished();
    },
  };
}
