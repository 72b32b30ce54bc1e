import {z} from 'zod';
import {SECOND_MS} from './time';

export const TIMER_PRESETS_MIN = [5, 15, 30, 45, 60, 90];
export const MIN_TIMER_MIN = 1;
export const MAX_TIMER_MIN = 480;

/** The fade occupies the last part of the timer and reaches silence as it expires. */
export const FADE_MS = 30 * SECOND_MS;

export const timerMinutesSchema = z.int().min(MIN_TIMER_MIN).max(MAX_TIMER_MIN);

/** Returns the whole number of minutes in `text`, or null if it is not one in range. */
export function parseTimerMinutes(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (!/^\d+$/.test(digits)) {
    return null;
  }
  return timerMinutesSchema.safeParse(Number(digits)).data ?? null;
}
