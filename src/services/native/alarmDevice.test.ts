import {AppRegistry} from 'react-native';
import {androidModule, iosModule} from '../../../test/native/nativeModulesMock';
import {createAlarmDevice, TIME_CHANGE_TASK} from './alarmDevice';
import {clearTimeZoneCache} from './clearTimeZoneCache';

jest.mock('./specs/NativeMoonlullAndroid', () =>
  require('../../../test/native/nativeModulesMock'),
);
jest.mock('./specs/NativeMoonlullIOS', () =>
  require('../../../test/native/nativeModulesMock'),
);
jest.mock('./clearTimeZoneCache');

const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();

const createDevice = ({isInForeground}: {isInForeground: boolean}) =>
  createAlarmDevice({
    isInForeground: () => isInForeground,
    onForegroundChange: jest.fn(),
  });

beforeEach(() => jest.clearAllMocks());

it('ends its ringing also in the background', async () => {
  const device = createDevice({isInForeground: false});

  await device.beginRinging();
  await device.endRinging();

  expect(androidModule.beginRinging).toHaveBeenCalledTimes(1);
  expect(androidModule.endRinging).toHaveBeenCalledTimes(1);
});

it('undoes a full-screen launch that found nothing due', async () => {
  await createDevice({isInForeground: true}).endRinging();

  expect(androidModule.endRinging).toHaveBeenCalledTimes(1);
});

it('leaves a full-screen launch alone until it reaches the foreground', async () => {
  await createDevice({isInForeground: false}).endRinging();

  expect(androidModule.endRinging).not.toHaveBeenCalled();
});

it("holds Android's time change task until the handler is set", async () => {
  const device = createDevice({isInForeground: false});
  const handler = jest.fn();
  const [[taskName, getTask]] = registerHeadlessTask.mock.calls;

  const task = getTask()({});
  device.onTimeChange(handler);
  await task;

  expect(taskName).toBe(TIME_CHANGE_TASK);
  expect(handler).toHaveBeenCalledTimes(1);
});

it('clears the time zone cache before it reports a change on iOS', async () => {
  const handler = jest.fn();
  createDevice({isInForeground: true}).onTimeChange(handler);

  await iosModule.onTimeChange.mock.lastCall[0]();

  expect(
    jest.mocked(clearTimeZoneCache).mock.invocationCallOrder[0],
  ).toBeLessThan(handler.mock.invocationCallOrder[0]);
});
