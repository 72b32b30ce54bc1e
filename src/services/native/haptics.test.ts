import HapticFeedback from 'react-native-haptic-feedback';
import {createHaptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

it("pulses also in Android's silent mode", () => {
  createHaptics().playPulse();

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactMedium', {
    ignoreAndroidSystemSettings: true,
  });
});
