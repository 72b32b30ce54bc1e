import {DAY_MS} from './time';

export const SYNODIC_MONTH_DAYS = 29.530588853;
const ILLUMINATION_PERIOD_DAYS = 29.53;
const NEW_MOON_JULIAN_DAY = 2451550.1;
const UNIX_EPOCH_JULIAN_DAY = 2440587.5;

export const MOON_PHASE_NAMES = [
  'New Moon',
  'Waxing Crescent',
  'First Quarter',
  'Waxing Gibbous',
  'Full Moon',
  'Waning Gibbous',
  'Last Quarter',
  'Waning Crescent',
] as const;

export type MoonPhaseName = (typeof MOON_PHASE_NAMES)[number];

export interface MoonPhase {
  ageDays: number;
  /** The lit fraction of the disc, from 0 to 1. */
  illumination: number;
  phaseName: MoonPhaseName;
}

export function getMoonPhase(instant: Date): MoonPhase {
  const julianDay = instant.getTime() / DAY_MS + UNIX_EPOCH_JULIAN_DAY;
  const cycleCount = (julianDay - NEW_MOON_JULIAN_DAY) / SYNODIC_MONTH_DAYS;
  const cycleFraction = cycleCount - Math.floor(cycleCount);
  const ageDays = cycleFraction * SYNODIC_MONTH_DAYS;
  // Rounding centres each interval on its phase: New Moon spans both sides of age 0.
  const phaseIndex =
    Math.round(cycleFraction * MOON_PHASE_NAMES.length) %
    MOON_PHASE_NAMES.length;
  return {
    ageDays,
    illumination:
      (1 - Math.cos((2 * Math.PI * ageDays) / ILLUMINATION_PERIOD_DAYS)) / 2,
    phaseName: MOON_PHASE_NAMES[phaseIndex],
  };
}
