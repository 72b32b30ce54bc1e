import fc from 'fast-check';
import {detectCry} from '../../../test/cry/detectCry';
import {
  concatenateSignals,
  createSilence,
  mixSignals,
} from '../../../test/cry/signal';
import {synthesizeCry} from '../../../test/cry/synthesizeCry';
import {synthesizeWhiteNoise} from '../../../test/cry/synthesizeHousehold';
import {createCryDetector, type CryEvent} from './cryDetector';
import {MIN_LEVEL_DBFS} from './level';
import {LEVEL_THRESHOLDS_DBFS, SENSITIVITIES} from './sensitivity';

const cry = synthesizeCry({durationSec: 6, levelDbfs: -20});

function expectStartWithin5Sec(samples: Float32Array): void {
  const [firstEvent] = detectCry(samples, 'medium');
  expect(firstEvent?.type).toBe('started');
  expect(firstEvent.timeSec).toBeLessThanOrEqual(5);
}

function listBoundaryTypes(events: CryEvent[]): string[] {
  return events.map(event => event.type).filter(type => type !== 'continued');
}

describe('a cry', () => {
  it.each([280, 450, 650])('at %d Hz is detected within 5 s', pitchHz => {
    expectStartWithin5Sec(
      synthesizeCry({durationSec: 6, levelDbfs: -20, pitchHz}),
    );
  });

  it('is detected whatever its rhythm and its offset from the frames', () => {
    fc.assert(
      fc.property(fc.nat(1000), fc.nat(4000), (seed, offset) => {
        expectStartWithin5Sec(
          concatenateSignals([
            new Float32Array(offset),
            synthesizeCry({durationSec: 5, levelDbfs: -20, seed}),
          ]),
        );
      }),
      {seed: 1, numRuns: 8},
    );
  });

  it('is detected over white noise 5 dB below it', () => {
    expectStartWithin5Sec(
      mixSignals(cry, synthesizeWhiteNoise({durationSec: 6, levelDbfs: -25})),
    );
  });

  it('is detected when it overloads the microphone', () => {
    expectStartWithin5Sec(
      cry.map(sample => Math.max(-1, Math.min(1, 20 * sample))),
    );
  });

  it.each([NaN, Infinity])('is detected after a %d sample', sample => {
    expectStartWithin5Sec(concatenateSignals([Float32Array.of(sample), cry]));
  });

  it.each(SENSITIVITIES)(
    'is detected 3 dB above the %s threshold',
    sensitivity => {
      const levelDbfs = LEVEL_THRESHOLDS_DBFS[sensitivity] + 3;
      const events = detectCry(
        synthesizeCry({durationSec: 6, levelDbfs}),
        sensitivity,
      );

      expect(listBoundaryTypes(events)).toEqual(['started']);
    },
  );

  it.each(SENSITIVITIES)(
    'is ignored 3 dB below the %s threshold',
    sensitivity => {
      const levelDbfs = LEVEL_THRESHOLDS_DBFS[sensitivity] - 3;

      expect(
        detectCry(synthesizeCry({durationSec: 6, levelDbfs}), sensitivity),
      ).toEqual([]);
    },
  );

  it('is ignored when it lasts only 1 s', () => {
    const samples = concatenateSignals([
      createSilence(2),
      synthesizeCry({durationSec: 1, levelDbfs: -20}),
      createSilence(5),
    ]);

    expect(detectCry(samples, 'high')).toEqual([]);
  });
});

describe('an episode', () => {
  it('spans a pause of 10 s', () => {
    const samples = concatenateSignals([
      cry,
      createSilence(10),
      cry,
      createSilence(21),
    ]);

    expect(listBoundaryTypes(detectCry(samples, 'medium'))).toEqual([
      'started',
      'ended',
    ]);
  });

  it('is followed by a new one after a pause of 25 s', () => {
    const samples = concatenateSignals([cry, createSilence(25), cry]);

    expect(listBoundaryTypes(detectCry(samples, 'medium'))).toEqual([
      'started',
      'ended',
      'started',
    ]);
  });

  it('reports the duration of the crying alone', () => {
    const samples = concatenateSignals([
      createSilence(7),
      cry,
      createSilence(21),
    ]);

    expect(detectCry(samples, 'medium').pop()).toMatchObject({
      type: 'ended',
      durationSec: expect.closeTo(6, 0),
    });
  });

  it('ends while white noise keeps playing', () => {
    const samples = mixSignals(
      concatenateSignals([cry, createSilence(21)]),
      synthesizeWhiteNoise({durationSec: 5, levelDbfs: -28}),
    );

    expect(detectCry(samples, 'medium').pop()).toMatchObject({
      type: 'ended',
      durationSec: expect.closeTo(6, 0),
    });
  });
});

describe('streaming', () => {
  const expectedEvents = createCryDetector('medium').processBlock(cry);

  it('gives the same events for any block lengths', () => {
    const blockLengthLists = fc.array(fc.integer({min: 1, max: 20_000}), {
      minLength: 1,
    });
    fc.assert(
      fc.property(blockLengthLists, blockLengths => {
        const detector = createCryDetector('medium');
        const events: CryEvent[] = [];
        for (let offset = 0, index = 0; offset < cry.length; index++) {
          const blockLength = blockLengths[index % blockLengths.length];
          events.push(
            ...detector.processBlock(
              cry.subarray(offset, offset + blockLength),
            ),
          );
          offset += blockLength;
        }

        expect(events).toEqual(expectedEvents);
      }),
      {seed: 1, numRuns: 15, examples: [[[1]]]},
    );
  });

  it('lets the caller reuse the block', () => {
    const detector = createCryDetector('medium');
    const block = new Float32Array(250);
    const events: CryEvent[] = [];

    for (let offset = 0; offset < cry.length; offset += block.length) {
      block.set(cry.subarray(offset, offset + block.length));
      events.push(...detector.processBlock(block));
    }

    expect(events).toEqual(expectedEvents);
  });

  it('leaves the block unchanged', () => {
    const block = cry.slice();

    createCryDetector('medium').processBlock(block);

    expect(block).toEqual(cry);
  });
});

describe('getLevelDbfs', () => {
  it('is the minimum level before any audio', () => {
    expect(createCryDetector('medium').getLevelDbfs()).toBe(MIN_LEVEL_DBFS);
  });

  it.each([-60, -32, -10])(
    'is the RMS level of the last second, at %d dBFS',
    levelDbfs => {
      const detector = createCryDetector('medium');

      detector.processBlock(cry);
      detector.processBlock(synthesizeWhiteNoise({durationSec: 1, levelDbfs}));

      expect(detector.getLevelDbfs()).toBeCloseTo(levelDbfs);
    },
  );
});
