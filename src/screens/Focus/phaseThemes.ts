import type {FocusPhase} from '../../domain/focusCycle';
import {NIGHT_THEME, type Theme} from '../../theme/themes';

function createPhaseTheme(colors: {
  top: string;
  middle: string;
  bottom: string;
  secondaryText: string;
}): Theme {
  const {top, middle, bottom, secondaryText} = colors;
  return {
    ...NIGHT_THEME,
    backgroundGradient: [top, middle, bottom],
    sheetGradient: [top, middle],
    secondaryText,
    cardBorder: 'rgba(255, 255, 255, 0.14)',
    onPrimary: middle,
    floating: top,
  };
}

/** White on the phase's colour, whichever theme the app has. */
export const PHASE_THEMES: Record<FocusPhase, Theme> = {
  focus: createPhaseTheme({
    top: '#45182E',
    middle: '#7A2936',
    bottom: '#9E3F3C',
    secondaryText: '#FFE6E2',
  }),
  shortBreak: createPhaseTheme({
    top: '#0F3A33',
    middle: '#195643',
    bottom: '#2A7355',
    secondaryText: '#E4F8EE',
  }),
  longBreak: createPhaseTheme({
    top: '#14264F',
    middle: '#1D4079',
    bottom: '#2B5FA3',
    secondaryText: '#E2EEFF',
  }),
};
