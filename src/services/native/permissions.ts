import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionStatus,
  Permissions,
  SensorPermission,
} from '../permissions';

const SETTINGS_PAGES = {
  microphone: 'application',
  location: 'application',
  notifications: 'notifications',
  exactAlarms: 'alarms',
  fullScreenAlerts: 'fullscreen',
} as const;

const CHECK_STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  // The library's `denied` means that the permission can still be requested.
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

function getLibraryPermission(name: SensorPermission) {
  const {ANDROID, IOS} = PERMISSIONS;
  const permissions =
    Platform.OS === 'ios'
      ? {microphone: IOS.MICROPHONE, location: IOS.LOCATION_WHEN_IN_USE}
      : {
          microphone: ANDROID.RECORD_AUDIO,
          location: ANDROID.ACCESS_COARSE_LOCATION,
        };
  return permissions[name];
}

export function createPermissions(): Permissions {
  return {
    getStatus: async name =>
      CHECK_STATUSES[await check(getLibraryPermission(name))],
    async requestPermission(name) {
      const status =
        name === 'notifications'
          ? (await requestNotifications(['alert', 'sound'])).status
          : await request(getLibraryPermission(name));
      return CHECK_STATUSES[status] === 'granted' ? 'granted' : 'denied';
    },
    openSettings: name => openSettings(SETTINGS_PAGES[name]),
  };
}
