import {colord} from 'colord';
import {range} from 'lodash-es';
import {CLOCK_COLORS, convertHueToColor} from '../../domain/clock';
import {createClockTheme} from './clockTheme';

const THEMES = [
  ...Object.values(CLOCK_COLORS),
  ...range(0, 360, 5).map(convertHueToColor),
  '#000000',
  '#FFFFFF',
].map(createClockTheme);

it('keeps text at a contrast of 4.5:1 for any colour', () => {
  const contrasts = THEMES.flatMap(theme => [
    colord(theme.secondaryText).contrast(theme.floating),
    colord(theme.onPrimary).contrast(theme.primary),
  ]);

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

it('has no bright colour for any colour', () => {
  const luminances = JSON.stringify(THEMES)
    .match(/#[0-9a-f]{6}/gi)
    .map(color => colord(color).luminance());

  expect(Math.max(...luminances)).toBeLessThan(0.3);
});
