import {getIntroFile, SOUND_SAMPLE_RATE} from '../../src/domain/catalogue';
import type {AudioOutput, DecodedSound} from '../../src/services/audioOutput';

const SOUND_DIRECTORY = '../../src/assets/sounds';
const SOUND_URLS = import.meta.glob<string>('../../src/assets/sounds/*.mp3', {
  eager: true,
  import: 'default',
});

export function createBrowserAudioOutput(): AudioOutput {
  const context = new AudioContext({sampleRate: SOUND_SAMPLE_RATE});
  // As on the phone, the clock runs only once the app resumes it.
  context.suspend();

  async function decodeFile(fileName: string): Promise<DecodedSound> {
    const response = await fetch(SOUND_URLS[`${SOUND_DIRECTORY}/${fileName}`]);
    const buffer = await context.decodeAudioData(await response.arrayBuffer());
    return {
      byteLength:
        buffer.length *
        buffer.numberOfChannels *
        Float32Array.BYTES_PER_ELEMENT,
      createSource: onended =>
        Object.assign(new AudioBufferSourceNode(context, {buffer}), {onended}),
    };
  }

  return {
    context,
    loopPointBiasFrames: 0,
    decodeSound: sound => decodeFile(sound.assetFile),
    decodeIntro: sound => decodeFile(getIntroFile(sound)),
    createSilentSource: onended =>
      Object.assign(new ConstantSourceNode(context, {offset: 0}), {onended}),
    resume: () => context.resume(),
    suspend: () => context.suspend(),
  };
}
