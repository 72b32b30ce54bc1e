import {nanoid} from '@reduxjs/toolkit';
import {roundCoordinates, type Coordinates} from '../../domain/coordinates';
import type {Postcard, PostcardContent} from '../../domain/postcard';
import {t} from '../../i18n/i18n';
import {
  selectIsPostcardSaved,
  selectIsSavingPostcard,
} from '../selectors/postcardSelectors';
import {
  addPostcard,
  beginPostcardSave,
  endPostcardSave,
  removePostcard,
} from '../slices/postcardsSlice';
import {showToast} from '../slices/toastSlice';
import type {AppThunk} from '../types';
import {requestPermission} from './permissionThunks';

/** Renders a card to a temporary PNG and returns its URI. */
export type CaptureImage = () => Promise<string>;

/** Resolves to null if the permission is refused, and rejects without a fix. */
export const locateBirthPlace =
  (): AppThunk<Promise<Coordinates | null>> =>
  async (dispatch, _getState, {services}) => {
    if ((await dispatch(requestPermission('location'))) !== 'granted') {
      return null;
    }
    return roundCoordinates(await services.location.getCoordinates());
  };

/** Does nothing if an identical card is saved or another save is running. */
export const savePostcard =
  (
    content: PostcardContent,
    captureImage: CaptureImage,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services: {imageFiles}, persistence}) => {
    if (
      selectIsSavingPostcard(getState()) ||
      selectIsPostcardSaved(getState(), content)
    ) {
      return;
    }
    const id = nanoid();
    const imagePath = `${id}.png`;
    const isCancelled = () => !getState().postcards.savingIds.includes(id);

    dispatch(beginPostcardSave(id));
    try {
      await imageFiles.saveImage(await captureImage(), imagePath);
      if (isCancelled()) {
        await imageFiles.deleteImage(imagePath);
        return;
      }
      dispatch(addPostcard({...content, id, imagePath, createdAt: Date.now()}));
      await persistence.flush();
      // A storage problem has its own message, which this one would contradict.
      if (getState().app.storageProblem !== 'writeFailed') {
        dispatch(showToast(t('postcard.savedToast')));
      }
    } catch {
      if (!isCancelled()) {
        dispatch(showToast(t('postcard.saveFailed')));
      }
    } finally {
      dispatch(endPostcardSave(id));
    }
  };

/** Shares the card's saved image, or a new capture if it has none or its file is lost. */
export const sharePostcard =
  (
    {birthDate, imagePath}: PostcardContent & Partial<Postcard>,
    captureImage: CaptureImage,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services: {imageFiles}}) => {
    const shareImage = (uri: string) =>
      imageFiles.shareImage(uri, `moon-${birthDate}.png`);
    const shareCapture = async () => shareImage(await captureImage());
    try {
      await (imagePath
        ? shareImage(imageFiles.getSavedImageUri(imagePath)).catch(shareCapture)
        : shareCapture());
    } catch {
      dispatch(showToast(t('postcard.shareFailed')));
    }
  };

/** Keeps the record if its image cannot be deleted, so that no file is orphaned. Resolves to whether it succeeded. */
export const deletePostcard =
  ({id, imagePath}: Postcard): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {services: {imageFiles}}) => {
    try {
      if (imagePath) {
        await imageFiles.deleteImage(imagePath);
      }
    } catch {
      dispatch(showToast(t('postcard.deleteFailed')));
      return false;
    }
    dispatch(removePostcard(id));
    dispatch(showToast(t('postcard.deletedToast')));
    return true;
  };
