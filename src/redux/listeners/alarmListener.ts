import {min} from 'lodash-es';
import {RING_TIMEOUT_MS} from '../../domain/alarm';
import {CLAIM_LEAD_MS, listNextOccurrences} from '../../domain/alarmSchedule';
import {t} from '../../i18n/i18n';
import {serializeTask} from '../serializeTask';
import {advanceAlarms} from '../slices/alarmsSlice';
import {answerAlarm} from '../thunks/alarmThunks';
import {reportScheduleFailure} from '../thunks/permissionThunks';
import {createAlarmReconciler} from './alarmNotifications';
import {createDeadlineTimer} from './deadlineTimer';
import type {ListenerContext} from './listenerContext';

/** Decides when alarms ring and keeps the OS's notifications in step with them. */
export function startAlarmListener(context: ListenerContext) {
  const {services, persistence, dispatch, getState, watchState} = context;

  const reconcileAlarmNotifications = createAlarmReconciler(context);
  const reconcile = serializeTask(() =>
    reconcileAlarmNotifications().catch(() =>
      dispatch(reportScheduleFailure(t('alarm.scheduleFailed'))),
    ),
  );

  const timer = createDeadlineTimer(context, syncAlarms);

  function syncAlarms() {
    const {app, audio} = getState();
    // During a call the notification rings instead, which the OS routes suitably.
    dispatch(
      advanceAlarms({
        canRing: app.isInForeground || (audio.isOpen && !audio.isInterrupted),
      }),
    );

    const now = Date.now();
    const deadlines = listNextOccurrences(getState().alarms.records).flatMap(
      ({dueAt}) => [dueAt - CLAIM_LEAD_MS, dueAt + RING_TIMEOUT_MS],
    );
    timer.setDeadline(
      min(deadlines.filter(deadline => deadline > now)) ?? null,
    );
    return reconcile();
  }

  async function syncAndSave() {
    await syncAlarms();
    await persistence.flush();
  }

  watchState(
    ({alarms, app, audio, permissions}) => [
      alarms.records,
      alarms.ringing,
      app.isInForeground,
      audio.isInterrupted,
      permissions.statuses,
    ],
    syncAlarms,
  );

  services.notifier.onEvent(async event => {
    if (event.type !== 'delivered') {
      dispatch(answerAlarm(event.type, event.alarmIds));
    }
    await syncAndSave();
  });
  services.alarmDevice.onTimeChange(syncAndSave);

  syncAlarms();
}
