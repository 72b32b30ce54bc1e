import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from 'react-native-notify-kit';
import {ALARM_SOUND_IDS} from '../../../domain/alarm';
import type {NotificationPermission, PermissionStatus} from '../../permissions';
import {getAlarmChannelId} from './androidResources';

const AUTHORIZATION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  // Provisional notifications are delivered without sound.
  [AuthorizationStatus.PROVISIONAL]: 'undetermined',
};

function convertSetting(
  setting?: AndroidNotificationSetting,
): PermissionStatus {
  return setting === AndroidNotificationSetting.DISABLED ? 'denied' : 'granted';
}

/**
 * Notifications count as denied also when they are allowed but an alarm would
 * not sound. The library reports the other system's settings as enabled.
 */
export async function getPermissionStatus(): Promise<
  Record<NotificationPermission, PermissionStatus>
> {
  const {authorizationStatus, android, ios} =
    await notifee.getNotificationSettings();
  const blockedFlags = await Promise.all(
    ALARM_SOUND_IDS.map(id => notifee.isChannelBlocked(getAlarmChannelId(id))),
  );
  const status = AUTHORIZATION_STATUSES[authorizationStatus];
  const isAlarmMuted =
    ios.sound === IOSNotificationSetting.DISABLED ||
    blockedFlags.includes(true);
  return {
    notifications: status === 'granted' && isAlarmMuted ? 'denied' : status,
    exactAlarms: convertSetting(android.alarm),
    fullScreenAlerts: convertSetting(android.fullScreenIntent),
  };
}
