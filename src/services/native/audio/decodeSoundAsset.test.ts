import {Image} from 'react-native';
import {decodeAudioData} from '../../../../test/native/audioApiMock';
import {files} from '../../../../test/native/fileSystemMock';
import {setPlatform} from '../../../../test/native/setPlatform';
import {SOUND_ASSETS} from '../../../assets/sounds/soundAssets';
import {getSound, SOUND_SAMPLE_RATE} from '../../../domain/catalogue';
import {decodeSoundAsset} from './decodeSoundAsset';

jest.mock('react-native-audio-api', () =>
  require('../../../../test/native/audioApiMock'),
);
jest.mock('react-native-fs', () =>
  require('../../../../test/native/fileSystemMock'),
);

const SOUND = getSound('gentle_rain');
const COPY_PATH = '/caches/gentle_rain.mp3';

beforeEach(() => Object.assign(globalThis, {__DEV__: false}));
afterEach(() => Object.assign(globalThis, {__DEV__: true}));

it('lets the library resolve the asset on iOS', async () => {
  await decodeSoundAsset(SOUND);

  expect(decodeAudioData).toHaveBeenLastCalledWith(
    SOUND_ASSETS.gentle_rain,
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
    await decodeSoundAsset(SOUND);

    expect(decodeAudioData).toHaveBeenLastCalledWith(
      `file://${COPY_PATH}`,
      SOUND_SAMPLE_RATE,
    );
  });

  it('replaces a copy that an earlier run left behind', async () => {
    files.set(COPY_PATH, 'truncated');
    let decodedContent: string | undefined;
    decodeAudioData.mockImplementationOnce(() => {
      decodedContent = files.get(COPY_PATH);
      return decodeAudioData();
    });

    await decodeSoundAsset(SOUND);

    expect(decodedContent).toBe('resource src_assets_sounds_gentle_rain.mp3');
  });

  it('deletes the copy also when decoding fails', async () => {
    decodeAudioData.mockRejectedValueOnce(new Error('Invalid file'));

    await expect(decodeSoundAsset(SOUND)).rejects.toThrow('Invalid file');

    expect(files.size).toBe(0);
  });
});
