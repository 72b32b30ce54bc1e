import HapticFeedback from 'react-native-haptic-feedback';
import type {Haptics} from '../haptics';

export function createHaptics(): Haptics {
  return {
    // Phones are silenced at night, and the app has its own haptics setting.
    playPulse: () =>
      HapticFeedback.trigger('impactMedium', {
        ignoreAndroidSystemSettings: true,
      }),
  };
}
