import {createMigrate} from 'redux-persist';
import {z} from 'zod';
import type {KeyValueStorage} from '../../services/keyValueStorage';
import type {StorageProblem} from '../slices/appSlice';
import {salvageFields, salvageJson} from './salvage';
import {
  MIGRATIONS,
  STORAGE_VERSION,
  STORED_SLICE_NAMES,
  STORED_SLICES,
} from './storedSlices';

export const VERSION_KEY = 'version';
export const getSliceKey = (sliceName: string) => `slice/${sliceName}`;

const versionSchema = z.coerce.number().int().min(1);

export interface LoadResult {
  slices: Record<string, unknown>;
  problem: StorageProblem | null;
}

/**
 * Reads, migrates and validates the stored slices. The text of a damaged slice
 * is copied to a `setAside/` key before anything can overwrite it. Rejects if
 * the read, a migration or that copy fails.
 */
export async function loadStoredState(
  storage: KeyValueStorage,
): Promise<LoadResult> {
  const texts = await storage.getMany([
    VERSION_KEY,
    ...STORED_SLICE_NAMES.map(getSliceKey),
  ]);
  const version =
    versionSchema.safeParse(texts[VERSION_KEY]).data ?? STORAGE_VERSION;
  const parsedSlices = STORED_SLICE_NAMES.flatMap(name => {
    const text = texts[getSliceKey(name)];
    return text === null ? [] : [{name, text, json: salvageJson(text)}];
  });

  const migratedSlices: Record<string, unknown> | undefined =
    await createMigrate(MIGRATIONS)(
      {
        ...Object.fromEntries(
          parsedSlices.map(({name, json}) => [name, json.value]),
        ),
        _persist: {
          version: Math.min(version, STORAGE_VERSION),
          rehydrated: false,
        },
      },
      STORAGE_VERSION,
    );

  const slices: Record<string, unknown> = {};
  const setAsideEntries: Record<string, string> = {};
  for (const {name, text, json} of parsedSlices) {
    const fields = salvageFields(STORED_SLICES[name], migratedSlices?.[name]);
    slices[name] = fields.value;
    if (!json.isComplete || !fields.isComplete) {
      setAsideEntries[`setAside/${name}/${Date.now()}`] = text;
    }
  }

  if (version > STORAGE_VERSION) {
    return {slices, problem: 'newerVersion'};
  }
  if (Object.keys(setAsideEntries).length === 0) {
    return {slices, problem: null};
  }
  return storage.setMany(setAsideEntries).then(
    () => ({slices, problem: 'setAside'}),
    () => ({slices, problem: 'unreadable'}),
  );
}
