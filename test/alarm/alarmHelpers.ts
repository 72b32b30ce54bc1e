import {DEFAULT_ALARM_SETTINGS} from '../../src/domain/alarm';
import {upsertAlarm} from '../../src/redux/slices/alarmsSlice';
import {createTestStore} from '../createTestStore';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const toTimestamp = time => new Date(time).getTime();

/** A daily 06:30 alarm with id "work", unless `changes` say otherwise. */
export function createAlarmAction(changes = {}) {
  return upsertAlarm({
    ...DEFAULT_ALARM_SETTINGS,
    id: 'work',
    label: 'Work',
    hour: 6,
    minute: 30,
    days: EVERY_DAY,
    ...changes,
  });
}

/** A store on Thursday 14 January 2027 at 22:00, with one alarm and notifications allowed. */
export async function createStoreWithAlarm(alarmChanges, options) {
  const app = await createTestStore({
    permissions: {notifications: 'granted'},
    ...options,
  });
  await app.dispatch(createAlarmAction(alarmChanges));
  return {
    ...app,
    ...app.services,
    getAlarms: () => app.store.getState().alarms,
  };
}

export const getPendingTimes = (notifier, kind = 'alarm') =>
  notifier.getPending(kind).map(({at}) => at);

export const getDeliveredTimes = (notifier, kind = 'alarm') =>
  notifier.deliveryLog
    .filter(({payload}) => payload.kind === kind)
    .map(({at}) => at);
