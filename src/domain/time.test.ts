import {formatCountdown} from './time';

it.each([
  [0, '0:00'],
  [-500, '0:00'],
  [1, '0:01'],
  [299_001, '5:00'],
  [3_600_000, '1:00:00'],
  [28_800_000, '8:00:00'],
])('formats %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
