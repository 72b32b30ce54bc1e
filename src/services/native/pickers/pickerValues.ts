import type {TimeOfDay} from '../../pickers';

/**
 * The pickers run in UTC. Hermes applies today's offset to historic dates,
 * which can shift the day, and a local time can fall in a skipped hour.
 */
export const PICKER_TIME_ZONE = 'UTC';

export function convertTimeToDate({hour, minute}: TimeOfDay): Date {
  return new Date(Date.UTC(2001, 0, 15, hour, minute));
}

export function convertDateToTime(date: Date): TimeOfDay {
  return {hour: date.getUTCHours(), minute: date.getUTCMinutes()};
}

export function parseIsoDate(isoDate: string): Date {
  return new Date(`${isoDate}T12:00:00Z`);
}

export function formatIsoDate(date: Date): string {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
