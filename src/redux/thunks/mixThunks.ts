import {nanoid} from '@reduxjs/toolkit';
import {findMixByName, type Mix} from '../../domain/mix';
import {normalizeText} from '../../domain/text';
import {t} from '../../i18n/i18n';
import {upsertMix} from '../slices/mixesSlice';
import {setMixId} from '../slices/playerSlice';
import {showToast} from '../slices/toastSlice';
import type {AppThunk} from '../types';

/** Saves the player's items under `name`, replacing any mix that has that name. */
export const saveMix =
  (name: string): AppThunk =>
  (dispatch, getState) => {
    const {mixes, player} = getState();
    const id = findMixByName(mixes.records, name)?.id ?? nanoid();
    const mixName = normalizeText(name);
    dispatch(upsertMix({id, name: mixName, items: player.items}));
    dispatch(setMixId(id));
    dispatch(showToast(t('mixer.saved', {name: mixName})));
  };

export const renameMix = ({id, items}: Mix, name: string) =>
  upsertMix({id, items, name: normalizeText(name)});
