import {hasSound} from '../../domain/catalogue';
import type {FocusPhase} from '../../domain/focusCycle';
import type {RootState} from '../rootReducer';

export const selectIsFocusRunning = ({focus}: RootState) =>
  focus.run?.status === 'running';

export const selectFocusPhase = ({focus}: RootState): FocusPhase =>
  focus.run?.phase ?? 'focus';

/** Null also for a stored sound that this version does not bundle. */
export const selectFocusSoundId = ({focus: {soundId}}: RootState) =>
  soundId !== null && hasSound(soundId) ? soundId : null;

const selectIsRunningWithSound = (state: RootState) =>
  selectIsFocusRunning(state) && selectFocusSoundId(state) !== null;

/** A running set with a sound keeps the audio open through its breaks. */
export const selectIsFocusUsingAudio = (state: RootState): boolean =>
  selectIsRunningWithSound(state) && state.focus.hasSoundControl;

/** True while a running set has a sound that it may not start. */
export const selectIsFocusSoundBlocked = (state: RootState) =>
  selectIsRunningWithSound(state) &&
  (!state.focus.hasSoundControl || state.audio.isInterrupted);
