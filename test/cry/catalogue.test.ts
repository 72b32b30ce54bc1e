import {OfflineAudioContext} from 'node-web-audio-api';
import {SAMPLE_RATE_HZ} from '../../scripts/sounds/dsp/signal';
import catalogue from '../../src/assets/sounds/catalogue.json';
import {DETECTOR_SAMPLE_RATE} from '../../src/domain/cry/cryDetector';
import {decodeLoop} from '../sounds/decodeAudio';
import {detectCry} from './detectCry';
import {
  concatenateSignals,
  convertToSampleCount,
  createSilence,
  mixSignals,
  scaleToLevel,
} from './signal';
import {synthesizeCry} from './synthesizeCry';

const SOOTHING_SOUND_IDS = ['white_noise', 'heartbeat', 'shushing'];
const DECIMATION_FACTOR = SAMPLE_RATE_HZ / DETECTOR_SAMPLE_RATE;

/** One loop as the recorder delivers it: mono, low-passed and decimated. */
async function captureLoop(soundId: string): Promise<Float32Array> {
  const channels = await decodeLoop(soundId);
  const sampleCount = channels[0].length;
  const context = new OfflineAudioContext(1, sampleCount, SAMPLE_RATE_HZ);
  const buffer = context.createBuffer(
    channels.length,
    sampleCount,
    SAMPLE_RATE_HZ,
  );
  channels.forEach((samples, index) =>
    buffer.copyToChannel(new Float32Array(samples), index),
  );
  const source = context.createBufferSource();
  source.buffer = buffer;
  const lowPassFilter = context.createBiquadFilter();
  lowPassFilter.frequency.value = DETECTOR_SAMPLE_RATE / 2;
  source.connect(lowPassFilter).connect(context.destination);
  source.start();

  const mono = new Float32Array(sampleCount);
  (await context.startRendering()).copyFromChannel(mono, 0);
  return mono.filter((_, index) => index % DECIMATION_FACTOR === 0);
}

it.each(catalogue.map(sound => sound.id))(
  '%s triggers no detection at high sensitivity',
  async soundId => {
    const loop = await captureLoop(soundId);
    const loopRestart = loop.subarray(0, convertToSampleCount(5));

    const events = detectCry(
      concatenateSignals([createSilence(1), loop, loopRestart]),
      'high',
    );

    expect(events).toEqual([]);
  },
);

describe('the soothing mix at -25 dBFS', () => {
  let soothingMix: Float32Array;

  beforeAll(async () => {
    const loops = await Promise.all(SOOTHING_SOUND_IDS.map(captureLoop));
    soothingMix = scaleToLevel(
      loops.reduce(mixSignals, createSilence(40)),
      -25,
    );
  });

  it('triggers no detection at high sensitivity', () => {
    expect(detectCry(soothingMix, 'high')).toEqual([]);
  });

  it('does not mask a cry 5 dB above it', () => {
    const cry = synthesizeCry({durationSec: 6, levelDbfs: -20});

    const events = detectCry(mixSignals(cry, soothingMix), 'medium');

    expect(events[0]?.type).toBe('started');
  });
});
