import {
  Platform,
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Raises a low media volume, and shows the activity over the lock screen. */
  beginRinging(): Promise<void>;
  endRinging(): Promise<void>;
  setNavigationBarHidden(isHidden: boolean): void;
  /** Audio is about to move from headphones to the speaker. */
  readonly onAudioBecomingNoisy: CodegenTypes.EventEmitter<void>;
  /** A press on the playback notification of Android 12 and older: true for Play, false for Pause. */
  readonly onPlaybackButton: CodegenTypes.EventEmitter<boolean>;
}

/** Implemented by MoonlullModule.kt. Null on iOS. */
export const androidModule =
  Platform.OS === 'android'
    ? TurboModuleRegistry.getEnforcing<Spec>('MoonlullAndroid')
    : null;
