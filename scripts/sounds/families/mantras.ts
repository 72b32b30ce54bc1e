import {createGate} from '../dsp/curves';
import {addEvent, divideLoop} from '../dsp/events';
import {createSilence, type Loop} from '../dsp/loop';
import {createMonoNoise} from '../dsp/noise';
import {applyReverb} from '../dsp/reverb';
import {
  applyEnvelope,
  mixLayers,
  type Channels,
  type Signal,
} from '../dsp/signal';
import {applySpectrum, type Spectrum} from '../dsp/spectrum';
import {renderUtterance, type Keyframe, type Phoneme} from '../dsp/voice';
import {renderInhalation} from './breath';

interface Syllable {
  keyframes: Keyframe[];
  pitchHz: number;
  startsWithSibilant?: boolean;
}

const VOWEL = {
  bandwidthsHz: [80, 90, 130, 180, 250],
  voicing: 1,
  aspiration: 0.025,
};
const AH: Phoneme = {
  ...VOWEL,
  formantsHz: [640, 1050, 2500, 3300, 4200],
  voicing: 0.8,
};
const OH: Phoneme = {...VOWEL, formantsHz: [450, 780, 2550, 3250, 4200]};
const OO: Phoneme = {...VOWEL, formantsHz: [340, 700, 2400, 3200, 4200]};
/** With the lips closed, the nose damps every formant but the first. */
const MM: Phoneme = {
  formantsHz: [260, 1050, 2200, 3200, 4200],
  bandwidthsHz: [90, 400, 350, 700, 900],
  voicing: 0.9,
  aspiration: 0.01,
};
const SILENT = {voicing: 0, aspiration: 0};

const OM: Keyframe[] = [
  [0, {...AH, ...SILENT}],
  [0.05, AH],
  [0.16, OH],
  [0.38, OH],
  [0.52, OO],
  [0.57, MM],
  [0.84, {...MM, voicing: 0.75}],
  [1, {...MM, ...SILENT}],
];
const SO: Keyframe[] = [
  [0, {...OH, ...SILENT}],
  [0.04, {...OH, ...SILENT, formantsHz: [350, 1300, 2550, 3300, 4200]}],
  [0.09, OH],
  [0.7, {...OH, voicing: 0.9}],
  [1, {...OO, ...SILENT}],
];
const HUM: Keyframe[] = [
  [0, {...AH, ...SILENT}],
  [0.04, {...AH, voicing: 0, aspiration: 0.25}],
  [0.1, AH],
  [0.26, {...AH, formantsHz: [560, 1000, 2500, 3300, 4200]}],
  [0.34, MM],
  [0.8, {...MM, voicing: 0.8}],
  [1, {...MM, ...SILENT}],
];

/** A leader in front, two more low voices, and two an octave above. */
const CHOIR = [
  {pitchRatio: 1, formantScale: 0.97, gain: 1, pan: 0},
  {pitchRatio: 1.003, formantScale: 1.02, gain: 0.45, pan: -0.7},
  {pitchRatio: 0.997, formantScale: 0.93, gain: 0.45, pan: 0.7},
  {pitchRatio: 2.003, formantScale: 1.13, gain: 0.22, pan: 0.45},
  {pitchRatio: 1.996, formantScale: 1.17, gain: 0.18, pan: -0.45},
];
/** The head radiates the upper formants forwards, which makes vowels distinct. */
const PRESENCE: Spectrum = {900: 0, 2500: 8, 4000: 6, 6000: 0};
const SIBILANT: Spectrum = {
  1000: -36,
  3500: -14,
  5500: 0,
  7500: -3,
  16000: -30,
};
const SIBILANT_SECONDS = 0.34;
const SIBILANT_GAIN = 0.07;
const BREATH_SECONDS = 1.1;

function renderSibilant({random}: Loop): Signal {
  const noise = createMonoNoise({seconds: SIBILANT_SECONDS, random}, SIBILANT);
  return applyEnvelope(noise, createGate(SIBILANT_SECONDS, 0.16, 0.1))[0];
}

/** The choir sings each syllable on one breath, never quite together. */
function renderChant(
  loop: Loop,
  syllables: Syllable[],
  repeatCount: number,
): Channels {
  const {random} = loop;
  const voices = createSilence(loop, 2);
  const breaths = createSilence(loop, 2);
  const slots = divideLoop(loop, repeatCount * syllables.length, 0.05, -0.45);
  slots.forEach((slot, index) => {
    const syllable = syllables[index % syllables.length];
    for (const {pitchRatio, formantScale, gain, pan} of CHOIR) {
      const startSeconds = slot.startSeconds + random.drawUniform([0, 0.14]);
      const seconds =
        slot.durationSeconds - BREATH_SECONDS + random.drawUniform([-0.2, 0.2]);
      const singer = {pitchHz: syllable.pitchHz * pitchRatio, formantScale};
      const utterance = renderUtterance(
        {seconds, random},
        singer,
        syllable.keyframes,
      );
      addEvent(voices, utterance, {startSeconds, gain, pan});
      if (syllable.startsWithSibilant) {
        addEvent(voices, renderSibilant(loop), {
          startSeconds,
          gain: gain * SIBILANT_GAIN,
          pan,
        });
      }
      addEvent(breaths, renderInhalation(random, 0.8 * BREATH_SECONDS), {
        startSeconds: startSeconds - 0.9 * BREATH_SECONDS,
        gain,
        pan,
      });
    }
  });
  const dry = mixLayers([
    {channels: applySpectrum(voices, PRESENCE), levelDb: 0},
    {channels: breaths, levelDb: -34},
  ]);
  return applyReverb(loop, dry, {decaySeconds: 3.6, wetDb: -7});
}

export function renderOmMantra(loop: Loop): Channels {
  return renderChant(loop, [{keyframes: OM, pitchHz: 123.5}], 5);
}

export function renderSoHumMantra(loop: Loop): Channels {
  const syllables = [
    {keyframes: SO, pitchHz: 138.6, startsWithSibilant: true},
    {keyframes: HUM, pitchHz: 123.5},
  ];
  return renderChant(loop, syllables, 4);
}
