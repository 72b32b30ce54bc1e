import path from 'node:path';
import {parseArgs} from 'node:util';
import {SENSITIVITIES} from '../../src/domain/cry/sensitivity';
import {
  computeRates,
  countDetections,
  evaluateDirectory,
  type Evaluation,
} from './evaluate';

const USAGE = `Usage: npm run --silent evaluate:cry -- DIRECTORY [options]

Runs the cry detector on the WAV files in DIRECTORY/cry and DIRECTORY/other.

  --pink-noise-snr=DB  add pink noise DB decibels below each clip's RMS level
  --gain=DB            amplify each clip, clipping at full scale
  --verbose            list each clip with the sensitivities that detect it
  --help               show this text`;

function parseDecibels(
  optionName: string,
  text: string | undefined,
): number | null {
  if (text === undefined) {
    return null;
  }
  const decibels = Number(text);
  if (text.trim() === '' || !Number.isFinite(decibels)) {
    throw new Error(`--${optionName} must be a number, but is "${text}"`);
  }
  return decibels;
}

function printClips(evaluation: Evaluation): void {
  for (const [label, results] of Object.entries(evaluation)) {
    for (const {fileName, detectedAt} of results) {
      console.log(`${label}/${fileName}: ${detectedAt.join(', ') || 'none'}`);
    }
  }
}

function printSummary(evaluation: Evaluation): void {
  const {cry, other} = evaluation;
  for (const sensitivity of SENSITIVITIES) {
    console.log(
      `${sensitivity}: ${countDetections(cry, sensitivity)} of ${cry.length} cries, ` +
        `${countDetections(other, sensitivity)} of ${other.length} other clips`,
    );
  }
  const rates = SENSITIVITIES.map(sensitivity => [
    sensitivity,
    computeRates(evaluation, sensitivity),
  ]);
  console.log(JSON.stringify(Object.fromEntries(rates)));
}

function main(): void {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      'pink-noise-snr': {type: 'string'},
      gain: {type: 'string'},
      verbose: {type: 'boolean'},
      help: {type: 'boolean'},
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (positionals.length !== 1) {
    throw new Error(`Expected exactly one DIRECTORY.\n\n${USAGE}`);
  }
  // npm runs scripts in the project root; INIT_CWD is the caller's directory.
  const directory = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const evaluation = evaluateDirectory(directory, {
    gainDb: parseDecibels('gain', values.gain) ?? 0,
    pinkNoiseSnrDb: parseDecibels('pink-noise-snr', values['pink-noise-snr']),
  });
  if (values.verbose) {
    printClips(evaluation);
  }
  printSummary(evaluation);
}

try {
  main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
