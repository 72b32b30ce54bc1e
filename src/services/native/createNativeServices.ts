import AsyncStorage from '@react-native-async-storage/async-storage';
import {createOpenMeteoProvider} from '../openMeteoProvider';
import type {Services} from '../services';
import {createAlarmDevice} from './alarmDevice';
import {createAppLifecycle} from './appLifecycle';
import {createAudioOutput} from './audio/audioOutput';
import {createAudioSession} from './audio/audioSession';
import {createMediaControls} from './audio/mediaControls';
import {createMicrophone} from './audio/microphone';
import {createDisplay} from './display';
import {createHaptics} from './haptics';
import {createImageFiles} from './imageFiles';
import {createLocale} from './locale';
import {createLocation} from './location';
import {createNetwork} from './network';
import {createNotifier} from './notifications/notifier';
import {createPermissions} from './permissions';
import {createPickers} from './pickers/pickers';

/** Call once, while the bundle loads: it registers the headless tasks. */
export function createNativeServices(): Services {
  const appLifecycle = createAppLifecycle();
  const audioOutput = createAudioOutput();

  return {
    alarmDevice: createAlarmDevice(appLifecycle),
    appLifecycle,
    audioOutput,
    audioSession: createAudioSession(),
    display: createDisplay(),
    haptics: createHaptics(),
    imageFiles: createImageFiles(),
    locale: createLocale(),
    location: createLocation(),
    mediaControls: createMediaControls(),
    microphone: createMicrophone(audioOutput),
    network: createNetwork(),
    notifier: createNotifier(),
    permissions: createPermissions(),
    pickers: createPickers(),
    // Unlike `createAsyncStorage`, the default store is excluded from iOS backups.
    storage: AsyncStorage,
    weatherProvider: createOpenMeteoProvider(),
  };
}
