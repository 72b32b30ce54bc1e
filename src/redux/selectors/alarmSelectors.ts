import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from 'lodash-es';
import type {RootState} from '../rootReducer';

export const selectIsRinging = (state: RootState) =>
  state.alarms.ringing !== null;

export const selectRingingAlarm = ({alarms}: RootState) =>
  alarms.records.find(alarm => alarm.id === alarms.ringing?.alarmId);

export const selectAlarmsByTime = createSelector(
  (state: RootState) => state.alarms.records,
  alarms => sortBy(alarms, ['hour', 'minute', 'label']),
);
