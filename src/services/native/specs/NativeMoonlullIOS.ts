import {
  Platform,
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Delays the app's suspension by up to 20 s. */
  extendBackgroundExecution(): void;
  /** The time zone or the system time has changed. */
  readonly onTimeChange: CodegenTypes.EventEmitter<void>;
}

/** Implemented by MoonlullModule.mm. Null on Android. */
export const iosModule =
  Platform.OS === 'ios'
    ? TurboModuleRegistry.getEnforcing<Spec>('MoonlullIOS')
    : null;
