import {getBirthMoonPhase, getLocalDate, isCaptionTooLong} from './postcard';

it.each([
  ['1900-01-01', 0, 0.238411, 0.000643, 'New Moon'],
  ['1900-02-28', 139.69, 28.319795, 0.016485, 'New Moon'],
  ['1913-11-04', -74.01, 5.713301, 0.32613, 'First Quarter'],
  ['1928-02-08', 77.21, 16.909607, 0.948841, 'Waning Gibbous'],
  ['1969-07-20', 151.21, 5.51197, 0.306213, 'Waxing Crescent'],
  ['1969-12-31', -122.42, 22.619109, 0.449911, 'Last Quarter'],
  ['1998-12-01', -58.38, 12.490411, 0.942577, 'Waxing Gibbous'],
  ['2000-01-06', 180, 28.930589, 0.004061, 'New Moon'],
  ['2000-01-06', -180, 0.4, 0.00181, 'New Moon'],
  ['2000-01-21', -157.86, 15.3385, 0.996282, 'Full Moon'],
  ['2000-02-29', -0.13, 24.369772, 0.272292, 'Waning Crescent'],
])(
  'matches the reference for %s at longitude %d',
  (birthDate, lon, ageDays, illumination, phaseName) => {
    expect(getBirthMoonPhase(birthDate, lon)).toEqual({
      ageDays: expect.closeTo(ageDays, 5),
      illumination: expect.closeTo(illumination, 5),
      phaseName,
    });
  },
);

it.each([
  ['Pacific/Kiritimati', '2027-01-15'],
  ['Europe/London', '2027-01-14'],
  ['Pacific/Pago_Pago', '2027-01-13'],
])('takes today in %s to be %s', (timeZone, expectedDate) => {
  globalThis.setTimeZone(timeZone);

  expect(getLocalDate(Date.parse('2027-01-14T10:30:00Z'))).toBe(expectedDate);
});

it('allows a caption of 40 characters, counting an emoji as one', () => {
  expect(isCaptionTooLong('👩‍👩‍👧'.repeat(40))).toBe(false);
  expect(isCaptionTooLong('a'.repeat(41))).toBe(true);
});
