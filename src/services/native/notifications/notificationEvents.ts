import {EventType, type Event} from 'react-native-notify-kit';
import type {NotificationEvent, NotificationPayload} from '../../notifier';

/** What `createNotification` attaches. The library's data values cannot be arrays. */
type NotificationData = {kind: NotificationPayload['kind']; alarmIds: string};

/** Returns null for events that need no handling: a plain press only opens the app. */
export function parseNotificationEvent({
  type,
  detail,
}: Event): NotificationEvent | null {
  const data = detail.notification?.data as NotificationData | undefined;
  const actionId = detail.pressAction?.id;
  if (data && type === EventType.DELIVERED) {
    return {type: 'delivered', kind: data.kind};
  }
  if (
    data &&
    type === EventType.ACTION_PRESS &&
    (actionId === 'stop' || actionId === 'snooze')
  ) {
    return {type: actionId, alarmIds: JSON.parse(data.alarmIds)};
  }
  return null;
}
