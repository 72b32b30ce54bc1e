import * as library from 'react-native-audio-api/mock';
import {ConstantSourceNode} from '../../../../test/native/audioApiMock';
import {setPlatform} from '../../../../test/native/setPlatform';
import {setAudioTimeout} from '../../../audio/audioTimeout';
import {createGainStage} from '../../../audio/gainStage';
import {getSound, SOUND_SAMPLE_RATE} from '../../../domain/catalogue';
import type {AudioOutput} from '../../audioOutput';
import {createAudioOutput} from './audioOutput';

jest.mock('react-native-audio-api', () =>
  require('../../../../test/native/audioApiMock'),
);
jest.mock('react-native-fs', () =>
  require('../../../../test/native/fileSystemMock'),
);

type Ending = {onEnded: (() => void) | null};

const contextPrototype = library.AudioContext.prototype;
const resume = jest.spyOn(contextPrototype, 'resume');
const close = jest.spyOn(contextPrototype, 'close');
const createGain = jest.spyOn(contextPrototype, 'createGain');
const createBufferSource = jest.spyOn(contextPrototype, 'createBufferSource');
const getContextTime = jest.spyOn(
  library.BaseAudioContext.prototype,
  'currentTime',
  'get',
);
const connect = jest.spyOn(library.AudioNode.prototype, 'connect');
const start = jest.spyOn(library.AudioScheduledSourceNode.prototype, 'start');
const stop = jest.spyOn(library.AudioScheduledSourceNode.prototype, 'stop');
const rampTo = jest.spyOn(
  library.AudioParam.prototype,
  'linearRampToValueAtTime',
);

async function createSource(output: AudioOutput) {
  const onEnded = jest.fn();
  const sound = await output.decodeSound(getSound('gentle_rain'));
  const source = sound.createSource(onEnded);
  const node: library.AudioBufferSourceNode & Ending =
    createBufferSource.mock.results.at(-1)!.value;
  return {source, node, onEnded};
}

/** Renders `durationSec` in one stream, and closes it. */
async function runStream(output: AudioOutput, durationSec: number) {
  await output.resume();
  getContextTime.mockReturnValue(durationSec);
  await output.suspend();
  getContextTime.mockReturnValue(0);
}

beforeEach(() => {
  jest.clearAllMocks();
  getContextTime.mockReturnValue(0);
});

describe('streams', () => {
  it('builds the idle graph without a library context', () => {
    const {context} = createAudioOutput();

    createGainStage(context, context.destination, 0);

    expect(createGain).not.toHaveBeenCalled();
  });

  it('runs at the sample rate of the sounds', async () => {
    await createAudioOutput().resume();

    expect(resume.mock.contexts[0].sampleRate).toBe(SOUND_SAMPLE_RATE);
  });

  it('opens a new context after each suspension', async () => {
    const output = createAudioOutput();

    await runStream(output, 10);
    await output.resume();

    expect(close.mock.contexts).toEqual([resume.mock.contexts[0]]);
    expect(resume.mock.contexts[1]).not.toBe(resume.mock.contexts[0]);
  });

  it.each([
    ['android', 2],
    ['ios', 1],
  ] as const)(
    'on %s, has used %d context(s) after retrying a failed resume',
    async (os, contextCount) => {
      setPlatform(os);
      const output = createAudioOutput();
      resume.mockRejectedValueOnce(new Error('Failed to resume'));

      await expect(output.resume()).rejects.toThrow('Failed to resume');
      await output.resume();

      expect(new Set(resume.mock.contexts).size).toBe(contextCount);
    },
  );

  it('continues the clock in the next stream', async () => {
    const output = createAudioOutput();

    await runStream(output, 100);
    await output.resume();
    getContextTime.mockReturnValue(5);

    expect(output.context.currentTime).toBe(105);
  });

  it('schedules ramps and stops on the clock of the current stream', async () => {
    const output = createAudioOutput();
    const {context} = output;
    const stage = createGainStage(context, context.destination, 1);
    await runStream(output, 100);
    await output.resume();

    stage.scheduleRamps([{delaySec: 30, gain: 0}]);
    setAudioTimeout(output, 60_000, jest.fn());

    expect(rampTo).toHaveBeenCalledWith(0, 30);
    expect(stop).toHaveBeenCalledWith(60);
  });

  it('rebuilds a chain of gains in the next stream, at their last levels', async () => {
    const output = createAudioOutput();
    const {context} = output;
    const master = createGainStage(context, context.destination, 0);
    const fade = createGainStage(context, master.node, 0.5);
    master.scheduleRamps([{delaySec: 1, gain: 0.25}]);
    await runStream(output, 100);
    jest.clearAllMocks();

    const {source, node} = await createSource(output);
    source.connect(fade.node);

    const [fadeNode, masterNode] = createGain.mock.results.map(
      ({value}) => value,
    );
    const getTarget = (from: library.AudioNode) =>
      connect.mock.calls[connect.mock.contexts.indexOf(from)][0];
    expect(getTarget(node)).toBe(fadeNode);
    expect(getTarget(fadeNode)).toBe(masterNode);
    expect(getTarget(masterNode)).toBe(node.context.destination);
    expect([fadeNode.gain.value, masterNode.gain.value]).toEqual([0.5, 0.25]);
  });
});

describe('buffer sources', () => {
  it('reports the size of the float32 samples', async () => {
    const sound = await createAudioOutput().decodeSound(
      getSound('gentle_rain'),
    );

    expect(sound.byteLength).toBe(1000 * 2 * 4);
  });

  it('holds a start back until the output has resumed', async () => {
    const output = createAudioOutput();
    const {source} = await createSource(output);

    source.start(0, 0.5);
    expect(start).not.toHaveBeenCalled();
    await output.resume();

    expect(start).toHaveBeenCalledWith(0, 0.5);
  });

  it('passes the loop points on', async () => {
    const {source, node} = await createSource(createAudioOutput());

    Object.assign(source, {loop: true, loopStart: 0.5, loopEnd: 40});
    source.start(0);

    expect([node.loop, node.loopStart, node.loopEnd]).toEqual([true, 0.5, 40]);
  });

  it('leaves the library node no reference to the decoded sound', async () => {
    const {node} = await createSource(createAudioOutput());

    expect(() => node.buffer?.length).toThrow('revoked');
  });

  it('releases its samples and its callback when it ends', async () => {
    const {node, onEnded} = await createSource(createAudioOutput());

    node.onEnded?.();

    expect(onEnded).toHaveBeenCalledTimes(1);
    expect([node.buffer, node.onEnded]).toEqual([null, null]);
  });

  it('ends when its stream closes', async () => {
    const output = createAudioOutput();
    const {onEnded} = await createSource(output);

    await output.suspend();

    expect(onEnded).toHaveBeenCalledTimes(1);
  });

  it('does not end a second time when its stream closes', async () => {
    const output = createAudioOutput();
    const {node, onEnded} = await createSource(output);

    node.onEnded?.();
    await output.suspend();

    expect(onEnded).toHaveBeenCalledTimes(1);
  });
});

describe('silent sources', () => {
  const getNode = (): library.ConstantSourceNode & Ending =>
    ConstantSourceNode.mock.results[0].value;

  it('is created with an offset of 0', () => {
    createAudioOutput().createSilentSource(jest.fn());

    expect(ConstantSourceNode.mock.calls[0][1]).toEqual({offset: 0});
  });

  it('reports its end', () => {
    const onEnded = jest.fn();
    createAudioOutput().createSilentSource(onEnded);

    getNode().onEnded?.();

    expect(onEnded).toHaveBeenCalledTimes(1);
  });

  it('is released without reporting an end when its stream closes', async () => {
    const output = createAudioOutput();
    const onEnded = jest.fn();
    output.createSilentSource(onEnded);

    await output.suspend();

    expect(onEnded).not.toHaveBeenCalled();
    expect(getNode().onEnded).toBeNull();
  });
});
