import {useRef, type ComponentRef} from 'react';
import type {View} from 'react-native';
import {POSTCARD_IMAGE_SIZE} from '../../domain/postcard';
import {useServices} from '../../hooks/useServices';

/** `captureImage` renders the `PostcardPreview` that was given `imageRef` to a PNG. */
export function usePostcardCapture() {
  const {imageFiles} = useServices();
  const imageRef = useRef<ComponentRef<typeof View>>(null);

  async function captureImage() {
    if (!imageRef.current) {
      throw new Error('imageRef is not attached to a PostcardPreview');
    }
    return imageFiles.captureView(imageRef.current, POSTCARD_IMAGE_SIZE);
  }

  return {imageRef, captureImage};
}
