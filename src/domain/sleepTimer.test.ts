import {parseTimerMinutes} from './sleepTimer';

it.each([
  ['1', 1],
  ['480', 480],
  [' 020 ', 20],
  ['２５', 25],
])('reads %j as %d minutes', (text, expected) => {
  expect(parseTimerMinutes(text)).toBe(expected);
});

it.each(['', '0', '481', 'abc', '1.5', '-5', '1e2', '5 5'])(
  'refuses %j',
  text => {
    expect(parseTimerMinutes(text)).toBeNull();
  },
);
