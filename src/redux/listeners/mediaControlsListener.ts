import {t} from '../../i18n/i18n';
import type {NowPlaying} from '../../services/mediaControls';
import type {RootState} from '../rootReducer';
import {selectAudioConsumers} from '../selectors/audioSelectors';
import {selectMonitorActivity} from '../selectors/monitorSelectors';
import {selectPlayerTitle} from '../selectors/playerSelectors';
import {serializeTask} from '../serializeTask';
import {setAlarmPreview} from '../slices/alarmsSlice';
import {pausePlayback, resumePlayback} from '../slices/playerSlice';
import {answerAlarm} from '../thunks/alarmThunks';
import type {ListenerContext} from './listenerContext';

function getMonitorSubtitle(state: RootState): string {
  const activity = selectMonitorActivity(state);
  return activity === 'lost' || activity === 'interrupted'
    ? t('monitor.stoppedTitle')
    : t('monitor.isOn');
}

/** Shown whenever the audio is open, because Android's foreground service depends on it. */
function selectNowPlaying(state: RootState): NowPlaying | null {
  if (!state.audio.isOpen) {
    return null;
  }
  const consumers = selectAudioConsumers(state);
  const appName = t('common.appName');
  if (consumers.alarm || consumers.alarmPreview) {
    return {title: t('alarm.title'), subtitle: appName, isPlaying: true};
  }
  const isAwaitingAlarm =
    state.player.status === 'idle' &&
    state.alarms.records.some(alarm => alarm.enabled);
  const idleSubtitle = isAwaitingAlarm ? t('alarm.standingBy') : appName;
  return {
    title: selectPlayerTitle(state) || appName,
    subtitle: consumers.monitor ? getMonitorSubtitle(state) : idleSubtitle,
    isPlaying: consumers.player,
  };
}

export function startMediaControlsListener({
  services,
  dispatch,
  getState,
  watchState,
}: ListenerContext) {
  const {mediaControls} = services;

  watchState(
    selectNowPlaying,
    serializeTask(() => {
      const nowPlaying = selectNowPlaying(getState());
      return nowPlaying ? mediaControls.show(nowPlaying) : mediaControls.hide();
    }),
  );

  mediaControls.onCommand(command => {
    const {alarm, alarmPreview} = selectAudioConsumers(getState());
    if (!alarm && !alarmPreview) {
      dispatch(command === 'play' ? resumePlayback() : pausePlayback());
    } else if (command === 'pause') {
      dispatch(alarm ? answerAlarm('snooze') : setAlarmPreview(null));
    }
  });
}
