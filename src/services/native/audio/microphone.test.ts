import {
  AudioRecorder,
  emitEvent,
  RecordingNotificationManager,
} from '../../../../test/native/audioApiMock';
import {setPlatform} from '../../../../test/native/setPlatform';
import {createMicrophone} from './microphone';

jest.mock('react-native-audio-api', () =>
  require('../../../../test/native/audioApiMock'),
);

const startRecorder = jest.spyOn(AudioRecorder.prototype, 'start');
const stopRecorder = jest.spyOn(AudioRecorder.prototype, 'stop');
const onAudioReady = jest.spyOn(AudioRecorder.prototype, 'onAudioReady');

function createFixture() {
  const audioOutput = {resume: jest.fn(async () => {})};
  const options = {
    sampleRate: 16_000,
    onSamples: jest.fn(),
    onStopRequest: jest.fn(),
  };
  return {audioOutput, options, microphone: createMicrophone(audioOutput)};
}

beforeEach(() => jest.clearAllMocks());

it('asks for mono blocks of 0.1 s at the given rate', async () => {
  const {microphone, options} = createFixture();

  await microphone.start(options);

  expect(onAudioReady.mock.lastCall?.[0]).toEqual({
    sampleRate: 16_000,
    bufferLength: 1600,
    channelCount: 1,
  });
});

it('delivers the samples of each block', async () => {
  const {microphone, options} = createFixture();
  const samples = new Float32Array([0.25, -0.25]);
  await microphone.start(options);

  onAudioReady.mock.lastCall?.[1]({buffer: {getChannelData: () => samples}});

  expect(options.onSamples).toHaveBeenCalledWith(samples);
});

it('rejects when the recorder reports an error', async () => {
  const {microphone, options} = createFixture();
  startRecorder.mockResolvedValueOnce({status: 'error', message: 'No input'});

  await expect(microphone.start(options)).rejects.toThrow('No input');
});

it('restarts iOS playback after a failed start', async () => {
  const {audioOutput, microphone, options} = createFixture();
  startRecorder.mockResolvedValueOnce({status: 'error', message: 'No input'});

  await Promise.allSettled([microphone.start(options)]);

  expect(audioOutput.resume).toHaveBeenCalledTimes(1);
});

it('stops without an error when it is not capturing', async () => {
  const {microphone} = createFixture();
  stopRecorder.mockResolvedValueOnce({status: 'error', message: 'Idle'});

  await expect(microphone.stop()).resolves.toBeUndefined();
});

it('uses no recording notification on iOS, which would reject it', async () => {
  const {microphone, options} = createFixture();

  await microphone.start(options);
  await microphone.stop();

  expect(RecordingNotificationManager.show).not.toHaveBeenCalled();
  expect(RecordingNotificationManager.hide).not.toHaveBeenCalled();
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('restarts the recorder and keeps the foreground service', async () => {
    const {microphone, options} = createFixture();
    await microphone.start(options);
    jest.clearAllMocks();

    await microphone.start(options);

    expect(stopRecorder).toHaveBeenCalledTimes(1);
    expect(AudioRecorder.isRecordingOngoing()).toBe(true);
    expect(RecordingNotificationManager.hide).not.toHaveBeenCalled();
  });

  it("treats the notification's only action as a stop request", async () => {
    const {microphone, options} = createFixture();
    await microphone.start(options);

    emitEvent('recordingNotificationPause');

    expect(RecordingNotificationManager.show).toHaveBeenCalledWith(
      expect.objectContaining({pauseActionTitle: 'Stop listening'}),
    );
    expect(options.onStopRequest).toHaveBeenCalledTimes(1);
  });

  it('ends the recording and its notification on stop', async () => {
    const {microphone, options} = createFixture();
    await microphone.start(options);

    await microphone.stop();

    expect(AudioRecorder.isRecordingOngoing()).toBe(false);
    expect(RecordingNotificationManager.hide).toHaveBeenCalledTimes(1);
  });
});
