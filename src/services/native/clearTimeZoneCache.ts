import {DAY_MS} from '../../domain/time';

/** Hermes caches UTC offsets in 32 intervals, and merges those within 19 days. */
const LOOKUP_COUNT = 64;
const LOOKUP_INTERVAL_MS = 30 * DAY_MS;

/**
 * Makes `Date` use the phone's current time zone. Hermes reads the zone only
 * on a cache miss, and React Native never resets the cache, so without this a
 * running app would schedule alarms for the previous zone.
 */
export function clearTimeZoneCache() {
  for (let index = 1; index <= LOOKUP_COUNT; index++) {
    new Date(Date.now() + index * LOOKUP_INTERVAL_MS).getTimezoneOffset();
  }
}
