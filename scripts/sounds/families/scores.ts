export interface Part {
  /** Equally spaced steps: a note name, or "-" for none. "|" ends a bar. */
  notes: string;
  gain: number;
}

/** A lullaby in F major and 3/4 time. */
export const MUSIC_BOX_PARTS: Part[] = [
  {
    gain: 1,
    notes: `
      A5 - - G5 F5 - | C6 - - - A5 - | Bb5 - D6 - C6 Bb5 | A5 - - - - - |
      F5 - - G5 A5 - | D5 - F5 - Bb5 - | A5 - G5 - D5 F5 | G5 - - - - - |
      A5 - - C6 F6 - | E6 - C6 - A5 - | D6 - - C6 Bb5 D6 | C6 - - - A5 - |
      Bb5 - G5 - D5 - | F5 - - A5 C6 - | Bb5 - G5 - E5 G5 | F5 - - - - - |
    `,
  },
  {
    gain: 0.5,
    notes: `
      F4 C5 - | A4 C5 F5 | Bb4 D5 F5 | F4 C5 F5 |
      D4 A4 D5 | Bb3 F4 D5 | G4 Bb4 - | C4 G4 E5 |
      F4 C5 F5 | A4 C5 E5 | Bb4 D5 F5 | A4 C5 F5 |
      G4 Bb4 - | C4 A4 F5 | C4 G4 Bb4 | F4 A4 C5 |
    `,
  },
];

/** A slow air in E flat major, over broken chords. */
export const HARP_PARTS: Part[] = [
  {
    gain: 1,
    notes: `
      G4 - - Bb4 | C5 - Bb4 - | Eb5 - C5 - | Bb4 - - - |
      Ab4 - C5 - | Bb4 - G4 - | C5 - Eb5 F5 | D5 - - - |
      Eb5 - G5 - | F5 Eb5 C5 - | Bb4 - F4 - | G4 - - - |
    `,
  },
  {
    gain: 0.55,
    notes: `
      Eb3 Bb3 Eb4 F4 G4 Eb4 - - | C3 G3 C4 Eb4 - G4 Eb4 - |
      Ab2 Eb3 Ab3 C4 - Eb4 Ab4 - | Eb3 Bb3 Eb4 G4 F4 Eb4 - - |
      F3 C4 Eb4 F4 - Eb4 C4 - | G3 Bb3 D4 F4 - D4 Bb3 - |
      Ab2 Eb3 Ab3 C4 - Ab4 - - | Bb2 F3 Bb3 D4 F4 Bb4 - - |
      C3 G3 C4 Eb4 - G4 C5 - | Ab2 Eb3 - C4 - Ab4 Eb4 - |
      Bb2 F3 Bb3 C4 - D4 Bb3 - | Eb3 Bb3 Eb4 Bb3 G3 Bb3 Eb4 F4 |
    `,
  },
];
