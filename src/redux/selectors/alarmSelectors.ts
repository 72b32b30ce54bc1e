import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from 'lodash-es';
import type {NotificationPermission} from '../../services/permissions';
import type {RootState} from '../rootReducer';

const ALARM_PERMISSIONS: NotificationPermission[] = [
  'notifications',
  'exactAlarms',
  'fullScreenAlerts',
];

/** A new array on each call. Empty until the permissions have been checked. */
export const selectMissingAlarmPermissions = ({permissions}: RootState) =>
  ALARM_PERMISSIONS.filter(
    name => (permissions.statuses[name] ?? 'granted') !== 'granted',
  );

export const selectIsRinging = (state: RootState) =>
  state.alarms.ringing !== null;

export const selectRingingAlarm = ({alarms}: RootState) =>
  alarms.records.find(alarm => alarm.id === alarms.ringing?.alarmId);

export const selectAlarmsByTime = createSelector(
  (state: RootState) => state.alarms.records,
  alarms => sortBy(alarms, ['hour', 'minute', 'label']),
);
