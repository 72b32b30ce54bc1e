import {createAppStore} from '../src/redux/store';
import {createProcessServices, createTestServices} from './createTestServices';
import {
  advanceTime,
  discardTimers,
  installTestClock,
  runAndSettle,
  setJsTimersFrozen,
} from './testClock';

/** Starts the app's process on the phone that `services` stands for. */
export async function launchStore(services) {
  setJsTimersFrozen(!services.appLifecycle.isInForeground());
  const store = createAppStore(services);
  services.appLifecycle.onForegroundChange(isInForeground =>
    setJsTimersFrozen(!isInForeground),
  );
  await runAndSettle();
  /** Dispatches each action in turn, and lets its side effects settle. */
  const dispatch = async (...actions) => {
    for (const action of actions) {
      await runAndSettle(() => store.dispatch(action));
    }
  };
  return {store, services, dispatch};
}

/**
 * The real store on a fresh phone, with faked time. `options` takes `startTime`,
 * `storedEntries` and those of `createTestServices`.
 */
export function createTestStore({
  startTime,
  storedEntries = {},
  ...serviceOptions
} = {}) {
  installTestClock(startTime);
  const services = createTestServices(serviceOptions);
  Object.entries(storedEntries).forEach(([key, text]) =>
    services.storage.entries.set(key, text),
  );
  return launchStore(services);
}

export function turnScreenOff({appLifecycle}) {
  return runAndSettle(() => appLifecycle.emitForegroundChange(false));
}

export function turnScreenOn({appLifecycle}) {
  return runAndSettle(() => appLifecycle.emitForegroundChange(true));
}

/** Backgrounds the app and kills its process. Storage, files and notifications remain. */
export async function killApp(services) {
  await turnScreenOff(services);
  discardTimers();
  services.notifier.detachApp();
}

/** Kills the app and launches it again after `closedForMs`, in the foreground or headless. */
export async function restartStore(
  services,
  {closedForMs = 0, isInForeground = true} = {},
) {
  await killApp(services);
  await advanceTime(closedForMs);
  return launchStore({...services, ...createProcessServices({isInForeground})});
}
