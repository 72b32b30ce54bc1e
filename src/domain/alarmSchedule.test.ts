import fc from 'fast-check';
import {getNextAlarmTime} from './alarmSchedule';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const getNextIsoTime = (hour, minute, days, now) =>
  getNextAlarmTime({hour, minute, days}, new Date(now)).toISOString();

it('is later today when the time has not passed', () => {
  expect(getNextIsoTime(6, 30, [], '2027-01-14T06:29:59Z')).toBe(
    '2027-01-14T06:30:00.000Z',
  );
});

it('is tomorrow when now is exactly the alarm time', () => {
  expect(getNextIsoTime(6, 30, [], '2027-01-14T06:30:00Z')).toBe(
    '2027-01-15T06:30:00.000Z',
  );
});

it('counts day 0 as Sunday', () => {
  expect(getNextIsoTime(6, 30, [0], '2027-01-14T12:00:00Z')).toBe(
    '2027-01-17T06:30:00.000Z',
  );
});

it('is a week later when its only day has just passed', () => {
  expect(getNextIsoTime(6, 30, [4], '2027-01-14T06:31:00Z')).toBe(
    '2027-01-21T06:30:00.000Z',
  );
});

describe('across a daylight-saving change', () => {
  it.each([
    ['America/New_York', '2027-03-13T22:00-05:00', '2027-03-14T07:00-04:00'],
    ['America/New_York', '2027-11-06T22:00-04:00', '2027-11-07T07:00-05:00'],
    ['Europe/Berlin', '2027-03-27T22:00+01:00', '2027-03-28T07:00+02:00'],
    ['Australia/Sydney', '2027-04-03T22:00+11:00', '2027-04-04T07:00+10:00'],
    ['Pacific/Auckland', '2027-09-25T22:00+12:00', '2027-09-26T07:00+13:00'],
  ])('keeps 07:00 local in %s from %s', (timeZone, now, expected) => {
    globalThis.setTimeZone(timeZone);

    expect(getNextIsoTime(7, 0, EVERY_DAY, now)).toBe(
      new Date(expected).toISOString(),
    );
  });

  it.each([
    [
      'America/New_York',
      2,
      30,
      '2027-03-13T22:00-05:00',
      '2027-03-14T03:00-04:00',
    ],
    [
      'Europe/London',
      1,
      15,
      '2027-03-27T22:00+00:00',
      '2027-03-28T02:00+01:00',
    ],
    [
      'Australia/Lord_Howe',
      2,
      10,
      '2027-10-02T22:00+10:30',
      '2027-10-03T02:30+11:00',
    ],
    [
      'America/Santiago',
      0,
      30,
      '2027-09-04T22:00-04:00',
      '2027-09-05T01:00-03:00',
    ],
  ])(
    'rings a skipped time at the change in %s',
    (timeZone, hour, minute, now, expected) => {
      globalThis.setTimeZone(timeZone);

      expect(getNextIsoTime(hour, minute, EVERY_DAY, now)).toBe(
        new Date(expected).toISOString(),
      );
    },
  );

  it.each([
    [
      'America/New_York',
      1,
      30,
      '2027-11-07T01:30-04:00',
      '2027-11-08T01:30-05:00',
    ],
    [
      'Australia/Sydney',
      2,
      30,
      '2027-04-04T02:30+11:00',
      '2027-04-05T02:30+10:00',
    ],
  ])(
    'rings a repeated time once in %s',
    (timeZone, hour, minute, firstRing, expected) => {
      globalThis.setTimeZone(timeZone);

      expect(getNextIsoTime(hour, minute, EVERY_DAY, firstRing)).toBe(
        new Date(expected).toISOString(),
      );
    },
  );
});

it('is always in the next eight days, on a chosen day', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        'Europe/London',
        'America/Santiago',
        'Australia/Lord_Howe',
        'Asia/Kolkata',
      ),
      fc.record({
        hour: fc.nat(23),
        minute: fc.nat(59),
        days: fc.subarray(EVERY_DAY, {minLength: 1}),
      }),
      fc.date({
        min: new Date('2027-01-01'),
        max: new Date('2029-01-01'),
        noInvalidDate: true,
      }),
      (timeZone, alarm, now) => {
        globalThis.setTimeZone(timeZone);
        const time = getNextAlarmTime(alarm, now);
        expect(time - now).toBeGreaterThan(0);
        expect(time - now).toBeLessThan(8 * 24 * 3_600_000);
        expect(alarm.days).toContain(time.getDay());
      },
    ),
    {seed: 1, numRuns: 300},
  );
});
