import type {PayloadAction} from '@reduxjs/toolkit';
import {isEqual} from 'lodash-es';
import {
  DEFAULT_ITEM_VOLUME,
  getPlayableItems,
  MAX_MIX_ITEMS,
  type Mix,
} from '../../domain/mix';
import {t} from '../../i18n/i18n';
import {selectIsInMix, selectIsPlaying} from '../selectors/playerSelectors';
import {
  addItem,
  pausePlayback,
  playSelection,
  removeItem,
  resumePlayback,
} from '../slices/playerSlice';
import type {PlayerSelection} from '../slices/playerState';
import {showToast} from '../slices/toastSlice';
import type {AppThunk} from '../types';

/** Dispatches `playAction`, and offers Undo if that discards an unsaved mix. */
export const playWithUndo =
  (playAction: PayloadAction<PlayerSelection>): AppThunk =>
  (dispatch, getState) => {
    const {player, mixes} = getState();
    const {items, mixId} = player;
    const isUnsavedMix =
      items.length > 1 &&
      !mixes.records.some(mix => isEqual(getPlayableItems(mix.items), items));
    dispatch(playAction);
    if (isUnsavedMix) {
      dispatch(showToast(t('player.mixReplaced'), {items, mixId}));
    }
  };

/** A sound that the player already holds keeps its volume. */
export const playSound =
  (soundId: string): AppThunk =>
  (dispatch, getState) => {
    const currentItem = getState().player.items.find(
      item => item.soundId === soundId,
    );
    const item = currentItem ?? {soundId, volume: DEFAULT_ITEM_VOLUME};
    dispatch(playWithUndo(playSelection({items: [item], mixId: null})));
  };

export const playMix =
  (mix: Mix): AppThunk =>
  dispatch => {
    const items = getPlayableItems(mix.items);
    if (items.length > 0) {
      dispatch(playWithUndo(playSelection({items, mixId: mix.id})));
    }
    if (items.length < mix.items.length) {
      dispatch(
        showToast(
          t('player.soundsMissing', {count: mix.items.length - items.length}),
        ),
      );
    }
  };

/** Adds `soundId` to the Mixer, or removes it if it is there. */
export const toggleMixItem =
  (soundId: string): AppThunk =>
  (dispatch, getState) => {
    if (selectIsInMix(getState(), soundId)) {
      dispatch(removeItem(soundId));
    } else if (getState().player.items.length < MAX_MIX_ITEMS) {
      dispatch(addItem(soundId));
    } else {
      dispatch(showToast(t('mixer.full', {count: MAX_MIX_ITEMS})));
    }
  };

export const togglePlayback = (): AppThunk => (dispatch, getState) => {
  dispatch(selectIsPlaying(getState()) ? pausePlayback() : resumePlayback());
};
