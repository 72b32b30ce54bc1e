import {once} from 'lodash-es';
import {MINUTE_MS} from '../domain/time';
import type {LocalePreferences} from '../services/locale';
import {t} from './i18n';

export type Formatters = ReturnType<typeof createFormatters>;

/** Formats `durationMs`, rounded up to minutes, as "2 d 3 h", "7 h 43 min" or "5 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  return [
    days > 0 && t('common.days', {count: days}),
    hours > 0 && t('common.hours', {count: hours}),
    minutes > 0 && days === 0 && t('common.minutes', {count: minutes}),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Times and dates as the phone's settings ask for them. */
export function createFormatters(preferences: LocalePreferences) {
  const {languageTag, uses24HourClock} = preferences;

  // Formatting in UTC keeps a cached formatter right after a change of time zone.
  const createDateFormatter = (options: Intl.DateTimeFormatOptions) => {
    const getFormat = once(
      () => new Intl.DateTimeFormat(languageTag, {...options, timeZone: 'UTC'}),
    );
    return (year: number, monthIndex: number, day: number) =>
      getFormat().format(Date.UTC(year, monthIndex, day, 12));
  };
  const formatWeekdayAndDate = createDateFormatter({
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  const formatDateWithYear = createDateFormatter({
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });

  /** `period` is AM or PM, or null on a 24-hour clock. */
  function getTimeParts(hour: number, minute: number) {
    const minutes = String(minute).padStart(2, '0');
    if (uses24HourClock) {
      return {
        digits: `${String(hour).padStart(2, '0')}:${minutes}`,
        period: null,
      };
    }
    return {
      digits: `${hour % 12 || 12}:${minutes}`,
      period: hour < 12 ? t('common.am') : t('common.pm'),
    };
  }

  function formatTimeOfDay(hour: number, minute: number): string {
    const {digits, period} = getTimeParts(hour, minute);
    return period ? `${digits} ${period}` : digits;
  }

  return {
    preferences,
    getTimeParts,
    formatTimeOfDay,
    formatTime(timestamp: number): string {
      const date = new Date(timestamp);
      return formatTimeOfDay(date.getHours(), date.getMinutes());
    },
    /** For example "Thursday 14 January". */
    formatDay(timestamp: number): string {
      const date = new Date(timestamp);
      return formatWeekdayAndDate(
        date.getFullYear(),
        date.getMonth(),
        date.getDate(),
      );
    },
    /** Formats a YYYY-MM-DD date, for example as "21 June 1991". */
    formatCalendarDate(isoDate: string): string {
      const [year, month, day] = isoDate.split('-').map(Number);
      return formatDateWithYear(year, month - 1, day);
    },
  };
}
