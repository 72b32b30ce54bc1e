import {Platform} from 'react-native';
import {getIntroFile} from '../../../domain/catalogue';
import type {AudioOutput, DecodedSound} from '../../audioOutput';
import {decodeSoundAsset} from './decodeSoundAsset';
import {createGainNode, destinationNode} from './graphNodes';
import {createOutputStream, type OutputStream} from './outputStream';
import {createBufferSource, createSilentSource} from './sourceNodes';

/**
 * Opens a library context on first use and closes it on `suspend`. Android can
 * disconnect an idle stream, for example when headphones connect, and the
 * library then fails every later `resume` of that context. The engine sees one
 * context throughout: its clock and its gains carry over.
 */
export function createAudioOutput(): AudioOutput {
  let stream: OutputStream | null = null;
  let lastCloseTime = 0;

  const getStream = () => (stream ??= createOutputStream(lastCloseTime));

  async function closeStream() {
    const closingStream = stream;
    if (closingStream) {
      stream = null;
      lastCloseTime = closingStream.getCurrentTime();
      await closingStream.close();
    }
  }

  async function decodeFile(fileName: string): Promise<DecodedSound> {
    const buffer = await decodeSoundAsset(fileName);
    const sampleCount = buffer.length * buffer.numberOfChannels;
    return {
      byteLength: sampleCount * Float32Array.BYTES_PER_ELEMENT,
      createSource: onEnded => createBufferSource(getStream(), buffer, onEnded),
    };
  }

  return {
    context: {
      get currentTime() {
        return stream?.getCurrentTime() ?? lastCloseTime;
      },
      destination: destinationNode,
      createGain: () => createGainNode(getStream),
    },
    loopPointBiasFrames: 0.5,
    decodeSound: sound => decodeFile(sound.assetFile),
    decodeIntro: sound => decodeFile(getIntroFile(sound)),
    createSilentSource: onEnded => createSilentSource(getStream(), onEnded),
    async resume() {
      try {
        await getStream().resume();
      } catch (error) {
        // On iOS the failure is temporary, and the same context resumes later.
        if (Platform.OS === 'android') {
          await closeStream();
        }
        throw error;
      }
    },
    suspend: closeStream,
  };
}
