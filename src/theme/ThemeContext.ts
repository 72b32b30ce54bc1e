import {memoize} from 'lodash-es';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {NIGHT_THEME, type Theme} from './themes';

/** A subtree with its own colours, such as text over a scene, provides another theme. */
export const ThemeContext = createContext<Theme>(NIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  getStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const getStyleSheet = memoize((theme: Theme) =>
    StyleSheet.create(getStyles(theme)),
  );
  // A theme derived from user input, like the Clock's, must not be cached forever.
  getStyleSheet.cache = new WeakMap();
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}

/** Adds `opacity`, from 0 to 1, to a #RRGGBB colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
