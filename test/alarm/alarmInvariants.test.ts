import fc from 'fast-check';
import {
  ALARM_NOTIFICATION_LIMIT,
  planAlarmNotifications,
} from '../../src/domain/alarmPlan';
import {getMinuteIndex, getNextAlarmTime} from '../../src/domain/alarmSchedule';
import {
  deleteAlarm,
  setAlarmEnabled,
  snoozeAlarms,
} from '../../src/redux/slices/alarmsSlice';
import {answerAlarm} from '../../src/redux/thunks/alarmThunks';
import {createTestStore, restartStore} from '../createTestStore';
import {advanceTime} from '../testClock';
import {
  createAlarmAction,
  createStoreWithAlarm,
  EVERY_DAY,
} from './alarmHelpers';

const ids = fc.constantFrom('a', 'b', 'c');
const durations = fc.constantFrom(
  61_000,
  7 * 60_000,
  45 * 60_000,
  25 * 3_600_000,
);

const steps = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      edit: fc.record({
        id: ids,
        hour: fc.constant(22),
        minute: fc.integer({min: 1, max: 12}),
        days: fc.subarray(EVERY_DAY),
      }),
    }),
  },
  fc.record({toggle: fc.record({id: ids, enabled: fc.boolean()})}),
  fc.record({deleteId: ids}),
  {
    weight: 2,
    arbitrary: fc.record({answer: fc.constantFrom('stop', 'snooze')}),
  },
  {weight: 2, arbitrary: fc.record({waitMs: durations})},
  fc.record({
    restart: fc.record({closedForMs: durations, isInForeground: fc.boolean()}),
  }),
);

/** Returns the running app, which a restart replaces. */
async function runStep(app, {edit, toggle, deleteId, answer, waitMs, restart}) {
  if (restart) {
    return restartStore(app.services, restart);
  }
  if (waitMs) {
    await advanceTime(waitMs);
  } else {
    await app.dispatch(
      (edit && createAlarmAction(edit)) ??
        (toggle && setAlarmEnabled(toggle)) ??
        (deleteId && deleteAlarm(deleteId)) ??
        answerAlarm(answer),
    );
  }
  return app;
}

function expectNextOccurrencesPending({records}, pending) {
  const now = new Date();
  const hasNotification = (alarm, time) =>
    pending.some(
      ({at, payload}) =>
        getMinuteIndex(at) === getMinuteIndex(time) &&
        payload.alarmIds.includes(alarm.id),
    );
  for (const alarm of records.filter(({enabled}) => enabled)) {
    const firstTime =
      alarm.snoozedUntil ??
      getNextAlarmTime(alarm, new Date(alarm.armedAt)).getTime();
    if (firstTime > now) {
      expect(hasNotification(alarm, firstTime)).toBe(true);
    }
    if (alarm.days.length > 0) {
      expect(
        hasNotification(alarm, getNextAlarmTime(alarm, now).getTime()),
      ).toBe(true);
    }
  }
}

it('holds the plan after any edits, answers and restarts, with every next occurrence and no other alarm’s', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('android', 'ios'),
      fc.array(steps, {minLength: 3, maxLength: 14}),
      async (platform, sequence) => {
        let app = await createTestStore({
          platform,
          permissions: {notifications: 'granted'},
        });
        for (const step of sequence) {
          app = await runStep(app, step);
        }

        const {alarms} = app.store.getState();
        const {notifier} = app.services;
        const now = Date.now();
        const plan = planAlarmNotifications({
          alarms: alarms.records,
          ringing: alarms.ringing,
          now,
          canLoopSound: notifier.canLoopSound,
        });
        const describeEntry = (kind, at) => `${at} ${kind}`;
        expect(
          notifier
            .getPending()
            .map(({at, payload}) => describeEntry(payload.kind, at))
            .sort(),
        ).toEqual(
          plan
            .filter(({at}) => at > now)
            .map(({kind, at}) => describeEntry(kind, at))
            .sort(),
        );
        const pendingAlarms = notifier.getPending('alarm');
        const enabledIds = alarms.records
          .filter(({enabled}) => enabled)
          .map(({id}) => id);
        expect(enabledIds).toEqual(
          expect.arrayContaining(
            pendingAlarms.flatMap(({payload}) => payload.alarmIds),
          ),
        );
        expectNextOccurrencesPending(alarms, pendingAlarms);
      },
    ),
    {seed: 1, numRuns: 120},
  );
});

it('fits 20 snoozed alarms and their next occurrences in the iOS limit', async () => {
  const {dispatch, notifier, getAlarms} = await createStoreWithAlarm(
    {days: [3]},
    {platform: 'ios'},
  );
  for (let index = 0; index < 19; index += 1) {
    await dispatch(
      createAlarmAction({id: `${index}`, minute: index}),
      snoozeAlarms([`${index}`]),
    );
    jest.setSystemTime(Date.now() + 20_000);
  }

  await dispatch(snoozeAlarms(['work']));

  expect(notifier.getPending().length).toBeLessThanOrEqual(
    ALARM_NOTIFICATION_LIMIT,
  );
  expectNextOccurrencesPending(getAlarms(), notifier.getPending('alarm'));
});
