import type {UnknownAction} from '@reduxjs/toolkit';
import {openAudio} from '../slices/audioSlice';
import {
  runFocus,
  setFocusSound,
  setFocusSoundControl,
} from '../slices/focusSlice';
import type {AppThunk} from '../types';
import {requestPermission} from './permissionThunks';

/**
 * Dispatches `action` and lets Focus start its sound, except during an
 * interruption: a new audio consumer would take the audio from the call.
 */
const dispatchWithSoundControl =
  (action: UnknownAction): AppThunk =>
  (dispatch, getState) => {
    if (getState().audio.isInterrupted) {
      dispatch(setFocusSoundControl(false));
      dispatch(action);
    } else {
      dispatch(action);
      dispatch(setFocusSoundControl(true));
    }
  };

/** The timer runs from the press, whenever and however the prompt is answered. */
export const startFocus = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(dispatchWithSoundControl(runFocus()));
  await dispatch(requestPermission('notifications'));
};

export const chooseFocusSound = (soundId: string | null) =>
  dispatchWithSoundControl(setFocusSound(soundId));

/** Returns the player to a running set, also from another app that kept the audio. */
export const restoreFocusSound = (): AppThunk => dispatch => {
  dispatch(setFocusSoundControl(true));
  dispatch(openAudio());
};
