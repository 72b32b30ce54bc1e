import {Platform} from 'react-native';
import {AudioManager, type IOSOption} from 'react-native-audio-api';
import type {AudioSession} from '../../audioSession';
import {androidModule} from '../specs/NativeMoonlullAndroid';

/** Without these, `playAndRecord` uses the earpiece and drops a Bluetooth speaker. */
const RECORDING_OPTIONS: IOSOption[] = [
  'defaultToSpeaker',
  'allowBluetoothA2DP',
];

export function createAudioSession(): AudioSession {
  return {
    async activate({isRecording, isMixedWithOthers}) {
      const mixingOptions: IOSOption[] = isMixedWithOthers
        ? ['mixWithOthers']
        : [];
      AudioManager.setAudioSessionOptions({
        iosCategory: isRecording ? 'playAndRecord' : 'playback',
        iosMode: 'default',
        iosOptions: [
          ...(isRecording ? RECORDING_OPTIONS : []),
          ...mixingOptions,
        ],
        // While recording, iOS otherwise mutes notification sounds, alarms included.
        iosAllowHaptics: isRecording,
      });
      // On Android, true requests the audio focus and false abandons it.
      AudioManager.observeAudioInterruptions(
        Platform.OS === 'ios' || !isMixedWithOthers,
      );
      await AudioManager.setAudioSessionActivity(true);
    },
    async deactivate() {
      AudioManager.observeAudioInterruptions(false);
      await AudioManager.setAudioSessionActivity(false);
    },
    onInterruption(handler) {
      AudioManager.addSystemEventListener(
        'interruption',
        ({type, shouldResume}) =>
          handler(type === 'began' ? {type} : {type, shouldResume}),
      );
    },
    onHeadphonesDisconnect(handler) {
      // The library reports route changes on iOS only.
      AudioManager.addSystemEventListener('routeChange', ({reason}) => {
        if (reason === 'OldDeviceUnavailable') {
          handler();
        }
      });
      androidModule?.onAudioBecomingNoisy(handler);
    },
  };
}
