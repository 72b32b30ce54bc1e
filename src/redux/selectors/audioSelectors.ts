import type {RootState} from '../rootReducer';
import {selectIsFocusUsingAudio} from './focusSelectors';
import {selectIsMonitorOn} from './monitorSelectors';
import {selectIsPlaying} from './playerSelectors';

/** Which features need the audio open. */
export const selectAudioConsumers = (state: RootState) => ({
  player: selectIsPlaying(state),
  alarm: state.alarms.ringing !== null,
  alarmPreview: state.alarms.preview !== null,
  monitor: selectIsMonitorOn(state),
  focus: selectIsFocusUsingAudio(state),
});

export const selectIsAudioInUse = (state: RootState) =>
  Object.values(selectAudioConsumers(state)).includes(true);
