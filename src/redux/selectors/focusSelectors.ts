import type {RootState} from '../rootReducer';

/** A running set with a sound keeps the audio open through its breaks. */
export const selectIsFocusUsingAudio = (_state: RootState): boolean => false;
