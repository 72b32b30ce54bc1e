import {FakeWeatherProvider} from '../dev/standIns/fakeWeatherProvider';
import {FakeAudioOutput} from './fakes/fakeAudioOutput';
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
} from './fakes/fakeDevices';
import {FakeImageFiles} from './fakes/fakeImageFiles';
import {FakeMicrophone} from './fakes/fakeMicrophone';
import {FakeNotifier} from './fakes/fakeNotifier';
import {fakePickers} from './fakes/fakePickers';
import {FakeStorage} from './fakes/fakeStorage';

/** The services that die with the app's process. */
export function createProcessServices({isInForeground = true} = {}) {
  return {
    alarmDevice: new FakeAlarmDevice(),
    appLifecycle: new FakeAppLifecycle(isInForeground),
    audioOutput: new FakeAudioOutput(),
    audioSession: new FakeAudioSession(),
    display: new FakeDisplay(),
    haptics: new FakeHaptics(),
    mediaControls: new FakeMediaControls(),
    microphone: new FakeMicrophone(),
  };
}

/** A phone with a fresh install. `platform` decides whether notification sounds can loop. */
export function createTestServices({
  platform = 'android',
  permissions: statuses = {},
  locale = {},
} = {}) {
  const permissions = new FakePermissions();
  Object.assign(permissions.statuses, statuses);
  const preferences = {
    languageTag: 'en-GB',
    uses24HourClock: true,
    temperatureUnit: 'celsius',
    ...locale,
  };
  return {
    ...createProcessServices(),
    imageFiles: new FakeImageFiles(),
    locale: {getPreferences: () => preferences},
    location: new FakeLocation(),
    network: new FakeNetwork(),
    notifier: new FakeNotifier(permissions, platform),
    permissions,
    pickers: fakePickers,
    storage: new FakeStorage(),
    weatherProvider: new FakeWeatherProvider(),
  };
}
