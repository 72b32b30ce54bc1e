import {z} from 'zod';
import {coordinatesSchema} from './coordinates';
import {HOUR_MS, MINUTE_MS} from './time';

const WEATHER_ATTEMPT_INTERVAL_MS = 30 * MINUTE_MS;
export const WEATHER_CACHE_LIFETIME_MS = 3 * HOUR_MS;

/** Celsius, with a margin around the coldest and hottest air on record. */
export const temperatureSchema = z.number().min(-100).max(70);

const WEATHER_ICON_CODES = [
  'clearDay',
  'clearNight',
  'partlyCloudyDay',
  'partlyCloudyNight',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'snow',
  'thunderstorm',
  'unknown',
] as const;

export type WeatherIconCode = (typeof WEATHER_ICON_CODES)[number];

export const weatherCacheSchema = coordinatesSchema.extend({
  tempC: temperatureSchema,
  conditionCode: z.int(),
  iconCode: z.enum(WEATHER_ICON_CODES),
  fetchedAt: z.number(),
});

export type WeatherCache = z.infer<typeof weatherCacheSchema>;

/** The WMO codes that Open-Meteo documents. */
const CONDITION_CODES: Array<{
  codes: number[];
  day: WeatherIconCode;
  night?: WeatherIconCode;
}> = [
  {codes: [0], day: 'clearDay', night: 'clearNight'},
  {codes: [1, 2], day: 'partlyCloudyDay', night: 'partlyCloudyNight'},
  {codes: [3], day: 'overcast'},
  {codes: [45, 48], day: 'fog'},
  {codes: [51, 53, 55, 56, 57], day: 'drizzle'},
  {codes: [61, 63, 65, 66, 67, 80, 81, 82], day: 'rain'},
  {codes: [71, 73, 75, 77, 85, 86], day: 'snow'},
  {codes: [95, 96, 97, 99], day: 'thunderstorm'},
];

export function getWeatherIconCode(
  conditionCode: number,
  isDay: boolean,
): WeatherIconCode {
  const condition = CONDITION_CODES.find(({codes}) =>
    codes.includes(conditionCode),
  );
  if (!condition) {
    return 'unknown';
  }
  return isDay ? condition.day : (condition.night ?? condition.day);
}

// Both ages are absolute: a phone clock that was set far back must neither
// block requests nor keep an old reading until it catches up.

export function isWeatherAttemptDue(
  lastAttemptAt: number | null,
  now: number,
): boolean {
  return (
    lastAttemptAt === null ||
    Math.abs(now - lastAttemptAt) >= WEATHER_ATTEMPT_INTERVAL_MS
  );
}

export function isWeatherFresh({fetchedAt}: WeatherCache, now: number) {
  return Math.abs(now - fetchedAt) < WEATHER_CACHE_LIFETIME_MS;
}

/** Whole degrees in `unit`, never negative zero. */
export function convertTemperature(
  tempC: number,
  unit: 'celsius' | 'fahrenheit',
): number {
  return Math.round(unit === 'celsius' ? tempC : tempC * 1.8 + 32) || 0;
}
