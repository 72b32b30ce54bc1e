// The library's own mock, plus the members of version 0.13 that it lacks.
import * as libraryMock from 'react-native-audio-api/mock';

export const {AudioBuffer, AudioContext, AudioRecorder} = libraryMock;

type Listener = (event: object) => void;

const listeners = new Map<string, Listener>();

function addListener(eventName: string, listener: Listener) {
  listeners.set(eventName, listener);
}

/** Calls the listener that was added last for `eventName`. */
export function emitEvent(eventName: string, event: object = {}) {
  listeners.get(eventName)?.(event);
}

export const ConstantSourceNode = jest.fn(
  (...args: ConstructorParameters<typeof libraryMock.ConstantSourceNode>) =>
    new libraryMock.ConstantSourceNode(...args),
);

export const decodeAudioData = jest.fn(
  async () =>
    new AudioBuffer({numberOfChannels: 2, length: 1000, sampleRate: 48_000}),
);

export const AudioManager = {
  setAudioSessionOptions: jest.fn(),
  setAudioSessionActivity: jest.fn(async () => {}),
  observeAudioInterruptions: jest.fn(),
  addSystemEventListener: addListener,
};

export const PlaybackNotificationManager = {
  show: jest.fn(async () => {}),
  hide: jest.fn(async () => {}),
  enableControl: jest.fn(async () => {}),
  addEventListener: addListener,
};

export const RecordingNotificationManager = {
  show: jest.fn(async () => {}),
  hide: jest.fn(async () => {}),
  addEventListener: addListener,
};
