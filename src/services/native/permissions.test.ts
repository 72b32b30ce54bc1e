import {
  check,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';
import {setPlatform} from '../../../test/native/setPlatform';
import {createPermissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)('reads the check result %s as %s', async (result, expected) => {
  jest.mocked(check).mockResolvedValueOnce(result);

  expect(await createPermissions().getStatus('microphone')).toBe(expected);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
] as const)('reads the request result %s as %s', async (result, expected) => {
  jest.mocked(request).mockResolvedValueOnce(result);

  expect(await createPermissions().requestPermission('microphone')).toBe(
    expected,
  );
});

it.each([
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 'location', 'android.permission.ACCESS_COARSE_LOCATION'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'location', 'ios.permission.LOCATION_WHEN_IN_USE'],
] as const)('on %s, requests %s as %s', async (os, name, expected) => {
  setPlatform(os);

  await createPermissions().requestPermission(name);

  expect(request).toHaveBeenLastCalledWith(expected);
});

it('requests notifications with sound', async () => {
  await createPermissions().requestPermission('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

it.each([
  ['microphone', 'application'],
  ['notifications', 'notifications'],
  ['exactAlarms', 'alarms'],
  ['fullScreenAlerts', 'fullscreen'],
] as const)('opens the settings for %s on the page %s', async (name, page) => {
  await createPermissions().openSettings(name);

  expect(openSettings).toHaveBeenLastCalledWith(page);
});
