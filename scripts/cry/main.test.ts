import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {WaveFile} from 'wavefile';
import {DETECTOR_SAMPLE_RATE} from '../../src/domain/cry/cryDetector';
import {synthesizeCry} from '../../test/cry/synthesizeCry';
import {synthesizeBreathing} from '../../test/cry/synthesizeHousehold';

const cry = synthesizeCry({durationSec: 4, levelDbfs: -29});
const breathing = synthesizeBreathing({durationSec: 4, levelDbfs: -20});
let directory: string;

function writeClip(relativePath: string, samples: Float32Array): void {
  const wav = new WaveFile();
  wav.fromScratch(1, DETECTOR_SAMPLE_RATE, '32f', samples);
  writeFileSync(path.join(directory, relativePath), wav.toBuffer());
}

function runEvaluation(...options: string[]) {
  const args = [
    '--import',
    'tsx',
    path.join(__dirname, 'main.ts'),
    directory,
    ...options,
  ];
  return spawnSync(process.execPath, args, {encoding: 'utf8'});
}

function readRates(...options: string[]) {
  const lines = runEvaluation(...options)
    .stdout.trim()
    .split('\n');
  return JSON.parse(lines[lines.length - 1]);
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'evaluate-cry-'));
  mkdirSync(path.join(directory, 'cry'));
  mkdirSync(path.join(directory, 'other'));
  writeClip('cry/cry.wav', cry);
  writeClip('other/breathing.WAV', breathing);
});

afterEach(() => rmSync(directory, {recursive: true}));

it('prints the rates of each sensitivity as its last line', () => {
  writeClip('other/mislabelled.wav', cry);

  expect(readRates()).toEqual({
    low: {recall: 0, falseTriggerRate: 0},
    medium: {recall: 1, falseTriggerRate: 0.5},
    high: {recall: 1, falseTriggerRate: 0.5},
  });
});

it('amplifies the clips by --gain', () => {
  expect(readRates('--gain=9').low.recall).toBe(1);
});

it('masks the clips at a negative --pink-noise-snr', () => {
  expect(readRates('--pink-noise-snr=-20').high.recall).toBe(0);
});

it('fails and names an unreadable file', () => {
  writeFileSync(path.join(directory, 'other/broken.wav'), 'not audio');

  expect(runEvaluation()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/Cannot read WAV file .*broken\.wav/),
  });
});

it('fails and names a missing directory', () => {
  rmSync(path.join(directory, 'other'), {recursive: true});

  expect(runEvaluation()).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/Directory not found: .*other/),
  });
});

it('fails when a directory has no WAV files', () => {
  rmSync(path.join(directory, 'cry/cry.wav'));

  expect(runEvaluation()).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/No WAV files in .*cry/),
  });
});

it('fails when --gain is not a number', () => {
  expect(runEvaluation('--gain=loud')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--gain must be a number'),
  });
});

it('warns of a file that it ignores', () => {
  writeFileSync(path.join(directory, 'cry/clip.mp3'), '');

  expect(runEvaluation().stderr).toMatch(/Ignored .*clip\.mp3/);
});
