import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from 'react-native-notify-kit';
import {getPermissionStatus} from './notificationPermissions';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const library = jest.mocked(notifee);

beforeEach(() => library.isChannelBlocked.mockResolvedValue(false));

async function mockIosSettings(
  authorizationStatus: AuthorizationStatus,
  sound: IOSNotificationSetting,
) {
  const settings = await library.getNotificationSettings();
  library.getNotificationSettings.mockResolvedValueOnce({
    ...settings,
    authorizationStatus,
    ios: {...settings.ios, sound},
  });
}

it('reports exact alarms and full-screen alerts separately', async () => {
  library.getNotificationSettings.mockResolvedValueOnce({
    ...(await library.getNotificationSettings()),
    android: {
      alarm: AndroidNotificationSetting.DISABLED,
      fullScreenIntent: AndroidNotificationSetting.NOT_SUPPORTED,
    },
  });

  expect(await getPermissionStatus()).toEqual({
    notifications: 'granted',
    exactAlarms: 'denied',
    fullScreenAlerts: 'granted',
  });
});

it('reports notifications without sound as denied', async () => {
  await mockIosSettings(
    AuthorizationStatus.AUTHORIZED,
    IOSNotificationSetting.DISABLED,
  );

  expect((await getPermissionStatus()).notifications).toBe('denied');
});

it('reports notifications as undetermined before the first request', async () => {
  await mockIosSettings(
    AuthorizationStatus.NOT_DETERMINED,
    IOSNotificationSetting.DISABLED,
  );

  expect((await getPermissionStatus()).notifications).toBe('undetermined');
});

it.each([
  ['alarm_music_box', 'denied'],
  ['focus', 'granted'],
])('with the channel %s blocked, reports %s', async (blockedId, expected) => {
  library.isChannelBlocked.mockImplementation(async id => id === blockedId);

  expect((await getPermissionStatus()).notifications).toBe(expected);
});
