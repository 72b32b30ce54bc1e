// Stands in for both files in src/services/native/specs.

export const androidModule = {
  beginRinging: jest.fn(async () => {}),
  endRinging: jest.fn(async () => {}),
  setNavigationBarHidden: jest.fn(),
  onAudioBecomingNoisy: jest.fn(),
  onPlaybackButton: jest.fn(),
};

export const iosModule = {
  extendBackgroundExecution: jest.fn(),
  onTimeChange: jest.fn(),
};
