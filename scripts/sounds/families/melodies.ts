import {addEvent} from '../dsp/events';
import {createSilence, type Loop} from '../dsp/loop';
import {renderStrike, type Mode} from '../dsp/modal';
import {applyReverb} from '../dsp/reverb';
import {
  balanceChannels,
  toDecibels,
  type Channels,
  type Signal,
} from '../dsp/signal';
import {createResponse} from '../dsp/spectrum';
import {HARP_PARTS, MUSIC_BOX_PARTS, type Part} from './scores';

const PITCH_CLASSES = [
  'C',
  'Db',
  'D',
  'Eb',
  'E',
  'F',
  'Gb',
  'G',
  'Ab',
  'A',
  'Bb',
  'B',
];
const HARP_HARMONIC_COUNT = 14;
/** Where the string is plucked, as a fraction of its length. */
const PLUCK_POSITION = 0.38;
const getSoundboardGain = createResponse({
  80: -8,
  220: 0,
  600: 1,
  2000: -2,
  6000: -16,
});

/** Converts a name such as "Bb4" to its equal-tempered frequency. */
function getNoteHz(name: string): number {
  const pitchClass = PITCH_CLASSES.indexOf(name.slice(0, -1));
  if (pitchClass === -1) {
    throw new Error(
      `Note name "${name}" must be one of ${PITCH_CLASSES.join(', ')} and an octave digit`,
    );
  }
  const octave = Number(name.slice(-1));
  return 440 * 2 ** (octave - 4 + (pitchClass - 9) / 12);
}

/** A steel tine is a cantilever: a pure tone with brief, very high overtones. */
function renderTine(fundamentalHz: number): Signal {
  const decaySeconds = 1.1 * Math.sqrt(700 / fundamentalHz);
  const modes: Mode[] = [
    {ratio: 1, levelDb: 0, decaySeconds},
    {ratio: 2, levelDb: -20, decaySeconds: 0.5 * decaySeconds},
    {ratio: 3, levelDb: -30, decaySeconds: 0.3 * decaySeconds},
    {ratio: 6.27, levelDb: -17, decaySeconds: 0.16 * decaySeconds},
    {ratio: 17.55, levelDb: -28, decaySeconds: 0.02},
  ];
  return renderStrike({fundamentalHz, modes, attackSeconds: 0.0015});
}

/** A plucked string, whose higher harmonics are weaker and die sooner. */
function renderHarpString(fundamentalHz: number): Signal {
  const modes = Array.from({length: HARP_HARMONIC_COUNT}, (_, index): Mode => {
    const order = index + 1;
    const pluckGain =
      Math.abs(Math.sin(Math.PI * order * PLUCK_POSITION)) / order ** 1.25;
    return {
      ratio: order * Math.sqrt(1 + 0.00005 * order ** 2),
      levelDb: toDecibels(pluckGain * getSoundboardGain(order * fundamentalHz)),
      decaySeconds: (1.5 * Math.sqrt(260 / fundamentalHz)) / order,
      // The string vibrates in two planes, at slightly different pitches.
      beatHz: 0.0012 * order * fundamentalHz,
    };
  });
  return renderStrike({fundamentalHz, modes, attackSeconds: 0.003});
}

/** Plays `parts` once per loop, with slightly uneven timing and touch. */
function renderScore(
  loop: Loop,
  parts: Part[],
  renderNote: (frequencyHz: number) => Signal,
  channelCount: 1 | 2,
): Channels {
  const {random} = loop;
  const channels = createSilence(loop, channelCount);
  for (const {notes, gain} of parts) {
    const steps = notes.split(/[\s|]+/).filter(Boolean);
    steps.forEach((name, step) => {
      if (name !== '-') {
        const frequencyHz = getNoteHz(name);
        addEvent(channels, renderNote(frequencyHz), {
          startSeconds:
            (step / steps.length) * loop.seconds +
            random.drawUniform([0.02, 0.045]),
          gain: gain * random.drawGain(1),
          pan: 0.3 * Math.log2(frequencyHz / 300),
        });
      }
    });
  }
  return channels;
}

export function renderMusicBox(loop: Loop): Channels {
  const dry = renderScore(loop, MUSIC_BOX_PARTS, renderTine, 1);
  return applyReverb(loop, dry, {decaySeconds: 1.4, wetDb: -14});
}

export function renderSlowHarp(loop: Loop): Channels {
  const dry = renderScore(loop, HARP_PARTS, renderHarpString, 2);
  const body = applyReverb(loop, dry, {decaySeconds: 0.12, wetDb: -4});
  return balanceChannels(
    applyReverb(loop, body, {decaySeconds: 2.6, wetDb: -9}),
  );
}
