import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  RING_TIMEOUT_MS,
  SNOOZE_MIN,
  type Alarm,
  type AlarmSettings,
  type Ringing,
} from '../../domain/alarm';
import {listDueOccurrences, listPendingTimes} from '../../domain/alarmSchedule';
import {MINUTE_MS} from '../../domain/time';
import {createTimedCase, type TimedAction} from '../actions';

export type AlarmPreview = Pick<AlarmSettings, 'soundId' | 'maxVolume'>;

export interface AlarmsState {
  records: Alarm[];
  /** Not stored: after a restart, an unanswered occurrence is still due and rings again. */
  ringing: Ringing | null;
  preview: AlarmPreview | null;
}

const initialState: AlarmsState = {records: [], ringing: null, preview: null};

const findAlarms = (state: AlarmsState, alarmIds: string[]) =>
  state.records.filter(alarm => alarmIds.includes(alarm.id));

function createArming(armedAt: number) {
  return {armedAt, armedOffsetMin: new Date(armedAt).getTimezoneOffset()};
}

function createSchedule(enabled: boolean, armedAt: number) {
  return {
    enabled,
    ...createArming(armedAt),
    snoozedUntil: null,
    missedAt: null,
  };
}

/**
 * In another time zone, `armedAt` is another local time, and could make an
 * occurrence look missed. With the clock set back, it would skip occurrences.
 */
function hasTimeChanged(alarm: Alarm, now: number): boolean {
  return (
    createArming(alarm.armedAt).armedOffsetMin !== alarm.armedOffsetMin ||
    alarm.armedAt > now + MINUTE_MS
  );
}

/** Answering just before an occurrence is due must still count for that occurrence. */
function getAnswerTime(state: AlarmsState, alarm: Alarm, now: number): number {
  const occurrence = listDueOccurrences(state.records, now).find(
    candidate => candidate.alarm.id === alarm.id,
  );
  return Math.max(now, occurrence?.dueAt ?? now);
}

function expireMissedOccurrences(alarm: Alarm, now: number) {
  let [dueAt] = listPendingTimes(alarm, 1);
  while (alarm.enabled && dueAt + RING_TIMEOUT_MS <= now) {
    Object.assign(alarm, createSchedule(alarm.days.length > 0, dueAt), {
      missedAt: dueAt,
    });
    [dueAt] = listPendingTimes(alarm, 1);
  }
}

const alarmsSlice = createSlice({
  name: 'alarms',
  initialState,
  reducers: {
    /** Creates or replaces an alarm, and turns it on. */
    upsertAlarm: createTimedCase(
      (
        state: AlarmsState,
        {payload, meta}: TimedAction<AlarmSettings & {id: string}>,
      ) => {
        state.records = state.records.filter(alarm => alarm.id !== payload.id);
        state.records.push({...payload, ...createSchedule(true, meta.now)});
      },
    ),
    deleteAlarm(state, {payload: alarmId}: PayloadAction<string>) {
      state.records = state.records.filter(alarm => alarm.id !== alarmId);
    },
    setAlarmEnabled: createTimedCase(
      (
        state: AlarmsState,
        {payload, meta}: TimedAction<{id: string; enabled: boolean}>,
      ) => {
        for (const alarm of findAlarms(state, [payload.id])) {
          Object.assign(alarm, createSchedule(payload.enabled, meta.now));
        }
      },
    ),
    /** Ends the current occurrence or snooze. An alarm without days turns itself off. */
    dismissAlarms: createTimedCase(
      (
        state: AlarmsState,
        {payload: alarmIds, meta}: TimedAction<string[]>,
      ) => {
        const schedules = findAlarms(state, alarmIds).map(alarm => ({
          alarm,
          schedule: createSchedule(
            alarm.enabled && alarm.days.length > 0,
            getAnswerTime(state, alarm, meta.now),
          ),
        }));
        schedules.forEach(({alarm, schedule}) =>
          Object.assign(alarm, schedule),
        );
      },
    ),
    snoozeAlarms: createTimedCase(
      (
        state: AlarmsState,
        {payload: alarmIds, meta}: TimedAction<string[]>,
      ) => {
        for (const alarm of findAlarms(state, alarmIds)) {
          Object.assign(alarm, createSchedule(true, meta.now), {
            snoozedUntil: meta.now + SNOOZE_MIN * MINUTE_MS,
          });
        }
      },
    ),
    /** Times out missed occurrences, then starts or ends the ramp to match what is due. */
    advanceAlarms: createTimedCase(
      (
        state: AlarmsState,
        {payload, meta: {now}}: TimedAction<{canRing: boolean}>,
      ) => {
        for (const alarm of state.records) {
          if (hasTimeChanged(alarm, now)) {
            Object.assign(alarm, createArming(now));
          }
          expireMissedOccurrences(alarm, now);
        }
        const [due] = listDueOccurrences(state.records, now);
        if (
          due?.alarm.id === state.ringing?.alarmId &&
          due?.dueAt === state.ringing?.dueAt
        ) {
          return;
        }
        state.ringing =
          due && payload.canRing
            ? {
                alarmId: due.alarm.id,
                dueAt: due.dueAt,
                rampStartsAt: Math.max(now, due.dueAt),
                failedAt: null,
              }
            : null;
      },
    ),
    /** Brings the backup notification forward to now, unless it is already due. */
    failRinging: createTimedCase((state: AlarmsState, {meta: {now}}) => {
      const {ringing} = state;
      const alarm = state.records.find(({id}) => id === ringing?.alarmId);
      if (
        ringing &&
        alarm &&
        now < ringing.rampStartsAt + alarm.rampMin * MINUTE_MS
      ) {
        ringing.failedAt ??= now;
      }
    }),
    setAlarmPreview(state, {payload}: PayloadAction<AlarmPreview | null>) {
      state.preview = payload;
    },
  },
});

export const alarmsReducer = alarmsSlice.reducer;
export const {
  advanceAlarms,
  deleteAlarm,
  dismissAlarms,
  failRinging,
  setAlarmEnabled,
  setAlarmPreview,
  snoozeAlarms,
  upsertAlarm,
} = alarmsSlice.actions;
