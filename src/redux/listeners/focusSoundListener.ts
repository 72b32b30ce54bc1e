import {DEFAULT_ITEM_VOLUME} from '../../domain/mix';
import {t} from '../../i18n/i18n';
import type {RootState} from '../rootReducer';
import {selectIsRinging} from '../selectors/alarmSelectors';
import {
  selectFocusPhase,
  selectFocusSoundId,
  selectIsFocusRunning,
  selectIsFocusSoundBlocked,
} from '../selectors/focusSelectors';
import {selectIsSoothingMixPlaying} from '../selectors/monitorSelectors';
import {
  selectIsInMix,
  selectIsPlaying,
  selectItemVolume,
} from '../selectors/playerSelectors';
import {setFocusSoundControl} from '../slices/focusSlice';
import {playForTool, stopPlayback} from '../slices/playerSlice';
import {showToast} from '../slices/toastSlice';
import {playWithUndo} from '../thunks/playerThunks';
import type {ListenerContext} from './listenerContext';

/** The sound that the timer calls for: none during a break, a pause or when ready. */
const selectPhaseSoundId = (state: RootState) =>
  selectIsFocusRunning(state) && selectFocusPhase(state) === 'focus'
    ? selectFocusSoundId(state)
    : null;

const selectStartableSoundId = (state: RootState) =>
  selectIsFocusSoundBlocked(state) || selectIsRinging(state)
    ? null
    : selectPhaseSoundId(state);

/** Compares the items too, because a restart restores them without their `owner`. */
function selectIsFocusSoundPlaying(state: RootState): boolean {
  const {items, mixId, owner} = state.player;
  const holdsOnlyFocusSound =
    mixId === null &&
    items.length === 1 &&
    items[0].soundId === selectFocusSoundId(state);
  return selectIsPlaying(state) && (owner === 'focus' || holdsOnlyFocusSound);
}

const selectIsSoothing = (state: RootState) =>
  selectIsSoothingMixPlaying(state) ||
  (state.player.owner === 'monitor' && selectIsPlaying(state));

/** Plays the background sound during focus phases, while Focus controls the player. */
export function startFocusSoundListener({
  dispatch,
  getState,
  watchState,
}: ListenerContext) {
  watchState(selectPhaseSoundId, soundId => {
    const {player} = getState();
    const isSounding =
      selectIsPlaying(getState()) || player.shouldResumeAfterInterruption;
    if (soundId === null && player.owner === 'focus' && isSounding) {
      // Not `pausePlayback`, which clears `hasSoundControl`.
      dispatch(stopPlayback());
    }
  });

  // Play in the mini player or on the lock screen returns the sound to Focus.
  watchState(selectIsFocusSoundPlaying, isPlaying => {
    if (isPlaying) {
      dispatch(setFocusSoundControl(true));
    }
  });

  watchState(selectStartableSoundId, soundId => {
    if (soundId === null) {
      return;
    }
    const state = getState();
    if (selectIsSoothing(state)) {
      // Otherwise the sound would start beside the baby when the mix ends.
      dispatch(setFocusSoundControl(false));
      dispatch(showToast(t('focus.soothingMixPlaying')));
      return;
    }
    const volume = selectIsInMix(state, soundId)
      ? selectItemVolume(state, soundId)
      : DEFAULT_ITEM_VOLUME;
    dispatch(
      playWithUndo(
        playForTool({
          owner: 'focus',
          items: [{soundId, volume}],
          mixId: null,
          timerMin: null,
        }),
      ),
    );
  });
}
