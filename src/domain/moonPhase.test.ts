import fc from 'fast-check';
import {getMoonPhase, MOON_PHASE_NAMES, SYNODIC_MONTH_DAYS} from './moonPhase';
import {DAY_MS} from './time';

/** Julian day 2451550.1. */
const NEW_MOON_TIME = Date.parse('2000-01-06T14:24:00Z');

const getPhaseAfterCycles = cycleCount =>
  getMoonPhase(
    new Date(NEW_MOON_TIME + cycleCount * SYNODIC_MONTH_DAYS * DAY_MS),
  );

it.each(MOON_PHASE_NAMES.map((name, index) => [name, index]))(
  'centres %s on %i eighths of the cycle',
  (phaseName, index) => {
    const names = [-0.499, 0, 0.499].map(
      offset => getPhaseAfterCycles((index + offset) / 8).phaseName,
    );

    expect(names).toEqual([phaseName, phaseName, phaseName]);
  },
);

it('is fully lit halfway through the cycle', () => {
  expect(getPhaseAfterCycles(0.5).illumination).toBeCloseTo(1, 6);
});

it('keeps the age within one cycle, also before 2000', () => {
  const instants = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(instants, instant => {
      const {ageDays} = getMoonPhase(instant);
      expect(ageDays).toBeGreaterThanOrEqual(0);
      expect(ageDays).toBeLessThan(SYNODIC_MONTH_DAYS);
    }),
    {seed: 1},
  );
});
