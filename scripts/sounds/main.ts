// Usage: npm run generate:sounds [-- SOUND_ID...]
import {SOUND_DEFINITIONS, type SoundDefinition} from './definitions';
import {Random} from './dsp/random';
import {updateCatalogue} from './output/catalogue';
import {writeLoopFile} from './output/loopFile';

async function generateSound(definition: SoundDefinition): Promise<void> {
  const period = definition.render({
    seconds: definition.loopMs / 1000,
    random: new Random(definition.id),
  });
  await updateCatalogue(writeLoopFile(definition, period));
}

async function generateSounds(requestedIds: string[]): Promise<void> {
  const generators = new Map<string, () => Promise<void> | void>(
    SOUND_DEFINITIONS.map(sound => [sound.id, () => generateSound(sound)]),
  );
  const knownIds = [...generators.keys()];
  const unknownIds = requestedIds.filter(id => !generators.has(id));
  if (unknownIds.length > 0) {
    throw new Error(
      `Unknown SOUND_ID ${unknownIds.join(', ')}; expected one of ${knownIds.join(', ')}`,
    );
  }
  const selected = [...generators].filter(
    ([id]) => requestedIds.length === 0 || requestedIds.includes(id),
  );
  for (const [index, [id, generate]] of selected.entries()) {
    console.log(`[${index + 1}/${selected.length}] ${id}`);
    await generate();
  }
}

generateSounds(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
