import type {ComponentRef} from 'react';
import type {View} from 'react-native';

export interface ImageSize {
  width: number;
  height: number;
}

/** PNG files. Saved ones are addressed by name, because iOS moves the app's directory. */
export interface ImageFiles {
  /** Renders `view` to a temporary PNG of `size` pixels and returns its URI. */
  captureView(
    view: ComponentRef<typeof View>,
    size: ImageSize,
  ): Promise<string>;
  /** Copies the image at `uri` into the app's documents. */
  saveImage(uri: string, fileName: string): Promise<void>;
  getSavedImageUri(fileName: string): string;
  /** Opens the share sheet. Resolves also when the user cancels. */
  shareImage(uri: string, fileName: string): Promise<void>;
  /** Resolves also when the file does not exist. */
  deleteImage(fileName: string): Promise<void>;
  /** Deletes the saved images and the temporary copies made for sharing. */
  deleteAllImages(): Promise<void>;
}
