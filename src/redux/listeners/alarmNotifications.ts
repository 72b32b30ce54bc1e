import {RING_TIMEOUT_MS} from '../../domain/alarm';
import {
  getEntryKey,
  planAlarmNotifications,
  type AlarmPlanEntry,
} from '../../domain/alarmPlan';
import {createFormatters, type Formatters} from '../../i18n/formatters';
import {t} from '../../i18n/i18n';
import type {NotificationPayload} from '../../services/notifier';
import type {Services} from '../../services/services';
import type {AlarmsState} from '../slices/alarmsSlice';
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

/** Makes the OS's alarm notifications equal the plan for `alarms`. Idempotent. */
export function reconcileAlarmNotifications(
  {notifier, locale}: Services,
  {records, ringing}: AlarmsState,
): Promise<void> {
  const formatters = createFormatters(locale.getPreferences());
  const entries = planAlarmNotifications({
    alarms: records,
    ringing,
    now: Date.now(),
    canLoopSound: notifier.canLoopSound,
  });
  return reconcileNotifications(
    notifier,
    ID_PREFIX,
    entries.map(entry => ({
      at: entry.at,
      payload: createPayload(entry, formatters),
    })),
  );
}
