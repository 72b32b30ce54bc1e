import {divideLoop, scatterEvents} from '../dsp/events';
import {renderBubble} from '../dsp/grains';
import type {Loop} from '../dsp/loop';
import {
  createStereoNoise,
  createTurbulentNoise,
  type Turbulence,
} from '../dsp/noise';
import {
  applyEnvelope,
  mixLayers,
  type Channels,
  type Curve,
} from '../dsp/signal';
import type {Spectrum} from '../dsp/spectrum';
import {createSwellEnvelope} from '../dsp/swells';

interface Wave {
  breakSeconds: number;
  size: number;
  /** The crest breaks along the shore, so it reaches one ear this much later. */
  rightLagSeconds: number;
}

/** One part of every wave, timed from the moment at which it breaks. */
interface Stage {
  spectrum: Spectrum;
  delaySeconds: number;
  attackSeconds: number;
  decaySeconds: number;
  levelDb: number;
}

const WAVE_COUNT = 6;
const TUMBLING: Turbulence = {rateHz: 4, depthDb: 4};
const SURGE: Stage = {
  spectrum: {25: -30, 110: -2, 250: 0, 600: -8, 2000: -26, 8000: -56},
  delaySeconds: 0,
  attackSeconds: 2.4,
  decaySeconds: 1.5,
  levelDb: -2,
};
const BREAKER: Stage = {
  spectrum: {
    50: -30,
    250: -2,
    500: 0,
    1000: -3,
    2000: -9,
    4000: -18,
    16000: -50,
  },
  delaySeconds: 0.5,
  attackSeconds: 1.2,
  decaySeconds: 1.8,
  levelDb: 0,
};
const FOAM: Stage = {
  spectrum: {150: -30, 1000: -2, 2000: 0, 4000: -5, 8000: -14, 16000: -36},
  delaySeconds: 2,
  attackSeconds: 2,
  decaySeconds: 1.8,
  levelDb: -7,
};
const DISTANT_SURF: Spectrum = {
  25: -26,
  120: -2,
  300: 0,
  1000: -8,
  4000: -24,
  16000: -56,
};

/** `side` is -1 for the left ear, 0 for the centre and 1 for the right ear. */
function createStageEnvelope(
  loop: Loop,
  waves: Wave[],
  stage: Stage,
  side: number,
): Curve {
  const swells = waves.map(({breakSeconds, size, rightLagSeconds}) => ({
    peakSeconds:
      breakSeconds + stage.delaySeconds + (side * rightLagSeconds) / 2,
    attackSeconds: stage.attackSeconds,
    decaySeconds: stage.decaySeconds * (0.3 + size),
    gain: size,
  }));
  return createSwellEnvelope(loop, swells, 0.04);
}

function renderStage(loop: Loop, waves: Wave[], stage: Stage): Channels {
  return createTurbulentNoise(loop, stage.spectrum, TUMBLING).flatMap(
    (noise, channel) => {
      const getSwell = createStageEnvelope(loop, waves, stage, 2 * channel - 1);
      return applyEnvelope([noise], getSwell);
    },
  );
}

export function renderOceanWaves(loop: Loop): Channels {
  const {random} = loop;
  const waves = divideLoop(loop, WAVE_COUNT, 0.2, 1).flatMap(slot => [
    {
      breakSeconds: slot.startSeconds,
      size: random.drawUniform([0.7, 1]),
      rightLagSeconds: random.drawUniform([-0.6, 0.6]),
    },
    {
      breakSeconds: slot.startSeconds + random.drawUniform([1.5, 4]),
      size: random.drawUniform([0.15, 0.35]),
      rightLagSeconds: random.drawUniform([-1, 1]),
    },
  ]);
  const getFoam = createStageEnvelope(loop, waves, FOAM, 0);
  const bubbles = scatterEvents(loop, {
    ratePerSecond: 900,
    getDensity: getFoam,
    levelDeviationDb: 5,
    renderEvent: () => renderBubble(random, [700, 6000]),
  });
  return mixLayers([
    ...[SURGE, BREAKER, FOAM].map(stage => ({
      channels: renderStage(loop, waves, stage),
      levelDb: stage.levelDb,
    })),
    {channels: applyEnvelope(bubbles, getFoam), levelDb: -19},
    {channels: createStereoNoise(loop, DISTANT_SURF), levelDb: -11},
  ]);
}
