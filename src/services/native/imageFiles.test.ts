import type {View} from 'react-native';
import Share from 'react-native-share';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import {files} from '../../../test/native/fileSystemMock';
import {createImageFiles} from './imageFiles';

jest.mock('react-native-fs', () =>
  require('../../../test/native/fileSystemMock'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

const VIEW = {} as View;
const SIZE = {width: 1080, height: 1350};
const imageFiles = createImageFiles();

function captureImage(content: string) {
  files.set('/external/capture.png', content);
  jest.mocked(captureRef).mockResolvedValueOnce('/external/capture.png');
  jest.mocked(releaseCapture).mockImplementationOnce(uri => files.delete(uri));
  return imageFiles.captureView(VIEW, SIZE);
}

const readFile = (uri: string) => files.get(uri.replace('file://', ''));

it('captures in pixels, whatever the screen density', async () => {
  await captureImage('moon');

  expect(captureRef).toHaveBeenLastCalledWith(VIEW, {
    ...SIZE,
    sizeUnit: 'px',
    format: 'png',
  });
});

it('keeps an earlier capture when it takes another', async () => {
  const firstUri = await captureImage('new moon');

  await captureImage('full moon');

  expect(readFile(firstUri)).toBe('new moon');
});

it('replaces a saved image of the same name', async () => {
  await imageFiles.saveImage(await captureImage('new moon'), 'card.png');
  await imageFiles.saveImage(await captureImage('full moon'), 'card.png');

  expect(readFile(imageFiles.getSavedImageUri('card.png'))).toBe('full moon');
});

it('shares a saved image from the cache, and tolerates a cancel', async () => {
  await imageFiles.saveImage(await captureImage('moon'), 'card.png');

  await imageFiles.shareImage(
    imageFiles.getSavedImageUri('card.png'),
    'Moon.png',
  );

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/postcards/Moon.png',
    type: 'image/png',
    failOnCancel: false,
  });
  expect(files.get('/caches/postcards/Moon.png')).toBe('moon');
});

it('deletes a saved image', async () => {
  await imageFiles.saveImage(await captureImage('moon'), 'card.png');

  await imageFiles.deleteImage('card.png');

  expect(readFile(imageFiles.getSavedImageUri('card.png'))).toBeUndefined();
});

it('resolves when the image to delete does not exist', async () => {
  await expect(imageFiles.deleteImage('missing.png')).resolves.toBeUndefined();
});

it('leaves no capture, saved image or shared copy after deleting all', async () => {
  const uri = await captureImage('moon');
  await imageFiles.saveImage(uri, 'card.png');
  await imageFiles.shareImage(uri, 'Moon.png');

  await imageFiles.deleteAllImages();

  expect([...files.keys()]).toEqual([]);
});
