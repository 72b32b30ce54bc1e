import {uniqueId} from 'lodash-es';
import {Image, Platform} from 'react-native';
import {decodeAudioData, type AudioBuffer} from 'react-native-audio-api';
import {CachesDirectoryPath, copyFileRes, unlink} from 'react-native-fs';
import {SOUND_ASSETS} from '../../../assets/sounds/soundAssets';
import {SOUND_SAMPLE_RATE} from '../../../domain/catalogue';

/**
 * The library would pass a resource through JS as base64, and then decode it
 * from memory that nothing retains. A fresh copy cannot be stale or incomplete.
 */
async function decodeAndroidResource(fileName: string): Promise<AudioBuffer> {
  const resourceName = Image.resolveAssetSource(SOUND_ASSETS[fileName]).uri;
  // Unique, because two decodes of one intro can overlap.
  const path = `${CachesDirectoryPath}/${uniqueId()}-${fileName}`;
  await copyFileRes(`${resourceName}.mp3`, path);
  try {
    return await decodeAudioData(`file://${path}`, SOUND_SAMPLE_RATE);
  } finally {
    await unlink(path);
  }
}

export function decodeSoundAsset(fileName: string): Promise<AudioBuffer> {
  const isResource = Platform.OS === 'android' && !__DEV__;
  return isResource
    ? decodeAndroidResource(fileName)
    : decodeAudioData(SOUND_ASSETS[fileName], SOUND_SAMPLE_RATE);
}
