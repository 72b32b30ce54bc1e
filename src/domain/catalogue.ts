import catalogue from '../assets/sounds/catalogue.json';

export const SOUND_CATEGORY_IDS = [
  'relaxSleep',
  'kidsZone',
  'tinnitusRelief',
  'focusStudy',
  'zenMindfulness',
  'travelMode',
  'petCalming',
] as const;

export type SoundCategoryId = (typeof SOUND_CATEGORY_IDS)[number];
export type CategoryId = 'customMixer' | SoundCategoryId;

/** The sample rate of every sound file, and therefore of the audio context. */
export const SOUND_SAMPLE_RATE = 48_000;

export interface Sound {
  id: string;
  categoryId: SoundCategoryId;
  name: string;
  assetFile: string;
  durationMs: number;
  loopStartMs: number;
  loopEndMs: number;
  peakDbfs: number;
}

export const SOUNDS = catalogue as Sound[];

const SOUNDS_BY_ID = new Map(SOUNDS.map(sound => [sound.id, sound]));

/** Stored records can name a sound that this version does not bundle. */
export function hasSound(soundId: string): boolean {
  return SOUNDS_BY_ID.has(soundId);
}

export function getSound(soundId: string): Sound {
  const sound = SOUNDS_BY_ID.get(soundId);
  if (!sound) {
    throw new Error(`soundId "${soundId}" is not in the catalogue`);
  }
  return sound;
}

/** The file with the first seconds of `sound`, which decodes many times faster. */
export function getIntroFile(sound: Pick<Sound, 'id'>): string {
  return `${sound.id}_intro.mp3`;
}

export function getCategorySounds(categoryId: SoundCategoryId): Sound[] {
  return SOUNDS.filter(sound => sound.categoryId === categoryId);
}
