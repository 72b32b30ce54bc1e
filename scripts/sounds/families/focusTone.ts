import {createGate} from '../dsp/curves';
import {addEvent} from '../dsp/events';
import {renderStrike, type Mode} from '../dsp/modal';
import {applyEnvelope, toSampleCount, type Channels} from '../dsp/signal';

const DURATION_SECONDS = 2.2;
const FADE_OUT_SECONDS = 0.9;
/** E5, G#5 and B5. */
const NOTES = [
  {fundamentalHz: 659.3, startSeconds: 0.02, gain: 0.8},
  {fundamentalHz: 830.6, startSeconds: 0.24, gain: 0.8},
  {fundamentalHz: 987.8, startSeconds: 0.48, gain: 1},
];
/** A tuned metal bar under a soft mallet. */
const BAR_MODES: Mode[] = [
  {ratio: 1, levelDb: 0, decaySeconds: 0.55},
  {ratio: 2, levelDb: -20, decaySeconds: 0.3},
  {ratio: 4, levelDb: -22, decaySeconds: 0.12},
];

/** A one-shot chime, not a loop: its tails are cut instead of wrapped. */
export function renderFocusTone(): Channels {
  const channels = [new Float32Array(toSampleCount(DURATION_SECONDS))];
  for (const {fundamentalHz, startSeconds, gain} of NOTES) {
    const strike = renderStrike({
      fundamentalHz,
      modes: BAR_MODES,
      attackSeconds: 0.008,
    });
    const length = toSampleCount(DURATION_SECONDS - startSeconds);
    addEvent(channels, strike.subarray(0, length), {startSeconds, gain});
  }
  return applyEnvelope(
    channels,
    createGate(DURATION_SECONDS, 0.01, FADE_OUT_SECONDS),
  );
}
