import {union} from 'lodash-es';
import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  TriggerType,
  type Event,
} from 'react-native-notify-kit';
import {SECOND_MS} from '../../../domain/time';
import type {NotificationEvent, Notifier} from '../../notifier';
import {createPendingHandler} from '../createPendingHandler';
import {iosModule} from '../specs/NativeMoonlullIOS';
import {
  ALARM_CATEGORY,
  createNotification,
  hasAlarmActions,
} from './notificationContent';
import {parseNotificationEvent} from './notificationEvents';
import {getPermissionStatus} from './notificationPermissions';

/**
 * iOS truncates the time to seconds, and never delivers a notification whose
 * time has passed when the request arrives, even if it replaces a pending one.
 */
function getTriggerTime(at: number): number {
  const earliestTime = Math.max(at, Date.now() + SECOND_MS);
  return Math.ceil(earliestTime / SECOND_MS) * SECOND_MS;
}

/** Must run while the bundle loads: the library drops events that have no listener. */
export function createNotifier(): Notifier {
  const {setHandler, callHandler} = createPendingHandler<[NotificationEvent]>();

  async function handleEvent(libraryEvent: Event) {
    const event = parseNotificationEvent(libraryEvent);
    if (event) {
      // The library tells iOS that an action is finished before JS has seen it.
      iosModule?.extendBackgroundExecution();
      await callHandler(event);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  notifee.setNotificationCategories([ALARM_CATEGORY]);

  return {
    isMutedBySilentMode: Platform.OS === 'ios',
    canLoopSound: Platform.OS === 'android',
    async scheduleNotification(at, payload) {
      const timestamp = getTriggerTime(at);
      await notifee.createTriggerNotification(
        createNotification(timestamp, payload),
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          alarmManager: {
            // Only an alarm clock is exempt from Doze, and it shows the system's alarm icon.
            type: hasAlarmActions(payload)
              ? AlarmType.SET_ALARM_CLOCK
              : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    },
    cancelNotification: id => notifee.cancelNotification(id),
    async listNotificationIds() {
      // Pending ones first, so that one delivered in between is still listed.
      const pendingIds = await notifee.getTriggerNotificationIds();
      const delivered = await notifee.getDisplayedNotifications();
      return union(
        pendingIds,
        delivered.flatMap(({id}) => id ?? []),
      );
    },
    getPermissionStatus,
    onEvent: setHandler,
  };
}
