import {captureRef} from 'react-native-view-shot';
import type {ImageFiles} from '../../src/services/imageFiles';

/** The Cache API stands in for the documents directory; localStorage is too small for images. */
const CACHE_NAME = 'postcards';

const getSavedImageUri = (fileName: string) => `/${CACHE_NAME}/${fileName}`;

async function readImage(uri: string): Promise<Blob> {
  const response = uri.startsWith('data:')
    ? await fetch(uri)
    : await caches.match(uri);
  if (!response) {
    throw new Error(`No image has uri "${uri}"`);
  }
  return response.blob();
}

/** A download stands in for the share sheet. */
export function createBrowserImageFiles(): ImageFiles {
  return {
    captureView: (view, size) =>
      captureRef(view, {...size, format: 'png', result: 'data-uri'}),
    async saveImage(uri, fileName) {
      const cache = await caches.open(CACHE_NAME);
      await cache.put(
        getSavedImageUri(fileName),
        new Response(await readImage(uri)),
      );
    },
    getSavedImageUri,
    async shareImage(uri, fileName) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await readImage(uri));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    async deleteImage(fileName) {
      const cache = await caches.open(CACHE_NAME);
      await cache.delete(getSavedImageUri(fileName));
    },
    async deleteAllImages() {
      await caches.delete(CACHE_NAME);
    },
  };
}
