import type {ImageFiles, ImageSize} from '../../src/services/imageFiles';

export class FakeImageFiles implements ImageFiles {
  /** The source URI of each saved image, by file name. */
  readonly savedImages = new Map<string, string>();
  readonly capturedSizes: ImageSize[] = [];
  readonly sharedImages: Array<{uri: string; fileName: string}> = [];

  async captureView(_view: unknown, size: ImageSize) {
    this.capturedSizes.push(size);
    return `file:///cache/capture-${this.capturedSizes.length}.png`;
  }

  async saveImage(uri: string, fileName: string) {
    this.savedImages.set(fileName, uri);
  }

  getSavedImageUri(fileName: string) {
    return `file:///documents/${fileName}`;
  }

  async shareImage(uri: string, fileName: string) {
    this.sharedImages.push({uri, fileName});
  }

  async deleteImage(fileName: string) {
    this.savedImages.delete(fileName);
  }

  async deleteAllImages() {
    this.savedImages.clear();
  }
}
