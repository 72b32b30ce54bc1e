import {union} from 'lodash-es';
import {MAX_ALARMS, type Alarm, type AlarmSettings} from '../../domain/alarm';
import {getNextAlarmTime, listDueOccurrences} from '../../domain/alarmSchedule';
import {normalizeText} from '../../domain/text';
import {formatDuration} from '../../i18n/formatters';
import {t} from '../../i18n/i18n';
import {
  dismissAlarms,
  setAlarmEnabled,
  snoozeAlarms,
  upsertAlarm,
} from '../slices/alarmsSlice';
import {showToast} from '../slices/toastSlice';
import type {AppThunk} from '../types';
import {requestPermission} from './permissionThunks';

/** Returns false, and tells the user, if another alarm would exceed the limit. */
export const checkAlarmCapacity =
  (): AppThunk<boolean> => (dispatch, getState) => {
    const hasCapacity = getState().alarms.records.length < MAX_ALARMS;
    if (!hasCapacity) {
      dispatch(showToast(t('alarm.limitReached', {count: MAX_ALARMS})));
    }
    return hasCapacity;
  };

/** Tells the user when the alarm will ring, and asks for the permission that it needs. */
const confirmAlarm =
  (settings: AlarmSettings): AppThunk =>
  dispatch => {
    const delayMs =
      getNextAlarmTime(settings, new Date()).getTime() - Date.now();
    dispatch(
      showToast(t('alarm.ringsIn', {duration: formatDuration(delayMs)})),
    );
    dispatch(requestPermission('notifications'));
  };

export const toggleAlarm =
  (alarm: Alarm, enabled: boolean): AppThunk =>
  dispatch => {
    dispatch(setAlarmEnabled({id: alarm.id, enabled}));
    if (enabled) {
      dispatch(confirmAlarm(alarm));
    }
  };

/** Updates the alarm `alarmId`, or creates it. */
export const saveAlarm =
  (settings: AlarmSettings, alarmId: string): AppThunk =>
  (dispatch, getState) => {
    const isNew = !getState().alarms.records.some(({id}) => id === alarmId);
    if (isNew && !dispatch(checkAlarmCapacity())) {
      return;
    }
    dispatch(
      upsertAlarm({
        ...settings,
        id: alarmId,
        label: normalizeText(settings.label),
      }),
    );
    dispatch(confirmAlarm(settings));
  };

/**
 * Stops or snoozes everything that is due, and also `notifiedAlarmIds`, whose
 * notification the user may answer after it has timed out.
 */
export const answerAlarm =
  (answer: 'stop' | 'snooze', notifiedAlarmIds: string[] = []): AppThunk =>
  (dispatch, getState) => {
    const dueOccurrences = listDueOccurrences(
      getState().alarms.records,
      Date.now(),
    );
    const alarmIds = union(
      notifiedAlarmIds,
      dueOccurrences.map(({alarm}) => alarm.id),
    );
    dispatch(
      answer === 'stop' ? dismissAlarms(alarmIds) : snoozeAlarms(alarmIds),
    );
  };
