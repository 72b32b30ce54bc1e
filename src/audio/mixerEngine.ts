import type {MixItem} from '../domain/mix';
import type {AudioOutput} from '../services/audioOutput';
import {createGainStage} from './gainStage';
import {createSleepFade, type SleepFadeEvents} from './sleepFade';
import type {SoundCache} from './soundCache';
import {DECLICK_SEC} from './soundSource';
import {startVoice, type Voice} from './voice';

export interface MixerTarget {
  items: MixItem[];
  masterVolume: number;
  timerEndsAt: number | null;
}

export interface MixerEngine {
  /** Starts playing `target`, or changes only what differs from the previous one. */
  play(target: MixerTarget): void;
  /** Stops the sounds and keeps the level of a fade in progress. */
  pause(): void;
  /** Stops the sounds; the next `play` starts at full level. */
  stop(): void;
}

interface MixerEvents extends SleepFadeEvents {
  onLoadError(soundId: string, error: unknown): void;
}

const createDeclickRamp = (gain: number) => [{delaySec: DECLICK_SEC, gain}];

/**
 * The graph is voice -> sleep fade -> master -> destination. Each has its own
 * gain node, because the phone library ignores a value set during a ramp. Gains
 * are automated only while playing: a silent node never drains its event queue.
 */
export function createMixerEngine(
  output: AudioOutput,
  soundCache: SoundCache,
  events: MixerEvents,
): MixerEngine {
  const {context} = output;
  const master = createGainStage(context, context.destination, 0);
  const sleepFade = createSleepFade(output, master.node, events);
  const slots = new Map<string, {voice: Voice; volume: number}>();
  let currentTarget: MixerTarget | null = null;

  function stopVoicesExcept(items: MixItem[]) {
    for (const [soundId, {voice}] of slots) {
      if (!items.some(item => item.soundId === soundId)) {
        voice.stop();
        slots.delete(soundId);
      }
    }
  }

  function playItem({soundId, volume}: MixItem) {
    const points = createDeclickRamp(volume / 100);
    const slot = slots.get(soundId);
    if (!slot) {
      const voice = startVoice({
        output,
        soundCache,
        destination: sleepFade.node,
        soundId,
        points,
        onError: error => events.onLoadError(soundId, error),
      });
      slots.set(soundId, {voice, volume});
    } else if (slot.volume !== volume) {
      slot.volume = volume;
      slot.voice.scheduleRamps(points);
    }
  }

  function pause() {
    if (currentTarget) {
      currentTarget = null;
      stopVoicesExcept([]);
      sleepFade.freeze();
    }
  }

  return {
    play(target) {
      const {items, masterVolume, timerEndsAt} = target;
      if (masterVolume !== currentTarget?.masterVolume) {
        // Squared, for fine control at the low levels that people sleep with.
        master.scheduleRamps(createDeclickRamp((masterVolume / 100) ** 2));
      }
      if (timerEndsAt !== currentTarget?.timerEndsAt) {
        sleepFade.schedule(
          timerEndsAt === null ? null : timerEndsAt - Date.now(),
        );
      }
      stopVoicesExcept(items);
      items.forEach(playItem);
      currentTarget = target;
    },
    pause,
    stop() {
      pause();
      sleepFade.reset();
    },
  };
}
