import {
  createDrift,
  createGainDrift,
  createGate,
  getFadeGain,
} from '../dsp/curves';
import {addEvent, divideLoop} from '../dsp/events';
import {createSilence, type Loop} from '../dsp/loop';
import {createStereoNoise} from '../dsp/noise';
import type {Random} from '../dsp/random';
import {applyReverb} from '../dsp/reverb';
import {
  applyEnvelope,
  mixLayers,
  SAMPLE_RATE_HZ,
  sampleCurve,
  TWO_PI,
  type Channels,
  type Layer,
  type Signal,
} from '../dsp/signal';
import {applySpectrum, type Spectrum} from '../dsp/spectrum';
import {
  composeBlackbird,
  composeChaffinch,
  composeGreatTit,
  composeRobin,
  composeWillowWarbler,
  type Song,
  type Syllable,
} from './birdSongs';

interface Bird {
  composePhrase: Song;
  phraseCount: number;
  distanceMetres: number;
  pan: number;
}

const BIRDS: Bird[] = [
  {
    composePhrase: composeBlackbird,
    phraseCount: 9,
    distanceMetres: 12,
    pan: -0.4,
  },
  {composePhrase: composeRobin, phraseCount: 8, distanceMetres: 17, pan: 0.6},
  {
    composePhrase: composeWillowWarbler,
    phraseCount: 5,
    distanceMetres: 20,
    pan: 0.15,
  },
  {
    composePhrase: composeChaffinch,
    phraseCount: 6,
    distanceMetres: 26,
    pan: -0.75,
  },
  {
    composePhrase: composeGreatTit,
    phraseCount: 6,
    distanceMetres: 38,
    pan: 0.8,
  },
  {
    composePhrase: composeBlackbird,
    phraseCount: 11,
    distanceMetres: 48,
    pan: 0.5,
  },
  {composePhrase: composeRobin, phraseCount: 13, distanceMetres: 55, pan: -0.6},
  {
    composePhrase: composeChaffinch,
    phraseCount: 9,
    distanceMetres: 70,
    pan: 0.1,
  },
];
const FOREST_AIR: Spectrum = {
  25: -14,
  90: 0,
  300: -9,
  1000: -17,
  4000: -28,
  16000: -52,
};
const BURR_DEPTH = 0.06;

function getContourHz(contourHz: number[], progress: number): number {
  const position = progress * (contourHz.length - 1);
  const index = Math.floor(position);
  return (
    contourHz[index] +
    (contourHz[index + 1] - contourHz[index]) * getFadeGain(position - index)
  );
}

/** The syrinx gives a nearly pure tone, slightly unsteady in pitch and level. */
function renderSyllable(
  random: Random,
  {contourHz, durationMs, burrHz = 0}: Syllable,
): Signal {
  const note = {seconds: durationMs / 1000, random};
  const getGate = createGate(
    note.seconds,
    0.25 * note.seconds,
    0.35 * note.seconds,
  );
  const getJitter = createDrift(note, 150);
  const getShimmer = createGainDrift(note, 40, 3);
  let phase = 0;
  return sampleCurve(note.seconds, seconds => {
    const burr = Math.sin(TWO_PI * burrHz * seconds);
    const bend = 1 + BURR_DEPTH * burr + 0.008 * getJitter(seconds);
    phase +=
      (TWO_PI * bend * getContourHz(contourHz, seconds / note.seconds)) /
      SAMPLE_RATE_HZ;
    const tone = Math.sin(phase) + 0.04 * Math.sin(2 * phase);
    return tone * getGate(seconds) * getShimmer(seconds) * (1 + 0.4 * burr);
  });
}

/** Distance makes a bird quieter, duller and more reverberant. */
function renderBird(
  loop: Loop,
  {composePhrase, phraseCount, distanceMetres, pan}: Bird,
): Layer {
  const {random} = loop;
  const dry = createSilence(loop, 2);
  const offsetSeconds = random.drawUniform([0, loop.seconds]);
  for (const slot of divideLoop(loop, phraseCount, 0.3, offsetSeconds)) {
    const phraseGain = random.drawGain(1.5);
    let startSeconds = slot.startSeconds;
    for (const syllable of composePhrase(random)) {
      const gain = phraseGain * (syllable.gain ?? 1);
      addEvent(dry, renderSyllable(random, syllable), {
        startSeconds,
        gain,
        pan,
      });
      startSeconds += (syllable.durationMs + syllable.gapMs) / 1000;
    }
  }
  const absorbed = applySpectrum(dry, {
    2500: 0,
    8000: -4 - 0.15 * distanceMetres,
    16000: -36,
  });
  const spreadingDb = 20 * Math.log10(distanceMetres);
  return {
    channels: applyReverb(loop, absorbed, {
      decaySeconds: 1.3,
      wetDb: spreadingDb - 31,
    }),
    levelDb: -0.85 * spreadingDb,
  };
}

export function renderMorningBirds(loop: Loop): Channels {
  const air = applyEnvelope(
    createStereoNoise(loop, FOREST_AIR),
    createGainDrift(loop, 0.2, 2),
  );
  return mixLayers([
    {
      channels: mixLayers(BIRDS.map(bird => renderBird(loop, bird))),
      levelDb: 0,
    },
    {channels: air, levelDb: -7},
  ]);
}
