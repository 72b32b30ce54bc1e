import {AppRegistry} from 'react-native';
import type {AlarmDevice} from '../alarmDevice';
import type {AppLifecycle} from '../appLifecycle';
import {clearTimeZoneCache} from './clearTimeZoneCache';
import {createPendingHandler} from './createPendingHandler';
import {androidModule} from './specs/NativeMoonlullAndroid';
import {iosModule} from './specs/NativeMoonlullIOS';

/** Started by TimeChangeReceiver.kt. */
export const TIME_CHANGE_TASK = 'TimeChange';

/** Must run while the bundle loads, so that the headless task is registered in time. */
export function createAlarmDevice(appLifecycle: AppLifecycle): AlarmDevice {
  const {setHandler, callHandler} = createPendingHandler<[]>();
  let isRinging = false;

  function handleTimeChange() {
    clearTimeZoneCache();
    return callHandler();
  }

  AppRegistry.registerHeadlessTask(TIME_CHANGE_TASK, () => handleTimeChange);
  iosModule?.onTimeChange(handleTimeChange);

  return {
    async beginRinging() {
      isRinging = true;
      await androidModule?.beginRinging();
    },
    async endRinging() {
      // A full-screen launch that has not reached the foreground yet must not
      // be undone: the app would stay behind the lock screen and never ring.
      if (isRinging || appLifecycle.isInForeground()) {
        isRinging = false;
        await androidModule?.endRinging();
      }
    },
    onTimeChange: setHandler,
  };
}
