import {Platform} from 'react-native';
import {
  AudioRecorder,
  RecordingNotificationManager,
  type Result,
} from 'react-native-audio-api';
import {t} from '../../../i18n/i18n';
import type {AudioOutput} from '../../audioOutput';
import type {Microphone} from '../../microphone';
import {NOTIFICATION_ICON} from '../notifications/androidResources';

const BLOCK_SEC = 0.1;

function throwOnError(result: Result<unknown>) {
  if (result.status === 'error') {
    throw new Error(`The recorder failed to start: ${result.message}`);
  }
}

/** Adds the microphone type to the foreground service. iOS has no such notification. */
async function showRecordingNotification() {
  if (Platform.OS === 'android') {
    await RecordingNotificationManager.show({
      title: t('monitor.isOn'),
      contentText: t('system.recordingMessage'),
      smallIconResourceName: NOTIFICATION_ICON,
      // The Pause action cannot be removed and the monitor has no paused state, so it serves as Stop.
      pauseActionTitle: t('monitor.stop'),
    });
  }
}

async function hideRecordingNotification() {
  if (Platform.OS === 'android') {
    await RecordingNotificationManager.hide();
  }
}

export function createMicrophone(
  audioOutput: Pick<AudioOutput, 'resume'>,
): Microphone {
  const recorder = new AudioRecorder();
  let requestStop: (() => void) | null = null;

  RecordingNotificationManager.addEventListener(
    'recordingNotificationPause',
    () => requestStop?.(),
  );

  async function stopRecorder() {
    recorder.clearOnAudioReady();
    // The only error result is that of a recorder that is already stopped.
    await recorder.stop();
  }

  return {
    async start({sampleRate, onSamples, onStopRequest}) {
      requestStop = onStopRequest;
      await stopRecorder();
      await showRecordingNotification();
      throwOnError(
        recorder.onAudioReady(
          {
            sampleRate,
            bufferLength: Math.round(sampleRate * BLOCK_SEC),
            channelCount: 1,
          },
          ({buffer}) => onSamples(buffer.getChannelData(0)),
        ),
      );
      const result = await recorder.start();
      if (result.status === 'error' && Platform.OS === 'ios') {
        // A failed start leaves the engine that it shares with playback stopped.
        await audioOutput.resume();
      }
      throwOnError(result);
    },
    async stop() {
      requestStop = null;
      await stopRecorder();
      await hideRecordingNotification();
    },
  };
}
