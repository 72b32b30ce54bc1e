import {Image} from 'react-native';
import {decodeAudioData} from '../../../../test/native/audioApiMock';
import {files} from '../../../../test/native/fileSystemMock';
import {setPlatform} from '../../../../test/native/setPlatform';
import {SOUND_ASSETS} from '../../../assets/sounds/soundAssets';
import {SOUND_SAMPLE_RATE} from '../../../domain/catalogue';
import {decodeSoundAsset} from './decodeSoundAsset';

jest.mock('react-native-audio-api', () =>
  require('../../../../test/native/audioApiMock'),
);
jest.mock('react-native-fs', () =>
  require('../../../../test/native/fileSystemMock'),
);

const FILE_NAME = 'gentle_rain.mp3';

beforeEach(() => Object.assign(globalThis, {__DEV__: false}));
afterEach(() => Object.assign(globalThis, {__DEV__: true}));

it('lets the library resolve the asset on iOS', async () => {
  await decodeSoundAsset(FILE_NAME);

  expect(decodeAudioData).toHaveBeenLastCalledWith(
    SOUND_ASSETS[FILE_NAME],
    SOUND_SAMPLE_RATE,
  );
});

describe('in an Android release', () => {
  beforeEach(() => {
    setPlatform('android');
    jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({
      uri: 'src_assets_sounds_gentle_rain',
      width: 0,
      height: 0,
      scale: 1,
    });
  });

  it('decodes from a file', async () => {
    await decodeSoundAsset(FILE_NAME);

    expect(decodeAudioData).toHaveBeenLastCalledWith(
      expect.stringMatching(/^file:\/\/\/caches\/.*gentle_rain\.mp3$/),
      SOUND_SAMPLE_RATE,
    );
  });

  it('decodes a fresh copy of the resource', async () => {
    let decodedContent: string | undefined;
    decodeAudioData.mockImplementationOnce(uri => {
      decodedContent = files.get(uri.replace('file://', ''));
      return decodeAudioData();
    });

    await decodeSoundAsset(FILE_NAME);

    expect(decodedContent).toBe('resource src_assets_sounds_gentle_rain.mp3');
  });

  it('gives overlapping decodes of one file a copy each', async () => {
    await Promise.all([
      decodeSoundAsset(FILE_NAME),
      decodeSoundAsset(FILE_NAME),
    ]);

    const [[firstUri], [secondUri]] = decodeAudioData.mock.calls.slice(-2);
    expect(firstUri).not.toBe(secondUri);
  });

  it('deletes the copy also when decoding fails', async () => {
    decodeAudioData.mockRejectedValueOnce(new Error('Invalid file'));

    await expect(decodeSoundAsset(FILE_NAME)).rejects.toThrow('Invalid file');

    expect(files.size).toBe(0);
  });
});
