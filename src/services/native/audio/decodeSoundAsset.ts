import {Image, Platform} from 'react-native';
import {decodeAudioData, type AudioBuffer} from 'react-native-audio-api';
import {CachesDirectoryPath, copyFileRes, unlink} from 'react-native-fs';
import {SOUND_ASSETS} from '../../../assets/sounds/soundAssets';
import {SOUND_SAMPLE_RATE, type Sound} from '../../../domain/catalogue';

/**
 * The library would pass a resource through JS as base64, and then decode it
 * from memory that nothing retains. A fresh copy cannot be stale or incomplete.
 */
async function decodeAndroidResource(sound: Sound): Promise<AudioBuffer> {
  const resourceName = Image.resolveAssetSource(SOUND_ASSETS[sound.id]).uri;
  const path = `${CachesDirectoryPath}/${sound.assetFile}`;
  await copyFileRes(`${resourceName}.mp3`, path);
  try {
    return await decodeAudioData(`file://${path}`, SOUND_SAMPLE_RATE);
  } finally {
    await unlink(path);
  }
}

/** Calls for the same sound must not overlap; the sound cache ensures that. */
export function decodeSoundAsset(sound: Sound): Promise<AudioBuffer> {
  const isResource = Platform.OS === 'android' && !__DEV__;
  return isResource
    ? decodeAndroidResource(sound)
    : decodeAudioData(SOUND_ASSETS[sound.id], SOUND_SAMPLE_RATE);
}
