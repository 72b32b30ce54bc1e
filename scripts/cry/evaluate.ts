import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {DETECTOR_SAMPLE_RATE} from '../../src/domain/cry/cryDetector';
import {computeMeanSquare, convertToDbfs} from '../../src/domain/cry/level';
import {
  SENSITIVITIES,
  type Sensitivity,
} from '../../src/domain/cry/sensitivity';
import {detectCry} from '../../test/cry/detectCry';
import {
  concatenateSignals,
  createSilence,
  mixSignals,
} from '../../test/cry/signal';
import {synthesizePinkNoise} from '../../test/cry/synthesizeHousehold';
import {readWav} from './readWav';

/** What is done to every clip before the detector receives it. */
export type Condition = {gainDb: number; pinkNoiseSnrDb: number | null};

export type ClipResult = {fileName: string; detectedAt: Sensitivity[]};

export type Evaluation = {cry: ClipResult[]; other: ClipResult[]};

export type Rates = {recall: number; falseTriggerRate: number};

const TRAILING_SILENCE_SEC = 1;

function assertDirectory(directory: string): void {
  if (!statSync(directory, {throwIfNoEntry: false})?.isDirectory()) {
    throw new Error(`Directory not found: ${directory}`);
  }
}

function listWavFiles(directory: string): string[] {
  assertDirectory(directory);
  const filePaths: string[] = [];
  for (const name of readdirSync(directory).sort()) {
    const filePath = path.join(directory, name);
    if (/^[^.].*\.wav$/i.test(name)) {
      filePaths.push(filePath);
    } else {
      console.warn(`Ignored ${filePath}: hidden, or not named *.wav`);
    }
  }
  if (filePaths.length === 0) {
    throw new Error(`No WAV files in ${directory}`);
  }
  return filePaths;
}

function addPinkNoise(
  samples: Float32Array,
  snrDb: number,
  seed: number,
): Float32Array {
  const noise = synthesizePinkNoise({
    durationSec: samples.length / DETECTOR_SAMPLE_RATE,
    levelDbfs: convertToDbfs(computeMeanSquare(samples)) - snrDb,
    seed,
  });
  return mixSignals(samples, noise);
}

/** Clips at full scale, as a microphone does. */
function applyGain(samples: Float32Array, gainDb: number): Float32Array {
  const gain = 10 ** (gainDb / 20);
  return samples.map(sample => Math.max(-1, Math.min(1, sample * gain)));
}

function evaluateClips(
  filePaths: string[],
  {gainDb, pinkNoiseSnrDb}: Condition,
): ClipResult[] {
  return filePaths.map((filePath, index) => {
    const clip = readWav(filePath);
    const noisyClip =
      pinkNoiseSnrDb === null
        ? clip
        : addPinkNoise(clip, pinkNoiseSnrDb, index);
    const samples = concatenateSignals([
      applyGain(noisyClip, gainDb),
      createSilence(TRAILING_SILENCE_SEC),
    ]);
    return {
      fileName: path.basename(filePath),
      detectedAt: SENSITIVITIES.filter(
        sensitivity => detectCry(samples, sensitivity).length > 0,
      ),
    };
  });
}

/** Evaluates the WAV files in `directory`/cry and `directory`/other. */
export function evaluateDirectory(
  directory: string,
  condition: Condition,
): Evaluation {
  assertDirectory(directory);
  const cryFilePaths = listWavFiles(path.join(directory, 'cry'));
  const otherFilePaths = listWavFiles(path.join(directory, 'other'));
  return {
    cry: evaluateClips(cryFilePaths, condition),
    other: evaluateClips(otherFilePaths, condition),
  };
}

export function countDetections(
  results: ClipResult[],
  sensitivity: Sensitivity,
): number {
  return results.filter(result => result.detectedAt.includes(sensitivity))
    .length;
}

export function computeRates(
  {cry, other}: Evaluation,
  sensitivity: Sensitivity,
): Rates {
  return {
    recall: countDetections(cry, sensitivity) / cry.length,
    falseTriggerRate: countDetections(other, sensitivity) / other.length,
  };
}
