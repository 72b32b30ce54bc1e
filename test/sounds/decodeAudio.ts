import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {OfflineAudioContext} from 'node-web-audio-api';
import {
  SAMPLE_RATE_HZ,
  toSampleCount,
  type Channels,
} from '../../scripts/sounds/dsp/signal';
import catalogue from '../../src/assets/sounds/catalogue.json';

export const PROJECT_ROOT = join(__dirname, '../..');
export const SOUNDS_DIRECTORY = join(PROJECT_ROOT, 'src/assets/sounds');

export async function decodeFile(path: string): Promise<Channels> {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ);
  const buffer = await context.decodeAudioData(
    new Uint8Array(readFileSync(path)).buffer,
  );
  // getChannelData returns a view of native memory that is freed with the buffer.
  return Array.from({length: buffer.numberOfChannels}, (_, channel) =>
    buffer.getChannelData(channel).slice(),
  );
}

/** Decodes the sound `soundId` from loopStartMs to loopEndMs. */
export async function decodeLoop(soundId: string): Promise<Channels> {
  const sound = catalogue.find(({id}) => id === soundId);
  if (!sound) {
    throw new Error(`soundId ${soundId} is not in the catalogue`);
  }
  const channels = await decodeFile(join(SOUNDS_DIRECTORY, sound.assetFile));
  return channels.map(signal =>
    signal.subarray(
      toSampleCount(sound.loopStartMs / 1000),
      toSampleCount(sound.loopEndMs / 1000),
    ),
  );
}
