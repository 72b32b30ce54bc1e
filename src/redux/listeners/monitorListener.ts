import {DETECTOR_SAMPLE_RATE} from '../../domain/cry/cryDetector';
import {SECOND_MS} from '../../domain/time';
import {selectIsRinging} from '../selectors/alarmSelectors';
import {selectIsMonitorOn} from '../selectors/monitorSelectors';
import {serializeTask} from '../serializeTask';
import {openAudio, setRecording} from '../slices/audioSlice';
import {
  setMicrophoneStatus,
  type MicrophoneStatus,
} from '../slices/monitorSlice';
import {createCryResponder} from './cryResponder';
import {createDeadlineTimer} from './deadlineTimer';
import type {ListenerContext} from './listenerContext';
import {createMonitorWatchdog} from './monitorWatchdog';

/** With no audio for this long, the microphone counts as lost and is restarted. */
const STALL_TIMEOUT_MS = 3 * SECOND_MS;
/** With nobody watching the status, checking less often saves battery. */
const BACKGROUND_CHECK_INTERVAL_MS = 20 * SECOND_MS;

/** Runs the microphone while the monitor is on, and reports whether audio is arriving. */
export function startMonitorListener(
  context: ListenerContext,
  syncAudioSession: () => Promise<void>,
) {
  const {services, dispatch, getState, watchState} = context;
  const cryResponder = createCryResponder(context);
  const watchdog = createMonitorWatchdog(context);
  const stallTimer = createDeadlineTimer(context, checkForStall);
  let lastAudioAt = 0;

  const isCaptureExpected = () =>
    selectIsMonitorOn(getState()) && !getState().audio.isInterrupted;

  function updateStatus(status: MicrophoneStatus) {
    if (selectIsMonitorOn(getState()) && getState().monitor.status !== status) {
      dispatch(setMicrophoneStatus(status));
    }
  }

  function handleSamples(samples: Float32Array) {
    // Android delivers exact zeros while another app has the microphone.
    if (samples.every(sample => sample === 0)) {
      return;
    }
    if (!isCaptureExpected()) {
      // The watchdog's tone must not replace an alarm notification that has taken the audio.
      if (selectIsRinging(getState())) {
        watchdog.postpone();
      }
      return;
    }
    lastAudioAt = Date.now();
    updateStatus('listening');
    watchdog.postpone();
    cryResponder.processSamples(samples);
  }

  function scheduleStallCheck() {
    const intervalMs = getState().app.isInForeground
      ? STALL_TIMEOUT_MS
      : BACKGROUND_CHECK_INTERVAL_MS;
    stallTimer.setDeadline(
      isCaptureExpected() ? Date.now() + intervalMs : null,
    );
  }

  function checkForStall() {
    if (Date.now() - lastAudioAt < STALL_TIMEOUT_MS) {
      scheduleStallCheck();
    } else if (isCaptureExpected()) {
      updateStatus('lost');
      syncMicrophone();
    }
  }

  const syncMicrophone = serializeTask(async () => {
    stallTimer.setDeadline(null);
    cryResponder.reset();
    if (!selectIsMonitorOn(getState())) {
      // iOS must stop the recorder before its session leaves the recording category.
      await services.microphone
        .stop()
        .finally(() => dispatch(setRecording(false)));
    } else if (isCaptureExpected()) {
      dispatch(setRecording(true));
      await syncAudioSession();
      await services.microphone
        .start({
          sampleRate: DETECTOR_SAMPLE_RATE,
          onSamples: handleSamples,
          onStopRequest: () => dispatch(setMicrophoneStatus('off')),
        })
        .catch(() => updateStatus('lost'));
      scheduleStallCheck();
    }
  });

  watchState(selectIsMonitorOn, isOn =>
    isOn ? watchdog.start() : watchdog.stop(),
  );

  watchState(
    state => [
      selectIsMonitorOn(state),
      selectIsMonitorOn(state) && state.audio.isInterrupted,
    ],
    () => {
      updateStatus('starting');
      return syncMicrophone();
    },
  );

  // On Android an alarm notification takes the audio focus, and may never return it.
  watchState(selectIsRinging, isRinging => {
    if (!isRinging && selectIsMonitorOn(getState())) {
      dispatch(openAudio());
    }
  });

  watchState(
    state => state.app.isInForeground,
    isInForeground => {
      if (isInForeground && getState().monitor.status === 'listening') {
        checkForStall();
      }
    },
  );
}
