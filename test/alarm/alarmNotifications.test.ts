import {deleteAlarm, setAlarmEnabled} from '../../src/redux/slices/alarmsSlice';
import {answerAlarm, saveAlarm} from '../../src/redux/thunks/alarmThunks';
import {deleteAllData} from '../../src/redux/thunks/storageThunks';
import {DEFAULT_ALARM_SETTINGS} from '../../src/domain/alarm';
import {
  killApp,
  restartStore,
  turnScreenOff,
  turnScreenOn,
} from '../createTestStore';
import {advanceTime, advanceTo, runAndSettle} from '../testClock';
import {
  createAlarmAction,
  createStoreWithAlarm,
  getDeliveredTimes,
  getPendingTimes,
  toTimestamp,
} from './alarmHelpers';

const FRIDAY_ALARM = toTimestamp('2027-01-15T06:30Z');
const SATURDAY_ALARM = toTimestamp('2027-01-16T06:30Z');

describe('with the app closed', () => {
  it.each(['android', 'ios'])(
    'rings a daily alarm every day for five weeks on %s',
    async platform => {
      const {services, notifier} = await createStoreWithAlarm({}, {platform});
      await killApp(services);

      for (let weekIndex = 0; weekIndex < 5; weekIndex += 1) {
        await advanceTime(7 * 24 * 3_600_000);
      }

      const firstRings = getDeliveredTimes(notifier).filter(
        at => (at - FRIDAY_ALARM) % 86_400_000 === 0,
      );
      expect(firstRings).toHaveLength(35);
    },
  );

  it('plays a rising series 30 s apart on iOS', async () => {
    const {notifier} = await createStoreWithAlarm({}, {platform: 'ios'});

    const series = notifier
      .getPending('alarm')
      .filter(({at}) => at < SATURDAY_ALARM);

    expect(
      series.map(({at, payload}) => [(at - FRIDAY_ALARM) / 1000, payload.clip]),
    ).toEqual([
      [0, 'soft'],
      [30, 'rising'],
      [60, 'full'],
      [90, 'full'],
      [120, 'full'],
      [150, 'full'],
    ]);
  });

  it('leaves a missed notification after 30 minutes', async () => {
    const {services, notifier} = await createStoreWithAlarm();
    await killApp(services);

    await advanceTo('2027-01-15T07:00');

    expect(notifier.deliveryLog.at(-1).payload).toMatchObject({
      kind: 'missed',
      body: 'Work rang at 06:30.',
    });
  });

  async function launchHeadlessWhileRinging(platform) {
    const firstRun = await createStoreWithAlarm(
      {},
      {platform, startTime: '2027-01-15T06:29'},
    );
    const app = await restartStore(firstRun.services, {
      closedForMs: 70_000,
      isInForeground: false,
    });
    return {...app, ...app.services};
  }

  it('leaves the notification ringing when a headless task runs', async () => {
    const {notifier, audioOutput} = await launchHeadlessWhileRinging('android');

    expect(notifier.getVisible()).toMatchObject([{payload: {kind: 'alarm'}}]);
    expect(audioOutput.soundSources).toEqual([]);
  });

  it('cancels the rest of the series on Stop', async () => {
    const {notifier} = await launchHeadlessWhileRinging('ios');

    await notifier.pressAction('stop', notifier.getVisible()[0]);

    expect(notifier.getVisible()).toEqual([]);
    expect(notifier.getPending()[0].at).toBe(SATURDAY_ALARM);
  });

  it('has saved a snooze by the time the headless task ends', async () => {
    const {notifier, storage} = await launchHeadlessWhileRinging('android');

    await notifier.pressAction('snooze', notifier.getVisible()[0]);

    expect(
      JSON.parse(storage.entries.get('slice/alarms')).records[0].snoozedUntil,
    ).toBe(Date.now() + 9 * 60_000);
  });

  it('honours Snooze on a notification that has already timed out', async () => {
    const firstRun = await createStoreWithAlarm(
      {days: []},
      {platform: 'ios', startTime: '2027-01-15T06:29'},
    );
    const {notifier} = (
      await restartStore(firstRun.services, {
        closedForMs: 40 * 60_000,
        isInForeground: false,
      })
    ).services;

    await notifier.pressAction('snooze', notifier.deliveryLog[0]);

    expect(getPendingTimes(notifier)[0]).toBe(toTimestamp('2027-01-15T07:18'));
  });
});

describe.each([
  ['turned off', () => setAlarmEnabled({id: 'work', enabled: false})],
  ['edited', () => createAlarmAction({hour: 9})],
  ['deleted', () => deleteAlarm('work')],
])('an alarm that is %s', (_change, createAction) => {
  it('never rings at the old time', async () => {
    const {dispatch, notifier, audioOutput} = await createStoreWithAlarm();

    await dispatch(createAction());
    await advanceTo('2027-01-15T08:00');

    expect([...notifier.deliveryLog, ...audioOutput.soundSources]).toEqual([]);
  });

  it('loses its snooze', async () => {
    const {dispatch, notifier, getAlarms} = await createStoreWithAlarm();
    await advanceTo('2027-01-15T06:31');
    await dispatch(answerAlarm('snooze'));

    await dispatch(createAction());
    await advanceTo('2027-01-15T06:41');

    expect(getAlarms().ringing).toBeNull();
    expect(getDeliveredTimes(notifier)).toEqual([]);
  });
});

it('keeps the local time when daylight saving starts overnight', async () => {
  const {notifier} = await createStoreWithAlarm(
    {},
    {startTime: '2027-03-27T22:00'},
  );

  expect(getPendingTimes(notifier)[0]).toBe(
    toTimestamp('2027-03-28T06:30+01:00'),
  );
});

it('follows a change of time zone in the background', async () => {
  const {services, alarmDevice, notifier} = await createStoreWithAlarm();
  await turnScreenOff(services);

  globalThis.setTimeZone('America/New_York');
  await alarmDevice.emitTimeChange();

  expect(getPendingTimes(notifier)[0]).toBe(
    toTimestamp('2027-01-15T06:30-05:00'),
  );
});

it('keeps tomorrow’s one-time alarm after a flight west', async () => {
  const {alarmDevice, notifier} = await createStoreWithAlarm(
    {days: []},
    {startTime: '2027-01-14T09:00'},
  );
  await advanceTo('2027-01-14T18:00');

  globalThis.setTimeZone('America/New_York');
  await alarmDevice.emitTimeChange();

  expect(getPendingTimes(notifier)).toEqual([
    toTimestamp('2027-01-15T06:30-05:00'),
  ]);
});

it('skips no occurrence after the phone’s clock is set back', async () => {
  const {alarmDevice, notifier} = await createStoreWithAlarm(
    {},
    {startTime: '2027-01-20T22:00'},
  );

  jest.setSystemTime(new Date('2027-01-14T22:00'));
  await runAndSettle(() => alarmDevice.emitTimeChange());

  expect(getPendingTimes(notifier)[0]).toBe(FRIDAY_ALARM);
});

it('schedules again at launch when the OS has lost the notifications', async () => {
  const {services, notifier} = await createStoreWithAlarm();
  for (const id of await notifier.listNotificationIds()) {
    await notifier.cancelNotification(id);
  }

  await restartStore(services);

  expect(getPendingTimes(notifier)[0]).toBe(FRIDAY_ALARM);
});

it('keeps the notifications of alarms that cannot be read, also when another is added', async () => {
  const {services, notifier, storage} = await createStoreWithAlarm();
  storage.canRead = false;
  const {dispatch} = await restartStore(services);

  await dispatch(createAlarmAction({id: 'late', hour: 9}));

  expect(getPendingTimes(notifier)[0]).toBe(FRIDAY_ALARM);
});

it('tells the user when the OS refuses to schedule', async () => {
  const {services, store, notifier} = await createStoreWithAlarm();
  await turnScreenOff(services);
  notifier.canSchedule = false;

  await turnScreenOn(services);

  expect(store.getState().toast.current.message).toMatch(
    /couldn’t be scheduled/,
  );
});

it('refuses a 21st alarm', async () => {
  const {dispatch, store, getAlarms} = await createStoreWithAlarm();

  await dispatch(
    ...Array.from({length: 20}, (_, index) =>
      saveAlarm(DEFAULT_ALARM_SETTINGS, `${index}`),
    ),
  );

  expect(getAlarms().records).toHaveLength(20);
  expect(store.getState().toast.current.message).toMatch(
    /^You can keep up to 20 alarms/,
  );
});

it('leaves no notification after "Delete all my data"', async () => {
  const {dispatch, notifier} = await createStoreWithAlarm();
  await advanceTo('2027-01-15T06:31');

  await dispatch(deleteAllData());

  expect(await notifier.listNotificationIds()).toEqual([]);
});
