import {t} from '../../i18n/i18n';
import {setInForeground} from '../slices/appSlice';
import {showToast} from '../slices/toastSlice';
import {STORED_SLICE_NAMES} from '../storage/storedSlices';
import {refreshPermissions} from '../thunks/permissionThunks';
import type {ListenerContext} from './listenerContext';

/** Mirrors the foreground state, rechecks permissions on return, and saves in the background. */
export function startLifecycleListener({
  services,
  persistence,
  dispatch,
  watchState,
}: ListenerContext) {
  watchState(
    state => state.app.isInForeground,
    isInForeground =>
      isInForeground ? dispatch(refreshPermissions()) : undefined,
  );

  // redux-persist writes from a JS timer, which Android stops in the background.
  watchState(
    state =>
      state.app.isInForeground
        ? null
        : STORED_SLICE_NAMES.map(name => state[name]),
    () => persistence.flush(),
  );

  watchState(
    state => state.app.storageProblem,
    problem => {
      if (problem === 'writeFailed') {
        dispatch(showToast(t('storage.writeFailed')));
      }
    },
  );

  dispatch(setInForeground(services.appLifecycle.isInForeground()));
  services.appLifecycle.onForegroundChange(isInForeground => {
    dispatch(setInForeground(isInForeground));
  });
}
