import {findLast, sortBy} from 'lodash-es';
import type {Alarm} from './alarm';
import {MINUTE_MS, SECOND_MS} from './time';

/**
 * A running app claims an occurrence this long before it is due, which leaves
 * time to decode the sound and cancel the notification before either plays.
 */
export const CLAIM_LEAD_MS = 2 * SECOND_MS;

type AlarmTime = Pick<Alarm, 'hour' | 'minute' | 'days'>;

export interface Occurrence {
  alarm: Alarm;
  dueAt: number;
}

/**
 * Returns `hour`:`minute` local time on `day`. Of a repeated time, Date picks
 * the first; a time that daylight saving skips becomes the moment of the change.
 */
function getLocalTime(day: Date, hour: number, minute: number): Date {
  let time = new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    hour,
    minute,
  );
  const isSkipped = time.getHours() !== hour || time.getMinutes() !== minute;
  while (isSkipped) {
    const previousMinute = new Date(time.getTime() - MINUTE_MS);
    if (previousMinute.getTimezoneOffset() !== time.getTimezoneOffset()) {
      break;
    }
    time = previousMinute;
  }
  return time;
}

/** Returns the first occurrence strictly after `now`, in the phone's time zone. */
export function getNextAlarmTime(
  {hour, minute, days}: AlarmTime,
  now: Date,
): Date {
  for (let dayOffset = 0; dayOffset <= 7; dayOffset += 1) {
    const noon = new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + dayOffset,
      12,
    );
    if (days.length === 0 || days.includes(noon.getDay())) {
      const time = getLocalTime(noon, hour, minute);
      if (time > now) {
        return time;
      }
    }
  }
  throw new RangeError(`days [${days}] has no weekday from 0 to 6`);
}

/** Lists up to `count` unanswered occurrence times, soonest first. The first can be overdue. */
export function listPendingTimes(alarm: Alarm, count: number): number[] {
  if (!alarm.enabled) {
    return [];
  }
  const getTimeAfter = (timestamp: number) =>
    getNextAlarmTime(alarm, new Date(timestamp)).getTime();

  let time = alarm.snoozedUntil ?? getTimeAfter(alarm.armedAt);
  const times = [time];
  while (alarm.days.length > 0 && times.length < count) {
    time = getTimeAfter(time);
    times.push(time);
  }
  return times;
}

/** Lists the first unanswered occurrence of each alarm: soonest first, then loudest. */
export function listNextOccurrences(alarms: Alarm[]): Occurrence[] {
  const occurrences = alarms.flatMap(alarm =>
    listPendingTimes(alarm, 1).map(dueAt => ({alarm, dueAt})),
  );
  return sortOccurrences(occurrences);
}

export function sortOccurrences(occurrences: Occurrence[]): Occurrence[] {
  return sortBy(occurrences, [
    ({dueAt}) => dueAt,
    ({alarm}) => -alarm.maxVolume,
  ]);
}

export function getMinuteIndex(timestamp: number): number {
  return Math.floor(timestamp / MINUTE_MS);
}

/**
 * Lists the occurrences that ring as one at `now`: all that are due, and any in
 * the latest one's minute. The first is the one to sound. It is from that minute,
 * so that a later alarm takes over from an unanswered one.
 */
export function listDueOccurrences(alarms: Alarm[], now: number): Occurrence[] {
  const occurrences = listNextOccurrences(alarms);
  const latestDue = findLast(
    occurrences,
    ({dueAt}) => dueAt <= now + CLAIM_LEAD_MS,
  );
  if (!latestDue) {
    return [];
  }
  const minuteIndex = getMinuteIndex(latestDue.dueAt);
  return [
    ...occurrences.filter(({dueAt}) => getMinuteIndex(dueAt) === minuteIndex),
    ...occurrences.filter(({dueAt}) => getMinuteIndex(dueAt) < minuteIndex),
  ];
}
