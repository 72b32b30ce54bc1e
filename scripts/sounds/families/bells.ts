import {addEvent, divideLoop, drawOnsets} from '../dsp/events';
import {createSilence, type Loop} from '../dsp/loop';
import {renderStrike, type Mode} from '../dsp/modal';
import {createStereoNoise} from '../dsp/noise';
import {applyReverb} from '../dsp/reverb';
import {applyEnvelope, mixLayers, TWO_PI, type Channels} from '../dsp/signal';
import type {Spectrum} from '../dsp/spectrum';
import {createWindSpeed} from './wind';

const BOWL_MODES: Mode[] = [
  {ratio: 1, levelDb: 0, decaySeconds: 8, beatHz: 0.9},
  {ratio: 2.81, levelDb: -2, decaySeconds: 6, beatHz: 1.7},
  {ratio: 5.33, levelDb: -9, decaySeconds: 3.4, beatHz: 2.6},
  {ratio: 8.5, levelDb: -19, decaySeconds: 1.7, beatHz: 3.9},
  {ratio: 12.3, levelDb: -29, decaySeconds: 0.8, beatHz: 4.7},
  {ratio: 16.6, levelDb: -38, decaySeconds: 0.4},
];
const DEEP_BOWL_MODES: Mode[] = [
  {ratio: 1, levelDb: 0, decaySeconds: 10, beatHz: 0.7},
  {ratio: 2.93, levelDb: 0, decaySeconds: 9, beatHz: 1.2},
  {ratio: 5.7, levelDb: -7, decaySeconds: 6, beatHz: 2.1},
  {ratio: 9.2, levelDb: -15, decaySeconds: 3.5, beatHz: 2.9},
  {ratio: 13.4, levelDb: -25, decaySeconds: 1.8, beatHz: 3.6},
  {ratio: 18.2, levelDb: -35, decaySeconds: 0.9},
];
/** The bending modes of a tube that is free at both ends. */
const TUBE_MODES: Mode[] = [
  {ratio: 1, levelDb: 0, decaySeconds: 2.2, beatHz: 2.3},
  {ratio: 2.72, levelDb: -4, decaySeconds: 1.1, beatHz: 4.1},
  {ratio: 5.24, levelDb: -12, decaySeconds: 0.3, beatHz: 3.1},
  {ratio: 8.45, levelDb: -22, decaySeconds: 0.1},
];
/** D major pentatonic, in the order in which the tubes hang around the clapper. */
const TUBES_HZ = [1174.7, 1760, 1318.5, 1975.5, 1480, 987.8];
const BREEZE: Spectrum = {30: -16, 150: 0, 600: -5, 3000: -20, 16000: -50};

/** Strikes each of `fundamentalsHz` in turn, while the earlier bowls still ring. */
function renderBowls(
  loop: Loop,
  modes: Mode[],
  fundamentalsHz: number[],
  attackSeconds: number,
): Channels {
  const {random} = loop;
  const channels = createSilence(loop, 2);
  divideLoop(loop, fundamentalsHz.length, 0.1, 0.05).forEach(
    ({startSeconds}, index) => {
      const struckModes = modes.map(mode => ({
        ...mode,
        levelDb: mode.levelDb + random.drawUniform([-2, 2]),
        beatHz:
          mode.beatHz &&
          mode.beatHz * Math.sqrt(fundamentalsHz[index] / fundamentalsHz[0]),
      }));
      // The beats reach each ear out of phase, so the tone seems to circle.
      channels.forEach((signal, channel) => {
        const strike = renderStrike({
          fundamentalHz: fundamentalsHz[index],
          modes: struckModes,
          attackSeconds,
          beatPhase: channel === 0 ? -0.8 : 0.8,
        });
        addEvent([signal], strike, {startSeconds});
      });
    },
  );
  return applyReverb(loop, channels, {decaySeconds: 2.5, wetDb: -14});
}

export function renderSingingBowl(loop: Loop): Channels {
  return renderBowls(loop, BOWL_MODES, [196, 196, 294, 196], 0.02);
}

export function renderDeepSingingBowl(loop: Loop): Channels {
  return renderBowls(loop, DEEP_BOWL_MODES, [110, 82.5, 110, 110], 0.04);
}

export function renderWindChimes(loop: Loop): Channels {
  const {random} = loop;
  const getSpeed = createWindSpeed(loop);
  const chimes = createSilence(loop, 2);
  let tube = 0;
  for (const startSeconds of drawOnsets(
    loop,
    seconds => 3.6 * getSpeed(seconds) ** 2.5,
  )) {
    // The clapper rebounds to a neighbouring or an opposite tube.
    tube = (tube + random.drawItem([1, 1, 3, 5])) % TUBES_HZ.length;
    const modes = TUBE_MODES.map(mode => ({
      ...mode,
      levelDb: mode.levelDb + random.drawUniform([-4, 2]),
    }));
    addEvent(
      chimes,
      renderStrike({
        fundamentalHz: TUBES_HZ[tube],
        modes,
        attackSeconds: 0.0006,
      }),
      {
        startSeconds,
        gain: getSpeed(startSeconds) * random.drawLogUniform([0.2, 1]),
        pan: 0.7 * Math.cos((TWO_PI * tube) / TUBES_HZ.length),
      },
    );
  }
  const breeze = applyEnvelope(
    createStereoNoise(loop, BREEZE),
    seconds => getSpeed(seconds) ** 2,
  );
  return mixLayers([
    {
      channels: applyReverb(loop, chimes, {decaySeconds: 1.2, wetDb: -12}),
      levelDb: 0,
    },
    {channels: breeze, levelDb: -17},
  ]);
}
