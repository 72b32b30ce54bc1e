import {uniqueId} from 'lodash-es';
import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from 'react-native-fs';
import Share from 'react-native-share';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import type {ImageFiles} from '../imageFiles';

const SAVED_DIRECTORY = `${DocumentDirectoryPath}/postcards`;
/** Android can share files only from the internal cache. */
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/postcards`;

async function deletePath(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns the URI of the copy. */
async function copyImage(uri: string, directory: string, fileName: string) {
  const path = `${directory}/${fileName}`;
  // Postcards show birth dates, and like the rest of the data stay out of iOS backups.
  await mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
  // iOS does not overwrite.
  await deletePath(path);
  await copyFile(uri, path);
  return `file://${path}`;
}

export function createImageFiles(): ImageFiles {
  return {
    async captureView(view, size) {
      const uri = await captureRef(view, {
        ...size,
        sizeUnit: 'px',
        format: 'png',
      });
      // The library's own file may be in Android's external cache, which `deleteAllImages` does not cover.
      try {
        return await copyImage(
          uri,
          TEMPORARY_DIRECTORY,
          `${uniqueId('capture-')}.png`,
        );
      } finally {
        releaseCapture(uri);
      }
    },
    async saveImage(uri, fileName) {
      await copyImage(uri, SAVED_DIRECTORY, fileName);
    },
    getSavedImageUri: fileName => `file://${SAVED_DIRECTORY}/${fileName}`,
    async shareImage(uri, fileName) {
      const url = await copyImage(uri, TEMPORARY_DIRECTORY, fileName);
      await Share.open({url, type: 'image/png', failOnCancel: false});
    },
    deleteImage: fileName => deletePath(`${SAVED_DIRECTORY}/${fileName}`),
    async deleteAllImages() {
      await deletePath(SAVED_DIRECTORY);
      await deletePath(TEMPORARY_DIRECTORY);
    },
  };
}
