import {escape} from 'lodash-es';
import {Platform} from 'react-native';
import {
  AndroidCategory,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from 'react-native-notify-kit';
import {name as appName} from '../../../../app.json';
import {SNOOZE_MIN} from '../../../domain/alarm';
import {SECOND_MS} from '../../../domain/time';
import {t} from '../../../i18n/i18n';
import {NIGHT_THEME} from '../../../theme/themes';
import type {NotificationPayload} from '../../notifier';
import {getChannelId, NOTIFICATION_ICON} from './androidResources';

/** Neither action opens the app, so both work on a locked phone. */
export const ALARM_CATEGORY = {
  id: 'alarm',
  actions: [
    {id: 'snooze', title: t('alarm.snooze', {count: SNOOZE_MIN})},
    {id: 'stop', title: t('alarm.stop')},
  ],
};

export function hasAlarmActions(payload: NotificationPayload) {
  return payload.kind === 'alarm' || payload.kind === 'ringing';
}

function createAndroidOptions(
  at: number,
  payload: NotificationPayload,
): NotificationAndroid {
  const options: NotificationAndroid = {
    channelId: getChannelId(payload),
    smallIcon: NOTIFICATION_ICON,
    color: NIGHT_THEME.onPrimary,
    visibility: AndroidVisibility.PUBLIC,
  };
  if (!hasAlarmActions(payload)) {
    return options;
  }
  return {
    ...options,
    category: AndroidCategory.ALARM,
    loopSound: payload.kind === 'alarm',
    ongoing: true,
    // Makes Stop and Snooze end the sound at once, before JS has started.
    autoCancel: true,
    timeoutAfter: Math.max(SECOND_MS, payload.expiresAt - at),
    // `mainComponent` adds the extra by which MainActivity recognises this launch.
    fullScreenAction: {id: 'default', mainComponent: appName},
    actions: ALARM_CATEGORY.actions.map(({id, title}) => ({
      title,
      pressAction: {id},
    })),
  };
}

/** A notification without `sound` is silent. In the foreground, the default is a banner and the sound. */
function createIosOptions(payload: NotificationPayload): NotificationIOS {
  switch (payload.kind) {
    case 'alarm':
      return {
        sound: `alarm_${payload.soundId}_${payload.clip}.caf`,
        categoryId: ALARM_CATEGORY.id,
        interruptionLevel: 'timeSensitive',
      };
    case 'ringing':
      return {
        categoryId: ALARM_CATEGORY.id,
        interruptionLevel: 'timeSensitive',
        foregroundPresentationOptions: {banner: false, list: true},
      };
    case 'missed':
      return {};
    case 'focus':
      return {sound: 'focus_tone.caf', interruptionLevel: 'timeSensitive'};
    case 'monitor':
      return {sound: 'default', interruptionLevel: 'timeSensitive'};
  }
}

/** Creates the notification for `payload`, to be delivered at the timestamp `at`. */
export function createNotification(
  at: number,
  payload: NotificationPayload,
): Notification {
  const {id, kind, title, body} = payload;
  const alarmIds = hasAlarmActions(payload) ? payload.alarmIds : [];
  const data = {kind, alarmIds: JSON.stringify(alarmIds)};
  if (Platform.OS === 'ios') {
    return {id, title, body, data, ios: createIosOptions(payload)};
  }
  return {
    id,
    // The library parses Android text as HTML, and it can hold the user's label.
    title: escape(title),
    body: escape(body),
    data,
    android: createAndroidOptions(at, payload),
  };
}
