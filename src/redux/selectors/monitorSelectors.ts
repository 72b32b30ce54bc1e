import type {RootState} from '../rootReducer';
import {selectIsPlaying} from './playerSelectors';

export const selectIsMonitorOn = (state: RootState) =>
  state.monitor.status !== 'off';

export const selectSoothingMix = ({mixes, monitor}: RootState) =>
  mixes.records.find(mix => mix.id === monitor.soothingMixId);

export const selectIsSoothingMixPlaying = (state: RootState) =>
  selectIsPlaying(state) &&
  state.player.mixId !== null &&
  state.player.mixId === state.monitor.soothingMixId;

export type MonitorActivity =
  RootState['monitor']['status'] | 'interrupted' | 'soothing';

export function selectMonitorActivity(state: RootState): MonitorActivity {
  const {audio, monitor, player} = state;
  if (monitor.status !== 'off' && audio.isInterrupted) {
    return 'interrupted';
  }
  if (
    monitor.status === 'listening' &&
    player.owner === 'monitor' &&
    selectIsPlaying(state)
  ) {
    return 'soothing';
  }
  return monitor.status;
}
