import {AppState, type AppStateStatus} from 'react-native';
import type {AppLifecycle} from '../appLifecycle';

/**
 * iOS is `inactive` under a permission prompt, an alert or Control Centre,
 * where the app is still visible and its timers run.
 */
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => isForegroundState(AppState.currentState),
    onForegroundChange(handler) {
      AppState.addEventListener('change', state =>
        handler(isForegroundState(state)),
      );
    },
  };
}
