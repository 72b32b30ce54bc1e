import {countCharacters, normalizeText} from './text';

it.each([
  ['  Rain \t night\n', 'Rain night'],
  ['Cafe\u0301', 'Café'],
  ['\u00A0\u200B ', ''],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it.each(['🌧️', '👨‍👩‍👧', '🇵🇹', '👍🏽', 'e\u0301'])(
  'counts %s as one character',
  text => {
    expect(countCharacters(text)).toBe(1);
  },
);
