import {z} from 'zod';
import {hasSound} from './catalogue';
import {countCharacters, normalizeText} from './text';

export const MAX_MIX_ITEMS = 3;
export const MAX_MIX_NAME_LENGTH = 30;
export const DEFAULT_ITEM_VOLUME = 70;

export const volumeSchema = z.int().min(0).max(100);

export const mixItemsSchema = z
  .array(z.object({soundId: z.string(), volume: volumeSchema}))
  .max(MAX_MIX_ITEMS)
  .refine(
    items => new Set(items.map(item => item.soundId)).size === items.length,
    'items must not repeat a soundId',
  );

export const mixSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  items: mixItemsSchema.min(1),
  createdAt: z.number(),
  updatedAt: z.number(),
});

export type Mix = z.infer<typeof mixSchema>;
export type MixItem = Mix['items'][number];

export function getMixNameError(name: string): 'empty' | 'tooLong' | null {
  const characterCount = countCharacters(name);
  if (characterCount === 0) {
    return 'empty';
  }
  return characterCount > MAX_MIX_NAME_LENGTH ? 'tooLong' : null;
}

export function findMixByName(mixes: Mix[], name: string): Mix | undefined {
  const lowerCaseName = normalizeText(name).toLowerCase();
  return mixes.find(mix => mix.name.toLowerCase() === lowerCaseName);
}

export function getPlayableItems(items: MixItem[]): MixItem[] {
  return items.filter(item => hasSound(item.soundId));
}
