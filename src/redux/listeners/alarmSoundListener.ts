import {getAlarmGain, startAlarmVoice} from '../../audio/alarmVoice';
import type {SoundCache} from '../../audio/soundCache';
import {DECLICK_SEC} from '../../audio/soundSource';
import type {Voice} from '../../audio/voice';
import {getSound} from '../../domain/catalogue';
import {MINUTE_MS, SECOND_MS} from '../../domain/time';
import {t} from '../../i18n/i18n';
import type {RootState} from '../rootReducer';
import {selectRingingAlarm} from '../selectors/alarmSelectors';
import {serializeTask} from '../serializeTask';
import {failRinging, setAlarmPreview} from '../slices/alarmsSlice';
import {pausePlayback} from '../slices/playerSlice';
import {showToast} from '../slices/toastSlice';
import {createDeadlineTimer} from './deadlineTimer';
import type {ListenerContext} from './listenerContext';

const PREVIEW_RAMP_MS = 2 * SECOND_MS;
const PREVIEW_DURATION_MS = 10 * SECOND_MS;

const selectIsRampSuspended = ({alarms, audio}: RootState) =>
  audio.isInterrupted &&
  alarms.ringing !== null &&
  alarms.ringing.failedAt !== null;

/** Plays the ramp of a ringing alarm, and the editor's preview. */
export function startAlarmSoundListener(
  context: ListenerContext,
  soundCache: SoundCache,
) {
  const {services, dispatch, getState, watchState} = context;
  const {alarmDevice, audioOutput} = services;
  const stopPreview = () => dispatch(setAlarmPreview(null));
  const previewTimer = createDeadlineTimer(context, stopPreview);
  let rampVoice: Voice | null = null;
  let previewVoice: Voice | null = null;

  // The notification takes over during a call. The backup itself can also interrupt, on Android.
  watchState(
    state => state.audio.isInterrupted,
    isInterrupted => {
      if (isInterrupted) {
        dispatch(failRinging());
      }
    },
  );

  watchState(
    state => [
      state.alarms.ringing?.alarmId,
      state.alarms.ringing?.rampStartsAt,
      selectIsRampSuspended(state),
    ],
    () => {
      rampVoice?.stop();
      rampVoice = null;
      const {ringing} = getState().alarms;
      const alarm = selectRingingAlarm(getState());
      if (ringing && alarm && !selectIsRampSuspended(getState())) {
        const ramp = {
          soundId: alarm.soundId,
          maxVolume: alarm.maxVolume,
          startDelayMs: ringing.rampStartsAt - Date.now(),
          rampMs: alarm.rampMin * MINUTE_MS,
        };
        rampVoice = startAlarmVoice(audioOutput, soundCache, ramp, () =>
          dispatch(failRinging()),
        );
        dispatch(pausePlayback());
        stopPreview();
      }
    },
  );

  // Also runs on each return to the app, to undo a full-screen launch that found nothing due.
  watchState(
    ({alarms, app}) => [
      alarms.ringing !== null,
      app.isReady,
      app.isInForeground,
    ],
    serializeTask(() =>
      getState().alarms.ringing
        ? alarmDevice.beginRinging()
        : alarmDevice.endRinging(),
    ),
  );

  watchState(
    state => state.alarms.preview,
    (preview, previousPreview) => {
      previewTimer.setDeadline(preview && Date.now() + PREVIEW_DURATION_MS);
      if (preview && preview.soundId === previousPreview?.soundId) {
        const gain = getAlarmGain(preview.soundId, preview.maxVolume);
        previewVoice?.scheduleRamps([{delaySec: DECLICK_SEC, gain}]);
        return;
      }
      previewVoice?.stop();
      previewVoice = null;
      if (preview) {
        const ramp = {...preview, startDelayMs: 0, rampMs: PREVIEW_RAMP_MS};
        previewVoice = startAlarmVoice(audioOutput, soundCache, ramp, () => {
          stopPreview();
          dispatch(
            showToast(
              t('player.loadFailed', {name: getSound(preview.soundId).name}),
            ),
          );
        });
      }
    },
  );
}
