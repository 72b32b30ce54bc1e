import {sumBy} from 'lodash-es';
import {getSound} from '../domain/catalogue';
import type {AudioOutput, DecodedSound} from '../services/audioOutput';

/** The limit on decoded audio, counting cached sounds and each source's copy. */
const MEMORY_BUDGET_BYTES = 98_000_000;

export interface SoundCache {
  /** Decodes `soundId` unless it is cached or already being decoded. */
  loadSound(soundId: string): Promise<DecodedSound>;
  /** Decodes the first seconds of `soundId`. Intros are not cached. */
  loadIntro(soundId: string): Promise<DecodedSound>;
  isCached(soundId: string): boolean;
}

/** Keeps recently used sounds decoded, as far as the memory budget allows. */
export function createSoundCache(output: AudioOutput): SoundCache {
  /** In order of use, least recent first. */
  const cachedSounds = new Map<string, DecodedSound>();
  const pendingDecodes = new Map<string, Promise<DecodedSound>>();
  let sourceByteLength = 0;

  function evictToBudget() {
    for (const soundId of cachedSounds.keys()) {
      const cachedByteLength = sumBy([...cachedSounds.values()], 'byteLength');
      if (cachedByteLength + sourceByteLength <= MEMORY_BUDGET_BYTES) {
        return;
      }
      cachedSounds.delete(soundId);
    }
  }

  /** Declared outside `countSources`, so that the returned callback retains no evicted sound. */
  function reserveSourceMemory(byteLength: number, onEnded: () => void) {
    sourceByteLength += byteLength;
    evictToBudget();
    return () => {
      sourceByteLength -= byteLength;
      onEnded();
    };
  }

  function countSources({
    byteLength,
    createSource,
  }: DecodedSound): DecodedSound {
    return {
      byteLength,
      createSource: onEnded =>
        createSource(reserveSourceMemory(byteLength, onEnded)),
    };
  }

  async function decodeSound(soundId: string) {
    const decodedSound = countSources(
      await output.decodeSound(getSound(soundId)),
    );
    cachedSounds.set(soundId, decodedSound);
    evictToBudget();
    return decodedSound;
  }

  return {
    isCached: soundId => cachedSounds.has(soundId),
    loadIntro: soundId =>
      output.decodeIntro(getSound(soundId)).then(countSources),
    loadSound(soundId) {
      const cachedSound = cachedSounds.get(soundId);
      if (cachedSound) {
        cachedSounds.delete(soundId);
        cachedSounds.set(soundId, cachedSound);
        return Promise.resolve(cachedSound);
      }
      const pendingDecode =
        pendingDecodes.get(soundId) ??
        decodeSound(soundId).finally(() => pendingDecodes.delete(soundId));
      pendingDecodes.set(soundId, pendingDecode);
      return pendingDecode;
    },
  };
}
