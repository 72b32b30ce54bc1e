import {z} from 'zod';
import {COORDINATE_DECIMALS} from '../domain/coordinates';
import {SECOND_MS} from '../domain/time';
import {temperatureSchema} from '../domain/weather';
import type {WeatherProvider} from './weatherProvider';

const OPEN_METEO_BASE_URL = 'https://api.open-meteo.com';
const WEATHER_TIMEOUT_MS = 8 * SECOND_MS;

/** The API sends null for a value that it lacks, which fails this schema. */
const replySchema = z.object({
  current: z.object({
    temperature_2m: temperatureSchema,
    weather_code: z.int(),
    is_day: z.literal([0, 1]),
  }),
});

/** The timeout also covers a body that stalls after the headers. */
async function fetchJson(url: string): Promise<unknown> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), WEATHER_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      signal: controller.signal,
      credentials: 'omit',
    });
    if (!response.ok) {
      throw new Error(`Open-Meteo replied with status ${response.status}`);
    }
    return await response.json();
  } catch (error) {
    throw controller.signal.aborted
      ? new Error(`Open-Meteo timed out after ${WEATHER_TIMEOUT_MS} ms`)
      : error;
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Current conditions from Open-Meteo. The request holds only the rounded coordinates. */
export function createOpenMeteoProvider(
  baseUrl = OPEN_METEO_BASE_URL,
): WeatherProvider {
  return {
    async fetchConditions({lat, lon}) {
      const query = [
        `latitude=${lat.toFixed(COORDINATE_DECIMALS)}`,
        `longitude=${lon.toFixed(COORDINATE_DECIMALS)}`,
        'current=temperature_2m,weather_code,is_day',
      ].join('&');
      const {current} = replySchema.parse(
        await fetchJson(`${baseUrl}/v1/forecast?${query}`),
      );
      return {
        tempC: current.temperature_2m,
        conditionCode: current.weather_code,
        isDay: current.is_day === 1,
      };
    },
  };
}
