import {SOUND_SAMPLE_RATE} from '../../src/domain/catalogue';
import type {AudioOutput} from '../../src/services/audioOutput';

const SOUND_DIRECTORY = '../../src/assets/sounds';
const SOUND_URLS = import.meta.glob<string>('../../src/assets/sounds/*.mp3', {
  eager: true,
  import: 'default',
});

export function createBrowserAudioOutput(): AudioOutput {
  const context = new AudioContext({sampleRate: SOUND_SAMPLE_RATE});
  // As on the phone, the clock runs only once the app resumes it.
  context.suspend();
  return {
    context,
    loopPointBiasFrames: 0,
    async decodeSound({assetFile}) {
      const response = await fetch(
        SOUND_URLS[`${SOUND_DIRECTORY}/${assetFile}`],
      );
      const buffer = await context.decodeAudioData(
        await response.arrayBuffer(),
      );
      return {
        byteLength:
          buffer.length *
          buffer.numberOfChannels *
          Float32Array.BYTES_PER_ELEMENT,
        createSource: onended =>
          Object.assign(new AudioBufferSourceNode(context, {buffer}), {
            onended,
          }),
      };
    },
    createSilentSource: onended =>
      Object.assign(new ConstantSourceNode(context, {offset: 0}), {onended}),
    resume: () => context.resume(),
    suspend: () => context.suspend(),
  };
}
