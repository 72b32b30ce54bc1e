import type {AlarmDevice} from '../../src/services/alarmDevice';
import type {AppLifecycle} from '../../src/services/appLifecycle';
import type {
  AudioSession,
  AudioSessionOptions,
  Interruption,
} from '../../src/services/audioSession';
import type {Display} from '../../src/services/display';
import type {Haptics} from '../../src/services/haptics';
import type {Location} from '../../src/services/location';
import type {
  MediaCommand,
  MediaControls,
  NowPlaying,
} from '../../src/services/mediaControls';
import type {Network} from '../../src/services/network';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/permissions';

// In-memory devices for the tests and the preview. Each `emit` method stands for the phone.

export class FakeAudioSession implements AudioSession {
  /** Null while inactive. */
  options: AudioSessionOptions | null = null;
  emitHeadphonesDisconnect = () => {};
  private interruptionHandler = (_interruption: Interruption) => {};

  async activate(options: AudioSessionOptions) {
    this.options = options;
  }

  async deactivate() {
    this.options = null;
  }

  onInterruption(handler: (interruption: Interruption) => void) {
    this.interruptionHandler = handler;
  }

  onHeadphonesDisconnect(handler: () => void) {
    this.emitHeadphonesDisconnect = handler;
  }

  emitInterruption(type: Interruption['type'], shouldResume = true) {
    this.interruptionHandler(type === 'began' ? {type} : {type, shouldResume});
  }
}

export class FakeMediaControls implements MediaControls {
  nowPlaying: NowPlaying | null = null;
  emitCommand = (_command: MediaCommand) => {};

  async show(nowPlaying: NowPlaying) {
    this.nowPlaying = nowPlaying;
  }

  async hide() {
    this.nowPlaying = null;
  }

  onCommand(handler: (command: MediaCommand) => void) {
    this.emitCommand = handler;
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private readonly handlers: Array<(isInForeground: boolean) => void> = [];

  constructor(private isForeground = true) {}

  isInForeground() {
    return this.isForeground;
  }

  onForegroundChange(handler: (isInForeground: boolean) => void) {
    this.handlers.push(handler);
  }

  emitForegroundChange(isInForeground: boolean) {
    this.isForeground = isInForeground;
    this.handlers.forEach(handler => handler(isInForeground));
  }
}

export class FakePermissions implements Permissions {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    microphone: 'undetermined',
    location: 'undetermined',
    notifications: 'undetermined',
    exactAlarms: 'granted',
    fullScreenAlerts: 'granted',
  };
  /** What the user chooses in the next system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  readonly requestedNames: PermissionName[] = [];
  readonly openedSettings: PermissionName[] = [];

  async getStatus(name: PermissionName) {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName) {
    this.requestedNames.push(name);
    if (this.statuses[name] === 'undetermined') {
      this.statuses[name] = this.promptAnswer;
    }
    return this.statuses[name];
  }

  async openSettings(name: PermissionName) {
    this.openedSettings.push(name);
  }
}

export class FakeAlarmDevice implements AlarmDevice {
  isRinging = false;
  emitTimeChange = async () => {};

  async beginRinging() {
    this.isRinging = true;
  }

  async endRinging() {
    this.isRinging = false;
  }

  onTimeChange(handler: () => Promise<void>) {
    this.emitTimeChange = handler;
  }
}

export class FakeDisplay implements Display {
  isAwake = false;
  isNavigationBarHidden = false;

  setKeepAwake(isAwake: boolean) {
    this.isAwake = isAwake;
  }

  setNavigationBarHidden(isHidden: boolean) {
    this.isNavigationBarHidden = isHidden;
  }
}

export class FakeHaptics implements Haptics {
  readonly pulseTimes: number[] = [];

  playPulse() {
    this.pulseTimes.push(Date.now());
  }
}

export class FakeNetwork implements Network {
  isConnected = true;

  async isOnline() {
    return this.isConnected;
  }
}

export class FakeLocation implements Location {
  /** Null stands for no fix. */
  coordinates: {lat: number; lon: number} | null = {
    lat: 51.50735,
    lon: -0.12776,
  };

  async getCoordinates() {
    if (!this.coordinates) {
      throw new Error('No location fix');
    }
    return this.coordinates;
  }
}
