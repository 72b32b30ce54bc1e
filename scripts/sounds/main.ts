// Usage: npm run generate:sounds [-- SOUND_ID...]
import {ALARM_SOUND_IDS} from '../../src/domain/alarm';
import {SOUND_DEFINITIONS, type SoundDefinition} from './definitions';
import {Random} from './dsp/random';
import {renderFocusTone} from './families/focusTone';
import {updateCatalogue} from './output/catalogue';
import {writeLoopFile} from './output/loopFile';
import {
  FOCUS_TONE_ID,
  writeAlarmClips,
  writeFocusTone,
} from './output/notificationClips';

async function generateSound(definition: SoundDefinition): Promise<void> {
  const period = definition.render({
    seconds: definition.loopMs / 1000,
    random: new Random(definition.id),
  });
  await updateCatalogue(writeLoopFile(definition, period));
  if (ALARM_SOUND_IDS.some(id => id === definition.id)) {
    writeAlarmClips(definition.id, period);
  }
}

async function generateSounds(requestedIds: string[]): Promise<void> {
  const generators = new Map<string, () => Promise<void> | void>(
    SOUND_DEFINITIONS.map(sound => [sound.id, () => generateSound(sound)]),
  );
  generators.set(FOCUS_TONE_ID, () => writeFocusTone(renderFocusTone()));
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
