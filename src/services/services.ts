import type {AlarmDevice} from './alarmDevice';
import type {AppLifecycle} from './appLifecycle';
import type {AudioOutput} from './audioOutput';
import type {AudioSession} from './audioSession';
import type {Display} from './display';
import type {Haptics} from './haptics';
import type {ImageFiles} from './imageFiles';
import type {KeyValueStorage} from './keyValueStorage';
import type {Locale} from './locale';
import type {Location} from './location';
import type {MediaControls} from './mediaControls';
import type {Microphone} from './microphone';
import type {Network} from './network';
import type {Notifier} from './notifier';
import type {Permissions} from './permissions';
import type {Pickers} from './pickers';
import type {WeatherProvider} from './weatherProvider';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  alarmDevice: AlarmDevice;
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  audioSession: AudioSession;
  display: Display;
  haptics: Haptics;
  imageFiles: ImageFiles;
  locale: Locale;
  location: Location;
  mediaControls: MediaControls;
  microphone: Microphone;
  network: Network;
  notifier: Notifier;
  permissions: Permissions;
  pickers: Pickers;
  storage: KeyValueStorage;
  weatherProvider: WeatherProvider;
}
