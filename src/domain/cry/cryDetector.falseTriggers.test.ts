import fc from 'fast-check';
import {detectCry} from '../../../test/cry/detectCry';
import {
  concatenateSignals,
  createSilence,
  mixSignals,
} from '../../../test/cry/signal';
import {synthesizeCry} from '../../../test/cry/synthesizeCry';
import {
  synthesizeBreathing,
  synthesizePinkNoise,
  synthesizeRustling,
  synthesizeTone,
  synthesizeWhiteNoise,
} from '../../../test/cry/synthesizeHousehold';
import type {CryEvent} from './cryDetector';

describe('no detection at high sensitivity', () => {
  const options = {durationSec: 10, levelDbfs: -20};

  function detectAfterSilence(samples: Float32Array): CryEvent[] {
    return detectCry(concatenateSignals([createSilence(1), samples]), 'high');
  }

  it.each([
    ['breathing', synthesizeBreathing],
    ['rustling', synthesizeRustling],
    ['white noise', synthesizeWhiteNoise],
    ['pink noise', synthesizePinkNoise],
  ])('for %s', (_, synthesizeSound) => {
    expect(detectAfterSilence(synthesizeSound(options))).toEqual([]);
  });

  it('for any steady tone in the cry band', () => {
    const pitches = fc.integer({min: 250, max: 700});
    const harmonicCounts = fc.integer({min: 1, max: 6});
    fc.assert(
      fc.property(pitches, harmonicCounts, (pitchHz, harmonicCount) => {
        const tone = synthesizeTone({
          durationSec: 4,
          levelDbfs: -20,
          getPitchHz: () => pitchHz,
          harmonicCount,
        });

        expect(detectAfterSilence(tone)).toEqual([]);
      }),
      {seed: 1, numRuns: 15},
    );
  });

  it('for a steady tone in white noise', () => {
    const tone = synthesizeTone({...options, getPitchHz: () => 432});
    const noise = synthesizeWhiteNoise({...options, levelDbfs: -25});

    expect(detectAfterSilence(mixSignals(tone, noise))).toEqual([]);
  });

  it('for a wavering sine, like howling wind', () => {
    const getPitchHz = (timeSec: number) => 420 + 50 * Math.sin(5 * timeSec);

    expect(
      detectAfterSilence(synthesizeTone({...options, getPitchHz})),
    ).toEqual([]);
  });

  it.each([200, 900])('for a voice at %d Hz, outside the cry band', pitchHz => {
    expect(detectAfterSilence(synthesizeCry({...options, pitchHz}))).toEqual(
      [],
    );
  });
});
