import {
  createStarterMix,
  startMonitor,
} from '../../src/redux/thunks/monitorThunks';
import {createTestStore} from '../createTestStore';
import {synthesizeCry} from '../cry/synthesizeCry';
import {advanceTime} from '../testClock';

export const SOOTHING_SOUND_IDS = ['white_noise', 'heartbeat', 'shushing'];

export async function createListeningStore(options) {
  const app = await createTestStore(options);
  await app.dispatch(createStarterMix(), startMonitor());
  await advanceTime(1000);
  return {...app, ...app.services, getState: app.store.getState};
}

/** Lets the microphone hear a cry to its end. */
export function hearCry(microphone, {durationSec = 6, levelDbfs = -20} = {}) {
  microphone.queueSamples(synthesizeCry({durationSec, levelDbfs}));
  return advanceTime(durationSec * 1000);
}
