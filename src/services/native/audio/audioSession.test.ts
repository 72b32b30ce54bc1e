import {AudioManager, emitEvent} from '../../../../test/native/audioApiMock';
import {androidModule} from '../../../../test/native/nativeModulesMock';
import {setPlatform} from '../../../../test/native/setPlatform';
import {createAudioSession} from './audioSession';

jest.mock('react-native-audio-api', () =>
  require('../../../../test/native/audioApiMock'),
);
jest.mock('../specs/NativeMoonlullAndroid', () =>
  require('../../../../test/native/nativeModulesMock'),
);

const PLAYBACK = {isRecording: false, isMixedWithOthers: false};

beforeEach(() => jest.clearAllMocks());

it('claims nothing until it is activated', () => {
  const session = createAudioSession();

  session.onInterruption(jest.fn());
  session.onHeadphonesDisconnect(jest.fn());

  expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalled();
  expect(AudioManager.setAudioSessionActivity).not.toHaveBeenCalled();
});

it('records on the loudspeaker, with notification sounds allowed', async () => {
  await createAudioSession().activate({...PLAYBACK, isRecording: true});

  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    iosAllowHaptics: true,
  });
});

it('uses none of the recording options for playback', async () => {
  await createAudioSession().activate({...PLAYBACK, isMixedWithOthers: true});

  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      iosCategory: 'playback',
      iosOptions: ['mixWithOthers'],
    }),
  );
});

it('rejects when the system refuses the session', async () => {
  AudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error('Busy'));

  await expect(createAudioSession().activate(PLAYBACK)).rejects.toThrow('Busy');
});

it('abandons the Android audio focus when it starts to mix with others', async () => {
  setPlatform('android');
  const session = createAudioSession();

  await session.activate(PLAYBACK);
  await session.activate({...PLAYBACK, isMixedWithOthers: true});

  expect(AudioManager.observeAudioInterruptions.mock.calls).toEqual([
    [true],
    [false],
  ]);
});

it('still observes calls on iOS while it mixes with others', async () => {
  await createAudioSession().activate({...PLAYBACK, isMixedWithOthers: true});

  expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(true);
});

it('releases the focus and the session when it is deactivated', async () => {
  await createAudioSession().deactivate();

  expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(false);
  expect(AudioManager.setAudioSessionActivity).toHaveBeenCalledWith(false);
});

it('relays both ends of an interruption', () => {
  const handler = jest.fn();
  createAudioSession().onInterruption(handler);

  emitEvent('interruption', {type: 'began', shouldResume: false});
  emitEvent('interruption', {type: 'ended', shouldResume: true});

  expect(handler.mock.calls).toEqual([
    [{type: 'began'}],
    [{type: 'ended', shouldResume: true}],
  ]);
});

it.each([
  ['OldDeviceUnavailable', 1],
  ['NewDeviceAvailable', 0],
  ['CategoryChange', 0],
])('reports the iOS route change %s as %d disconnect(s)', (reason, count) => {
  const handler = jest.fn();
  createAudioSession().onHeadphonesDisconnect(handler);

  emitEvent('routeChange', {reason});

  expect(handler).toHaveBeenCalledTimes(count);
});

it("reports Android's becoming-noisy broadcast as a disconnect", () => {
  const handler = jest.fn();
  createAudioSession().onHeadphonesDisconnect(handler);

  androidModule.onAudioBecomingNoisy.mock.lastCall[0]();

  expect(handler).toHaveBeenCalledTimes(1);
});
