import {MINUTE_MS} from '../../src/domain/time';
import {chooseFocusSound, startFocus} from '../../src/redux/thunks/focusThunks';
import {createTestStore} from '../createTestStore';
import {advanceTime} from '../testClock';

export const advanceMinutes = minutes => advanceTime(minutes * MINUTE_MS);

/**
 * Starts the default set at 22:00: focus for 25 minutes and short breaks of 5,
 * with the long break from minute 115 to 130.
 */
export async function startDefaultSet({soundId = null} = {}) {
  const app = await createTestStore();
  await app.dispatch(chooseFocusSound(soundId), startFocus());
  return app;
}

export const FOCUS_SOUND = {desk_fan: 0.7};
export const SILENCE = {};

export const startSetWithSound = () => startDefaultSet({soundId: 'desk_fan'});

/** The gain of each sound, once any start or stop ramp has finished. */
export async function getSettledGains({audioOutput}) {
  await advanceTime(200);
  return audioOutput.getGains();
}
