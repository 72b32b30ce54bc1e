import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {WaveFile} from 'wavefile';
import {DETECTOR_SAMPLE_RATE} from '../../src/domain/cry/cryDetector';
import {computeMeanSquare, convertToDbfs} from '../../src/domain/cry/level';
import {readWav} from './readWav';

const DURATION_SEC = 0.1;
const directory = mkdtempSync(path.join(tmpdir(), 'read-wav-'));
const filePath = path.join(directory, 'clip.wav');

afterAll(() => rmSync(directory, {recursive: true}));

function createSine(frequencyHz: number, sampleRate: number): number[] {
  return Array.from(
    {length: DURATION_SEC * sampleRate},
    (_, index) =>
      0.5 * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
}

function encodeSample(sample: number, bitDepth: string): number {
  if (bitDepth === '32f' || bitDepth === '64') {
    return sample;
  }
  const zeroValue = bitDepth === '8' ? 128 : 0;
  return zeroValue + Math.round(sample * 2 ** (Number(bitDepth) - 1));
}

function writeWav(
  channels: number[][],
  sampleRate: number,
  bitDepth: string,
): void {
  const encoded = channels.map(channel =>
    channel.map(sample => encodeSample(sample, bitDepth)),
  );
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRate, bitDepth, encoded);
  writeFileSync(filePath, wav.toBuffer());
}

it.each([
  [8000, 1, '8'],
  [16000, 1, '16'],
  [44100, 2, '16'],
  [48000, 6, '24'],
  [22050, 2, '32'],
  [96000, 2, '32f'],
  [48000, 1, '64'],
])(
  'reads %d Hz, %d channels, bit depth %s',
  (sampleRate, channelCount, bitDepth) => {
    writeWav(
      Array(channelCount).fill(createSine(1000, sampleRate)),
      sampleRate,
      bitDepth,
    );
    const expected = createSine(1000, DETECTOR_SAMPLE_RATE);

    const error = readWav(filePath).map(
      (sample, index) => sample - expected[index],
    );

    expect(error).toHaveLength(expected.length);
    expect(convertToDbfs(computeMeanSquare(error))).toBeLessThan(-40);
  },
);

it('removes frequencies that would alias', () => {
  writeWav([createSine(15_500, 48000)], 48000, '16');

  expect(convertToDbfs(computeMeanSquare(readWav(filePath)))).toBeLessThan(-50);
});

it('rejects a file without samples', () => {
  writeWav([[]], 16000, '32f');

  expect(() => readWav(filePath)).toThrow('The file contains no samples');
});
