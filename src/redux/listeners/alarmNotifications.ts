import {RING_TIMEOUT_MS} from '../../domain/alarm';
import {
  getEntryKey,
  planAlarmNotifications,
  type AlarmPlanEntry,
} from '../../domain/alarmPlan';
import {createFormatters, type Formatters} from '../../i18n/formatters';
import {t} from '../../i18n/i18n';
import type {NotificationPayload} from '../../services/notifier';
import {isWriteBlocking} from '../storage/stateStorage';
import type {ListenerContext} from './listenerContext';
import {reconcileNotifications} from './reconcileNotifications';

const ID_PREFIX = 'alarm-';

function createPayload(
  entry: AlarmPlanEntry,
  formatters: Formatters,
): NotificationPayload {
  const {alarm, dueAt} = entry;
  const id = ID_PREFIX + getEntryKey(entry);
  const title = alarm.label || t('alarm.title');
  const time = formatters.formatTime(dueAt);
  if (entry.kind === 'missed') {
    return {
      id,
      kind: 'missed',
      title: t('alarm.missedTitle'),
      body: t('alarm.missedBody', {title, time}),
    };
  }
  const content = {
    id,
    title,
    body: time,
    alarmIds: entry.alarmIds,
    expiresAt: dueAt + RING_TIMEOUT_MS,
  };
  return entry.kind === 'ringing'
    ? {...content, kind: 'ringing'}
    : {...content, kind: 'alarm', soundId: alarm.soundId, clip: entry.clip};
}

/** Returns an idempotent function that makes the OS's alarm notifications equal the plan. */
export function createAlarmReconciler({
  services: {notifier, locale},
  getState,
}: ListenerContext) {
  const isStorageBlocked = () => isWriteBlocking(getState().app.storageProblem);
  const werePreviousAlarmsUnread =
    isStorageBlocked() && getState().alarms.records.length === 0;
  let previousPlanIds = new Set<string>();

  return async function reconcileAlarmNotifications() {
    const {records, ringing} = getState().alarms;
    const formatters = createFormatters(locale.getPreferences());
    const plan = planAlarmNotifications({
      alarms: records,
      ringing,
      now: Date.now(),
      canLoopSound: notifier.canLoopSound,
    }).map(entry => {
      const payload = createPayload(entry, formatters);
      // These replace the alarm's own notification, so one that is late must still be sent.
      const isSentWhenLate =
        entry.isForRinging && !previousPlanIds.has(payload.id);
      return {at: entry.at, payload, isSentWhenLate};
    });

    // Notifications from an earlier run may belong to alarms that could not be read.
    const ownsId = (id: string) =>
      werePreviousAlarmsUnread && isStorageBlocked()
        ? previousPlanIds.has(id)
        : id.startsWith(ID_PREFIX);
    await reconcileNotifications(notifier, ownsId, plan);
    previousPlanIds = new Set(plan.map(({payload}) => payload.id));
  };
}
