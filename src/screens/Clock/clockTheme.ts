import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import {mapValues, range} from 'lodash-es';
import {applyOpacity} from '../../theme/ThemeContext';
import {NIGHT_THEME, type Theme} from '../../theme/themes';

extend([a11yPlugin]);

export const CLOCK_BACKGROUND = '#000000';
const PANEL_BACKGROUND = '#0B0B0B';

/** Relative luminances: dim in a dark room, yet above 4.5:1 on the panel and its cards. */
const TEXT_LUMINANCE = 0.27;
const SECONDARY_TEXT_LUMINANCE = 0.23;
const SATURATION_FACTOR = 0.62;

/** The lightest colour of the same hue whose luminance is at most `maxLuminance`. */
function dimColor(colorHex: string, maxLuminance: number): string {
  const {h, s} = colord(colorHex).toHsl();
  const createColor = (l: number) => colord({h, s: s * SATURATION_FACTOR, l});
  const lightness = range(90, 0).find(
    l => createColor(l).luminance() <= maxLuminance,
  );
  return createColor(lightness ?? 0).toHex();
}

/** The theme of the controls and sheets. It ignores the brightness, so they stay usable at 10%. */
export function createClockTheme(colorHex: string): Theme {
  const text = dimColor(colorHex, TEXT_LUMINANCE);
  return {
    isDark: true,
    backgroundGradient: [CLOCK_BACKGROUND, CLOCK_BACKGROUND],
    sheetGradient: [PANEL_BACKGROUND, CLOCK_BACKGROUND],
    text,
    secondaryText: dimColor(colorHex, SECONDARY_TEXT_LUMINANCE),
    card: applyOpacity(text, 0.08),
    cardBorder: applyOpacity(text, 0.16),
    outline: applyOpacity(text, 0.45),
    primary: text,
    onPrimary: CLOCK_BACKGROUND,
    floating: PANEL_BACKGROUND,
    slots: NIGHT_THEME.slots.map(() => text),
    warning: text,
    destructive: dimColor(NIGHT_THEME.destructive, TEXT_LUMINANCE),
    tints: mapValues(NIGHT_THEME.tints, () => text),
  };
}
