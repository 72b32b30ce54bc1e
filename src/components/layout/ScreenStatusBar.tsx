import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {useTheme} from '../../theme/ThemeContext';

/** Matches the status bar to the surrounding theme while its screen is on top. */
export function ScreenStatusBar() {
  const theme = useTheme();
  return useIsFocused() ? (
    <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
  ) : null;
}
