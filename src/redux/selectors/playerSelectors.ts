import {createSelector} from '@reduxjs/toolkit';
import {getSound} from '../../domain/catalogue';
import {getPlayableItems} from '../../domain/mix';
import type {RootState} from '../rootReducer';
import {isPlayingStatus} from '../slices/playerState';

export const selectPlaybackStatus = (state: RootState) => state.player.status;

export const selectIsPlaying = (state: RootState) =>
  isPlayingStatus(state.player.status);

export const selectHasItems = (state: RootState) =>
  state.player.items.length > 0;

/** A new array on each call; pass `shallowEqual`, so that volume changes do not re-render. */
export const selectSoundIds = (state: RootState) =>
  state.player.items.map(item => item.soundId);

export const selectIsInMix = (state: RootState, soundId: string) =>
  state.player.items.some(item => item.soundId === soundId);

export const selectItemVolume = (state: RootState, soundId: string) =>
  state.player.items.find(item => item.soundId === soundId)?.volume ?? 0;

export const selectCurrentMix = createSelector(
  [
    (state: RootState) => state.mixes.records,
    (state: RootState) => state.player.mixId,
  ],
  (mixes, mixId) => mixes.find(mix => mix.id === mixId),
);

export const selectPlayerTitle = (state: RootState) =>
  selectCurrentMix(state)?.name ??
  getPlayableItems(state.player.items)
    .map(item => getSound(item.soundId).name)
    .join(' + ');
