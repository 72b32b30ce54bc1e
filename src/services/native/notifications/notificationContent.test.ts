import validateAndroid from 'react-native-notify-kit/dist/validators/validateAndroidNotification.js';
import validateIos from 'react-native-notify-kit/dist/validators/validateIOSNotification.js';
import {DUE_AT, PAYLOADS} from '../../../../test/native/notificationPayloads';
import {setPlatform} from '../../../../test/native/setPlatform';
import type {NotificationPayload} from '../../notifier';
import {createNotification} from './notificationContent';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

describe('on Android', () => {
  /** The options that reach native code: validated by the library, with its defaults. */
  const getOptions = (payload: NotificationPayload, at = DUE_AT) =>
    validateAndroid(createNotification(at, payload).android);

  beforeEach(() => setPlatform('android'));

  it("loops an alarm on its sound's channel", () => {
    expect(getOptions(PAYLOADS.alarm)).toMatchObject({
      channelId: 'alarm_music_box',
      category: 'alarm',
      loopSound: true,
    });
  });

  it.each([PAYLOADS.alarm, PAYLOADS.ringing])(
    'opens a $kind notification full screen',
    payload => {
      expect(getOptions(payload).fullScreenAction).toEqual({
        id: 'default',
        launchActivity: 'default',
        mainComponent: 'Moonlull',
      });
    },
  );

  it('offers Snooze and Stop without launching the app', () => {
    expect(getOptions(PAYLOADS.alarm).actions).toEqual([
      {title: 'Snooze 9 min', pressAction: {id: 'snooze'}},
      {title: 'Stop', pressAction: {id: 'stop'}},
    ]);
  });

  it('removes a backup notification when its alarm expires', () => {
    const options = getOptions(PAYLOADS.alarm, DUE_AT + 5 * 60_000);

    expect(options.timeoutAfter).toBe(25 * 60_000);
  });

  it('keeps the timeout valid for a delivery at the expiry time', () => {
    const options = getOptions(PAYLOADS.alarm, PAYLOADS.alarm.expiresAt);

    expect(options.timeoutAfter).toBeGreaterThan(0);
  });

  it.each([PAYLOADS.missed, PAYLOADS.focus, PAYLOADS.monitor])(
    'shows a $kind notification without taking the screen',
    payload => {
      const options = getOptions(payload);

      expect(options).toMatchObject({channelId: payload.kind, ongoing: false});
      expect(options.fullScreenAction).toBeUndefined();
    },
  );

  it("escapes HTML in the user's label", () => {
    const payload = {...PAYLOADS.alarm, title: 'Gym <b> & run'};

    expect(createNotification(DUE_AT, payload).title).toBe(
      'Gym &lt;b&gt; &amp; run',
    );
  });
});

describe('on iOS', () => {
  const getOptions = (payload: NotificationPayload) =>
    validateIos(createNotification(DUE_AT, payload).ios);

  it.each([
    [PAYLOADS.alarm, 'alarm_music_box_rising.caf'],
    [PAYLOADS.focus, 'focus_tone.caf'],
    [PAYLOADS.monitor, 'default'],
  ])(
    'sounds notification %# as time-sensitive, also in the foreground',
    (payload, sound) => {
      expect(getOptions(payload)).toMatchObject({
        sound,
        interruptionLevel: 'timeSensitive',
        foregroundPresentationOptions: {sound: true},
      });
    },
  );

  it.each([PAYLOADS.ringing, PAYLOADS.missed])(
    'keeps a $kind notification silent',
    payload => {
      expect(getOptions(payload).sound).toBeUndefined();
    },
  );

  it('lists a ringing notification without covering the ringing screen', () => {
    expect(
      getOptions(PAYLOADS.ringing).foregroundPresentationOptions,
    ).toMatchObject({banner: false, list: true});
  });

  it("leaves the user's label as it is", () => {
    const payload = {...PAYLOADS.alarm, title: 'Gym & run'};

    expect(createNotification(DUE_AT, payload).title).toBe('Gym & run');
  });
});
