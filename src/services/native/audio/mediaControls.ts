import {Platform} from 'react-native';
import {
  PlaybackNotificationManager,
  type PlaybackControlName,
} from 'react-native-audio-api';
import type {MediaControls} from '../../mediaControls';
import {androidModule} from '../specs/NativeMoonlullAndroid';

const IOS_DEFAULT_CONTROLS: PlaybackControlName[] = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
];

/** Leaves only Play and Pause. The calls are sequential because iOS does not lock them. */
async function configureControls() {
  if (Platform.OS === 'android') {
    await PlaybackNotificationManager.enableControl('play', true);
    await PlaybackNotificationManager.enableControl('pause', true);
    return;
  }
  for (const control of IOS_DEFAULT_CONTROLS) {
    await PlaybackNotificationManager.enableControl(control, false);
  }
}

/** A drawable on Android, and a file in the iOS app bundle. */
function getArtwork() {
  return {uri: Platform.OS === 'android' ? 'now_playing' : 'now_playing.png'};
}

export function createMediaControls(): MediaControls {
  let isShown = false;

  return {
    async show({title, subtitle, isPlaying}) {
      const isFirstShow = !isShown;
      isShown = true;
      if (isFirstShow) {
        await configureControls();
      }
      await PlaybackNotificationManager.show({
        title,
        artist: subtitle,
        state: isPlaying ? 'playing' : 'paused',
        // iOS ignores `state`.
        speed: isPlaying ? 1 : 0,
        // Android loads the artwork on a thread that throws if `hide` overtakes it.
        ...(isFirstShow && {artwork: getArtwork()}),
      });
    },
    async hide() {
      // iOS rejects hiding what it has never shown.
      if (isShown) {
        isShown = false;
        await PlaybackNotificationManager.hide();
      }
    },
    onCommand(handler) {
      PlaybackNotificationManager.addEventListener(
        'playbackNotificationPlay',
        () => handler('play'),
      );
      PlaybackNotificationManager.addEventListener(
        'playbackNotificationPause',
        () => handler('pause'),
      );
      androidModule?.onPlaybackButton(isPlay =>
        handler(isPlay ? 'play' : 'pause'),
      );
    },
  };
}
