import {resetUserState} from '../actions';
import type {AppThunk} from '../types';

/**
 * Returns the app to a fresh install. The listeners stop playback and every
 * tool in response to the reset state. Rejects if anything could not be deleted.
 */
export const deleteAllData =
  (): AppThunk<Promise<void>> =>
  async (
    dispatch,
    getState,
    {services: {imageFiles, notifier}, persistence},
  ) => {
    dispatch(resetUserState());

    async function cancelAllNotifications() {
      const ids = await notifier.listNotificationIds();
      await Promise.all(ids.map(id => notifier.cancelNotification(id)));
    }

    await Promise.all([
      persistence.clear(),
      imageFiles.deleteAllImages(),
      cancelAllNotifications(),
    ]);
    const {storageProblem} = getState().app;
    if (storageProblem) {
      throw new Error(
        `Storage was not cleared: storageProblem is "${storageProblem}"`,
      );
    }
  };

export const retryStorageWrite =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {persistence}) =>
    persistence.flush();
