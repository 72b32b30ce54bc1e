import {colord} from 'colord';
import {z} from 'zod';
import {MINUTE_MS} from './time';

export const MIN_BRIGHTNESS = 10;
export const MAX_BRIGHTNESS = 100;
export const MAX_HUE = 359;

export const CLOCK_COLORS = {
  ivory: '#EFE6D5',
  red: '#FF5A4D',
  amber: '#FF9F5A',
  yellow: '#FFD66B',
  green: '#7FDC9A',
  teal: '#6FD6DE',
  blue: '#80A8FF',
  violet: '#C49BFF',
} as const;

export const clockPrefsSchema = z.object({
  colorHex: z.string().regex(/^#[0-9A-F]{6}$/i),
  /** The opacity of the clock face, in percent. */
  brightness: z.int().min(MIN_BRIGHTNESS).max(MAX_BRIGHTNESS),
  showWeather: z.boolean(),
  /** The user has agreed to send coordinates. The location permission alone may be for a postcard. */
  hasWeatherConsent: z.boolean(),
});

export type ClockPrefs = z.infer<typeof clockPrefsSchema>;

/** The lightness keeps the darkest hue, blue, above a contrast of 4.5:1 on black. */
export function convertHueToColor(hue: number): string {
  return colord({h: hue, s: 100, l: 70}).toHex().toUpperCase();
}

export function getColorHue(colorHex: string): number {
  return colord(colorHex).hue();
}

/** The farthest that the clock face moves from its centre, in points. */
export const MAX_DRIFT = {x: 12, y: 20};

/** Coprime, so that the path does not repeat within a night. */
const DRIFT_PERIODS_MIN = {x: 43, y: 71};

/** Moves under 2 points a minute on each axis, to spread the wear on an OLED screen. */
export function getDriftOffset(timestamp: number): {x: number; y: number} {
  const minuteCount = Math.floor(timestamp / MINUTE_MS);
  const getAxisOffset = (axis: 'x' | 'y') =>
    MAX_DRIFT[axis] *
    Math.sin((2 * Math.PI * minuteCount) / DRIFT_PERIODS_MIN[axis]);
  return {x: getAxisOffset('x'), y: getAxisOffset('y')};
}
