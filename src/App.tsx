import {I18nextProvider} from 'react-i18next';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {OpenSheetCountProvider} from './components/sheets/OpenSheetCount';
import {ServicesContext} from './hooks/useServices';
import {useAppSelector} from './hooks/useStore';
import {i18n} from './i18n/i18n';
import {AppNavigator} from './navigation/AppNavigator';
import type {AppStore} from './redux/store';
import {ErrorBoundary} from './screens/ErrorRecovery/ErrorBoundary';
import type {Services} from './services/services';
import {ThemeContext} from './theme/ThemeContext';
import {DAY_THEME, NIGHT_THEME} from './theme/themes';

/** Shows nothing over the dark launch colour until the stored data has loaded. */
function ThemedApp() {
  const isReady = useAppSelector(state => state.app.isReady);
  const themeSetting = useAppSelector(state => state.settings.theme);
  const isPhoneLight = useColorScheme() === 'light';
  const isDay =
    themeSetting === 'day' || (themeSetting === 'system' && isPhoneLight);
  if (!isReady) {
    return null;
  }
  return (
    <ThemeContext value={isDay ? DAY_THEME : NIGHT_THEME}>
      <ErrorBoundary>
        <OpenSheetCountProvider>
          <AppNavigator />
        </OpenSheetCountProvider>
      </ErrorBoundary>
    </ThemeContext>
  );
}

export function App({services, store}: {services: Services; store: AppStore}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <I18nextProvider i18n={i18n}>
              <ThemedApp />
            </I18nextProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: NIGHT_THEME.backgroundGradient[0]},
});
