import {createGainDrift} from '../dsp/curves';
import {drawOnsets} from '../dsp/events';
import {quantizeFrequency, type Loop} from '../dsp/loop';
import {createStereoNoise, createTurbulentNoise} from '../dsp/noise';
import {createHum} from '../dsp/oscillator';
import {applyResonance} from '../dsp/resonator';
import {applyReverb, type Reverb} from '../dsp/reverb';
import {
  applyEnvelope,
  balanceChannels,
  mixLayers,
  TWO_PI,
  type Channels,
} from '../dsp/signal';
import type {Spectrum} from '../dsp/spectrum';
import {createSwellEnvelope} from '../dsp/swells';

const FAN_ROTATION_HZ = 19;
const FAN_BLADE_COUNT = 3;
/** The peaks are resonances of the housing and the grille. */
const FAN_AIR: Spectrum = {
  25: -14,
  90: 0,
  240: -5,
  350: 1,
  470: -6,
  780: -3,
  900: -7,
  1150: -6,
  1700: -15,
  2300: -15,
  4000: -25,
  16000: -54,
};
const FUSELAGE: Spectrum = {
  20: -16,
  70: -3,
  150: 0,
  300: -4,
  600: -10,
  1000: -16,
  2000: -28,
  4000: -44,
  16000: -76,
};
const CABIN_VENTS: Spectrum = {
  200: -16,
  700: 0,
  900: -5,
  1250: 1,
  1600: -7,
  2300: -3,
  2900: -13,
  3800: -11,
  6000: -25,
  16000: -48,
};
/** The whine of the turbofans, blurred by the air on its way into the cabin. */
const FAN_TONES = [
  {frequencyHz: 615, levelDb: -18},
  {frequencyHz: 1410, levelDb: -27},
  {frequencyHz: 2820, levelDb: -35},
];
/** A short, strong reverberation colours noise with the modes of an enclosure. */
const CABIN_MODES: Reverb = {decaySeconds: 0.07, wetDb: 6};
const ROAD_RUMBLE: Spectrum = {
  18: -12,
  45: 0,
  110: -1,
  170: -8,
  225: -4,
  320: -13,
  1000: -32,
  4000: -60,
};
const TYRE_TREAD: Spectrum = {
  100: -10,
  400: -2,
  850: 0,
  1500: -10,
  4000: -28,
  16000: -60,
};
const ROAD_JOINT: Spectrum = {20: -10, 60: 0, 150: -5, 500: -26, 3000: -66};
/** A 2.7 m wheelbase at 80 km/h. */
const AXLE_LAG_SECONDS = 0.12;

export function renderDeskFan(loop: Loop): Channels {
  const rotationHz = quantizeFrequency(loop, FAN_ROTATION_HZ);
  const bladeHz = FAN_BLADE_COUNT * rotationHz;
  const getDraught = createGainDrift(loop, 0.25, 0.6);
  const air = applyEnvelope(
    createStereoNoise(loop, FAN_AIR),
    seconds =>
      getDraught(seconds) *
      (1 +
        0.16 * Math.sin(TWO_PI * bladeHz * seconds) +
        0.07 * Math.sin(TWO_PI * rotationHz * seconds)),
  );
  const blades = createHum(loop, {
    fundamentalHz: bladeHz,
    harmonicLevelsDb: [-2, 0, -5, -8, -14, -11, -18],
    driftDb: 1.5,
  });
  const motor = createHum(loop, {
    fundamentalHz: 100,
    harmonicLevelsDb: [0, -9, -12, -18],
    driftDb: 0.5,
  });
  return mixLayers([
    {channels: air, levelDb: 0},
    {channels: blades, levelDb: -7},
    {channels: motor, levelDb: -15},
  ]);
}

export function renderAirplaneCabin(loop: Loop): Channels {
  const airflow = applyEnvelope(
    createStereoNoise(loop, FUSELAGE),
    createGainDrift(loop, 0.2, 0.8),
  );
  // The two engines turn at slightly different speeds, and so beat slowly.
  const engines = [
    {fundamentalHz: 88, levelDb: -10},
    {fundamentalHz: 88.25, levelDb: -17},
  ].map(({fundamentalHz, levelDb}) => ({
    channels: createHum(loop, {
      fundamentalHz,
      harmonicLevelsDb: [0, -3, -10, -9, -18],
      driftDb: 2,
    }),
    levelDb,
  }));
  const fanTones = FAN_TONES.map(({frequencyHz, levelDb}) => ({
    channels: applyResonance(
      createStereoNoise(loop, CABIN_VENTS),
      () => frequencyHz,
      60,
    ),
    levelDb,
  }));
  return balanceChannels(
    mixLayers([
      {channels: applyReverb(loop, airflow, CABIN_MODES), levelDb: 0},
      ...fanTones,
      {
        channels: applyReverb(
          loop,
          createStereoNoise(loop, CABIN_VENTS),
          CABIN_MODES,
        ),
        levelDb: -17,
      },
      ...engines,
    ]),
  );
}

export function renderCarRide(loop: Loop): Channels {
  const rumble = createTurbulentNoise(loop, ROAD_RUMBLE, {
    rateHz: 3,
    depthDb: 2.5,
  });
  const tread = applyEnvelope(
    createStereoNoise(loop, TYRE_TREAD),
    createGainDrift(loop, 0.25, 2),
  );
  const engine = createHum(loop, {
    fundamentalHz: 34,
    harmonicLevelsDb: [-12, 0, -11, -5, -16, -10, -20, -14, -24, -19],
    driftDb: 3,
  });
  const bumps = drawOnsets(loop, () => 0.6).flatMap(frontSeconds => {
    const gain = loop.random.drawUniform([0.4, 1]);
    return [frontSeconds, frontSeconds + AXLE_LAG_SECONDS].map(peakSeconds => ({
      peakSeconds,
      attackSeconds: 0.025,
      decaySeconds: 0.06,
      gain,
    }));
  });
  const joints = applyEnvelope(
    createStereoNoise(loop, ROAD_JOINT),
    createSwellEnvelope(loop, bumps),
  );
  return balanceChannels(
    mixLayers([
      {channels: applyReverb(loop, rumble, CABIN_MODES), levelDb: 0},
      {channels: applyReverb(loop, tread, CABIN_MODES), levelDb: -8},
      {channels: engine, levelDb: -6},
      {channels: joints, levelDb: -12},
    ]),
  );
}
