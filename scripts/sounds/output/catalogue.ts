import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {format, resolveConfig} from 'prettier';
import {getIntroFile, type Sound} from '../../../src/domain/catalogue';
import {SOUND_DEFINITIONS} from '../definitions';

export const SOUNDS_DIRECTORY = 'src/assets/sounds';
const CATALOGUE_PATH = join(SOUNDS_DIRECTORY, 'catalogue.json');
const ASSET_MODULE_PATH = join(SOUNDS_DIRECTORY, 'soundAssets.ts');

function readCatalogue(): Sound[] {
  return JSON.parse(readFileSync(CATALOGUE_PATH, 'utf8'));
}

async function writeFormatted(filepath: string, source: string): Promise<void> {
  const options = await resolveConfig(filepath);
  writeFileSync(filepath, await format(source, {...options, filepath}));
}

function createAssetModule(records: Sound[]): string {
  const entries = records
    .flatMap(record => [record.assetFile, getIntroFile(record)])
    .map(fileName => `'${fileName}': require('./${fileName}'),`);
  return [
    '// Written by `npm run generate:sounds`. Metro needs a static require per file.',
    'export const SOUND_ASSETS: Record<string, number> = {',
    ...entries,
    '};',
  ].join('\n');
}

/** Inserts or replaces `record`, keeping the others in definition order. */
export async function updateCatalogue(record: Sound): Promise<void> {
  const recordsById = new Map(
    [...readCatalogue(), record].map(entry => [entry.id, entry]),
  );
  const records = SOUND_DEFINITIONS.flatMap(
    ({id}) => recordsById.get(id) ?? [],
  );
  await writeFormatted(CATALOGUE_PATH, JSON.stringify(records, null, 2));
  await writeFormatted(ASSET_MODULE_PATH, createAssetModule(records));
}
