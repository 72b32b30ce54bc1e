import notifee, {
  AlarmType,
  EventType,
  type Event,
} from 'react-native-notify-kit';
import {iosModule} from '../../../../test/native/nativeModulesMock';
import {DUE_AT, PAYLOADS} from '../../../../test/native/notificationPayloads';
import {createNotification} from './notificationContent';
import {createNotifier} from './notifier';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('../specs/NativeMoonlullIOS', () =>
  require('../../../../test/native/nativeModulesMock'),
);

const library = jest.mocked(notifee);

const getLastTrigger = () =>
  library.createTriggerNotification.mock.lastCall?.[1];

function createEvent(type: EventType, actionId?: string): Event {
  const notification = createNotification(DUE_AT, PAYLOADS.alarm);
  const pressAction = actionId ? {id: actionId} : undefined;
  return {type, detail: {notification, pressAction}};
}

const emitInBackground = (event: Event) =>
  library.onBackgroundEvent.mock.lastCall?.[0](event);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: DUE_AT - 60_000});
});
afterEach(() => jest.useRealTimers());

describe('scheduling', () => {
  it.each([PAYLOADS.alarm, PAYLOADS.ringing])(
    'schedules a $kind notification as an alarm clock',
    async payload => {
      await createNotifier().scheduleNotification(DUE_AT, payload);

      expect(getLastTrigger()).toMatchObject({
        timestamp: DUE_AT,
        alarmManager: {type: AlarmType.SET_ALARM_CLOCK},
      });
    },
  );

  it.each([PAYLOADS.missed, PAYLOADS.focus, PAYLOADS.monitor])(
    'schedules a $kind notification exactly, without the alarm icon',
    async payload => {
      await createNotifier().scheduleNotification(DUE_AT, payload);

      expect(getLastTrigger()).toMatchObject({
        alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
      });
    },
  );

  it('rounds up to the second, so that iOS never delivers early', async () => {
    await createNotifier().scheduleNotification(DUE_AT + 1, PAYLOADS.focus);

    expect(getLastTrigger()).toMatchObject({timestamp: DUE_AT + 1000});
  });

  it('delays an imminent alarm, so that its time cannot pass on the way', async () => {
    jest.setSystemTime(DUE_AT - 5);

    await createNotifier().scheduleNotification(DUE_AT, PAYLOADS.alarm);

    expect(getLastTrigger()).toMatchObject({timestamp: DUE_AT + 1000});
  });

  it('registers the iOS category that alarms name', () => {
    createNotifier();

    const [category] = library.setNotificationCategories.mock.calls[0][0];
    expect(category.id).toBe(
      createNotification(DUE_AT, PAYLOADS.alarm).ios?.categoryId,
    );
    expect(category.actions?.map(({id}) => id)).toEqual(['snooze', 'stop']);
  });

  it('lists pending and delivered notifications', async () => {
    expect(await createNotifier().listNotificationIds()).toEqual([
      'trigger1',
      'trigger2',
      'test-id',
    ]);
  });

  it('cancels by id, whether pending or delivered', async () => {
    await createNotifier().cancelNotification('alarm-1');

    expect(library.cancelNotification).toHaveBeenCalledWith('alarm-1');
  });
});

describe('events', () => {
  it.each(['stop', 'snooze'])('reports %s with the alarm ids', async type => {
    const handler = jest.fn();
    createNotifier().onEvent(handler);

    await emitInBackground(createEvent(EventType.ACTION_PRESS, type));

    expect(handler).toHaveBeenCalledWith({type, alarmIds: ['a', 'b']});
  });

  it('reports a delivery in the foreground', async () => {
    const handler = jest.fn();
    createNotifier().onEvent(handler);

    await library.onForegroundEvent.mock.lastCall?.[0](
      createEvent(EventType.DELIVERED),
    );

    expect(handler).toHaveBeenCalledWith({type: 'delivered', kind: 'alarm'});
  });

  it.each(['PRESS', 'DISMISSED', 'TRIGGER_NOTIFICATION_CREATED'] as const)(
    'ignores %s',
    async typeName => {
      const handler = jest.fn();
      createNotifier().onEvent(handler);

      await emitInBackground(createEvent(EventType[typeName], 'default'));

      expect(handler).not.toHaveBeenCalled();
    },
  );

  it('holds an action that launched the app until the handler is set', async () => {
    const notifier = createNotifier();
    const handler = jest.fn();

    const task = emitInBackground(
      createEvent(EventType.ACTION_PRESS, 'snooze'),
    );
    notifier.onEvent(handler);
    await task;

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('keeps the headless task running until the handler settles', async () => {
    createNotifier().onEvent(
      () => new Promise(resolve => setTimeout(resolve, 1000)),
    );
    const onTaskEnd = jest.fn();

    emitInBackground(createEvent(EventType.ACTION_PRESS, 'stop'))?.then(
      onTaskEnd,
    );
    await jest.advanceTimersByTimeAsync(999);
    expect(onTaskEnd).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('asks iOS for background time before the handler is set', () => {
    createNotifier();

    emitInBackground(createEvent(EventType.ACTION_PRESS, 'snooze'));

    expect(iosModule.extendBackgroundExecution).toHaveBeenCalledTimes(1);
  });
});
