import type {LocalePreferences} from '../../src/services/locale';
import type {Services} from '../../src/services/services';
import {
  FakeAlarmDevice,
  FakeAppLifecycle,
  FakeAudioSession,
  FakeDisplay,
  FakeHaptics,
  FakeLocation,
  FakeMediaControls,
  FakeNetwork,
  FakePermissions,
} from '../../test/fakes/fakeDevices';
import {FakeNotifier} from '../../test/fakes/fakeNotifier';
import {createBrowserAudioOutput} from './browserAudioOutput';
import {createBrowserImageFiles} from './browserImageFiles';
import {BrowserMicrophone} from './browserMicrophone';
import {browserPickers} from './browserPickers';
import {BrowserStorage} from './browserStorage';
import {FakeWeatherProvider} from './fakeWeatherProvider';
import {playNotificationSounds} from './notificationSounds';

export type PreviewServices = ReturnType<typeof createPreviewServices>;

function getBrowserPreferences(): LocalePreferences {
  const {locale, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: locale,
    uses24HourClock: !hour12,
    temperatureUnit: locale.endsWith('-US') ? 'fahrenheit' : 'celsius',
  };
}

/** A phone keeps its permissions across launches, and apart from the app's own storage. */
function createSessionPermissions() {
  const permissions = new FakePermissions();
  Object.assign(
    permissions.statuses,
    JSON.parse(sessionStorage.getItem('permissions') ?? '{}'),
  );
  addEventListener('pagehide', () =>
    sessionStorage.setItem('permissions', JSON.stringify(permissions.statuses)),
  );
  return permissions;
}

export function createPreviewServices() {
  const preferences = getBrowserPreferences();
  const permissions = createSessionPermissions();
  const notifier = new FakeNotifier(permissions, 'android');
  playNotificationSounds(notifier);

  const appLifecycle = new FakeAppLifecycle(!document.hidden);
  document.addEventListener('visibilitychange', () =>
    appLifecycle.emitForegroundChange(!document.hidden),
  );

  return {
    alarmDevice: new FakeAlarmDevice(),
    appLifecycle,
    audioOutput: createBrowserAudioOutput(),
    audioSession: new FakeAudioSession(),
    display: new FakeDisplay(),
    haptics: new FakeHaptics(),
    imageFiles: createBrowserImageFiles(),
    locale: {getPreferences: () => preferences},
    location: new FakeLocation(),
    mediaControls: new FakeMediaControls(),
    microphone: new BrowserMicrophone(),
    network: new FakeNetwork(),
    notifier,
    permissions,
    pickers: browserPickers,
    storage: new BrowserStorage(),
    weatherProvider: new FakeWeatherProvider(),
  } satisfies Services;
}
