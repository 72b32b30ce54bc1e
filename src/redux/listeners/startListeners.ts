import {createSoundCache} from '../../audio/soundCache';
import {startAlarmListener} from './alarmListener';
import {startAlarmSoundListener} from './alarmSoundListener';
import {startAudioReleaseListener} from './audioReleaseListener';
import {startAudioSessionListener} from './audioSessionListener';
import {startFocusListener} from './focusListener';
import {startLifecycleListener} from './lifecycleListener';
import type {ListenerContext} from './listenerContext';
import {startMediaControlsListener} from './mediaControlsListener';
import {startMonitorListener} from './monitorListener';
import {startPlayerListener} from './playerListener';

/**
 * Starts the side effects, once the stored data is in the store. Listeners run
 * in this order, so the audio session is configured before a source starts.
 */
export function startListeners(context: ListenerContext) {
  const soundCache = createSoundCache(context.services.audioOutput);

  startLifecycleListener(context);
  const {syncAudioSession} = startAudioSessionListener(context);
  startAudioReleaseListener(context);
  startMediaControlsListener(context);
  startPlayerListener(context, soundCache);
  startAlarmSoundListener(context, soundCache);
  startMonitorListener(context, syncAudioSession);
  startFocusListener(context);
  startAlarmListener(context);
}
