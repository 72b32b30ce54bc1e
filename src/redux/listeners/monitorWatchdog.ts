import {SECOND_MS} from '../../domain/time';
import {t} from '../../i18n/i18n';
import {selectPermissionStatus} from '../selectors/permissionSelectors';
import {serializeTask} from '../serializeTask';
import type {ListenerContext} from './listenerContext';

const NOTIFICATION_ID = 'monitor-stopped';
const TIMEOUT_MS = 90 * SECOND_MS;
const POSTPONE_INTERVAL_MS = 30 * SECOND_MS;

/**
 * A "stopped listening" notification that arriving audio keeps postponing, so
 * that the OS delivers it even if the app dies.
 */
export function createMonitorWatchdog({
  services: {notifier},
  getState,
}: ListenerContext) {
  let postponedAt: number | null = null;
  let scheduledFor = 0;

  const syncNotification = serializeTask(async () => {
    const isDelivered = scheduledFor <= Date.now();
    if (postponedAt === null || isDelivered) {
      await notifier.cancelNotification(NOTIFICATION_ID);
    }
    // Without the permission iOS refuses to schedule, and the screen already warns of that.
    const isAllowed =
      selectPermissionStatus(getState(), 'notifications') === 'granted';
    if (postponedAt !== null && isAllowed) {
      scheduledFor = postponedAt + TIMEOUT_MS;
      await notifier.scheduleNotification(scheduledFor, {
        id: NOTIFICATION_ID,
        kind: 'monitor',
        title: t('monitor.stoppedTitle'),
        body: t('monitor.stoppedBody'),
      });
    }
  });

  function start() {
    postponedAt = Date.now();
    return syncNotification();
  }

  return {
    start,
    postpone() {
      if (
        postponedAt !== null &&
        Date.now() - postponedAt >= POSTPONE_INTERVAL_MS
      ) {
        start();
      }
    },
    stop() {
      postponedAt = null;
      return syncNotification();
    },
  };
}
