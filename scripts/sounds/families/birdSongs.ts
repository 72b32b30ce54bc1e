import type {Random} from '../dsp/random';

export interface Syllable {
  /** Pitches that the note passes through, evenly spaced in time. */
  contourHz: number[];
  durationMs: number;
  gapMs: number;
  gain?: number;
  /** Rate of the rapid pitch modulation that makes a note burry. */
  burrHz?: number;
}

/** Composes one phrase; no two calls give the same one. */
export type Song = (random: Random) => Syllable[];

function repeatSyllable(
  count: number,
  create: (progress: number) => Syllable,
): Syllable[] {
  return Array.from({length: count}, (_, index) => create(index / count));
}

function drawWarble(
  random: Random,
  centreHz: number,
  durationMs: number,
): Syllable {
  return {
    contourHz: Array.from(
      {length: random.drawInteger([3, 5])},
      () => centreHz * random.drawLogUniform([0.84, 1.19]),
    ),
    durationMs,
    gapMs: random.drawUniform([25, 90]),
    gain: random.drawUniform([0.55, 1]),
    burrHz: random.drawItem([0, 0, random.drawUniform([45, 110])]),
  };
}

/** Low fluted notes, then a quiet high twitter. */
export const composeBlackbird: Song = random => [
  ...repeatSyllable(random.drawInteger([4, 7]), () =>
    drawWarble(
      random,
      random.drawLogUniform([1750, 2800]),
      random.drawUniform([110, 280]),
    ),
  ),
  ...repeatSyllable(random.drawInteger([2, 5]), () => ({
    ...drawWarble(random, random.drawLogUniform([4000, 6000]), 60),
    gain: 0.25,
  })),
];

/** Thin warbles that alternate between a high and a low register. */
export const composeRobin: Song = random =>
  Array.from({length: random.drawInteger([4, 6])}, (_, index) => {
    const centreHz = random.drawLogUniform(
      index % 2 ? [2700, 3700] : [4400, 6000],
    );
    const motif = drawWarble(random, centreHz, random.drawUniform([50, 150]));
    return repeatSyllable(random.drawInteger([1, 4]), () => motif);
  }).flat();

/** A trill that steps down and ends in a flourish. */
export const composeChaffinch: Song = random => [
  ...[5200, 4300, 3400].flatMap((centreHz, section) =>
    repeatSyllable(random.drawInteger([4, 6]), progress => ({
      contourHz: [1.25 * centreHz, centreHz, 0.75 * centreHz, 0.85 * centreHz],
      durationMs: 50 + 8 * section,
      gapMs: 45 - 8 * section,
      gain: 0.35 + 0.22 * (section + progress),
    })),
  ),
  {contourHz: [2800, 4800, 5400], durationMs: 90, gapMs: 20},
  {contourHz: [4800, 3600, 2500], durationMs: 170, gapMs: 0, burrHz: 90},
];

/** A see-saw of two notes. */
export const composeGreatTit: Song = random =>
  Array.from({length: random.drawInteger([3, 6])}, () => [
    {contourHz: [5400, 4900, 4850, 4700], durationMs: 90, gapMs: 45, gain: 0.7},
    {
      contourHz: [3700, 3450, 3450, 3350],
      durationMs: 120,
      gapMs: random.drawUniform([110, 135]),
    },
  ]).flat();

/** A falling cascade of slurred notes that swells and fades. */
export const composeWillowWarbler: Song = random =>
  repeatSyllable(random.drawInteger([12, 17]), progress => {
    const centreHz =
      (5200 - 2400 * progress) * random.drawUniform([0.96, 1.04]);
    return {
      contourHz: [1.15 * centreHz, 0.85 * centreHz, centreHz, 1.08 * centreHz],
      durationMs: 80 + 60 * progress,
      gapMs: 55,
      gain: 0.3 + 0.7 * Math.sin(Math.PI * progress),
    };
  });
