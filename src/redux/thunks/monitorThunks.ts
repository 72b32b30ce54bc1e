import {nanoid} from '@reduxjs/toolkit';
import {getPlayableItems} from '../../domain/mix';
import {
  MIN_SOOTHING_MASTER_VOLUME,
  STARTER_SOOTHING_ITEMS,
} from '../../domain/monitor';
import {t} from '../../i18n/i18n';
import {selectSoothingMix} from '../selectors/monitorSelectors';
import {upsertMix} from '../slices/mixesSlice';
import {
  setMicrophoneStatus,
  updateMonitorSettings,
} from '../slices/monitorSlice';
import {playForTool, setMasterVolume} from '../slices/playerSlice';
import type {AppThunk} from '../types';
import {requestPermission} from './permissionThunks';
import {playWithUndo} from './playerThunks';

export const startMonitor =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if ((await dispatch(requestPermission('microphone'))) !== 'granted') {
      return;
    }
    await dispatch(requestPermission('notifications'));
    if (selectSoothingMix(getState())) {
      dispatch(setMicrophoneStatus('starting'));
    }
  };

export const stopMonitor = () => setMicrophoneStatus('off');

/** Plays the soothing mix for the soothing duration, in place of any sound and timer. */
export const startSoothing = (): AppThunk => (dispatch, getState) => {
  const {monitor, player} = getState();
  const mix = selectSoothingMix(getState());
  const playableItems = getPlayableItems(mix?.items ?? []);
  dispatch(
    setMasterVolume(Math.max(player.masterVolume, MIN_SOOTHING_MASTER_VOLUME)),
  );
  dispatch(
    playWithUndo(
      playForTool({
        owner: 'monitor',
        // A crying baby gets a sound even if this version lacks all of the mix's own.
        items:
          playableItems.length > 0 ? playableItems : STARTER_SOOTHING_ITEMS,
        mixId: monitor.soothingMixId,
        timerMin: monitor.soothingMin,
      }),
    ),
  );
};

export const createStarterMix = (): AppThunk => dispatch => {
  const id = nanoid();
  dispatch(
    upsertMix({
      id,
      name: t('monitor.starterMixName'),
      items: STARTER_SOOTHING_ITEMS,
    }),
  );
  dispatch(updateMonitorSettings({soothingMixId: id}));
};
