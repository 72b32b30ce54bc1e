import {listNextOccurrences} from '../../domain/alarmSchedule';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../domain/time';
import type {RootState} from '../rootReducer';
import {selectIsAudioInUse} from '../selectors/audioSelectors';
import {closeAudio} from '../slices/audioSlice';
import {createDeadlineTimer} from './deadlineTimer';
import type {ListenerContext} from './listenerContext';

/** Lets the last stop ramp finish. */
const STOP_DELAY_MS = SECOND_MS;
/** Suspending hides the iOS lock-screen controls, which a user who paused may need. */
const PAUSE_DELAY_MS = 5 * MINUTE_MS;
/** Outlasts a call, but not another app that has taken the audio for good. */
const INTERRUPTION_DELAY_MS = 2 * HOUR_MS;
/** An alarm due this soon keeps the audio open, so that its ramp can start in the background. */
const ALARM_HOLD_MS = 12 * HOUR_MS;

function getReleaseTime(state: RootState, now: number): number | null {
  const {alarms, audio, player} = state;
  if (!audio.isOpen || selectIsAudioInUse(state)) {
    return null;
  }
  if (!audio.hasSounded) {
    return now + STOP_DELAY_MS;
  }
  const [nextOccurrence] = listNextOccurrences(alarms.records);
  if (nextOccurrence && nextOccurrence.dueAt - now <= ALARM_HOLD_MS) {
    return null;
  }
  if (player.shouldResumeAfterInterruption) {
    return now + INTERRUPTION_DELAY_MS;
  }
  return now + (player.status === 'paused' ? PAUSE_DELAY_MS : STOP_DELAY_MS);
}

/** Closes the audio once nothing needs it, because an open context renders silence. */
export function startAudioReleaseListener(context: ListenerContext) {
  const {dispatch, getState, watchState} = context;
  const releaseTimer = createDeadlineTimer(context, () =>
    dispatch(closeAudio()),
  );

  watchState(
    state => [
      state.audio.isOpen,
      selectIsAudioInUse(state),
      state.player.status,
      state.player.shouldResumeAfterInterruption,
      state.alarms.records,
    ],
    () => releaseTimer.setDeadline(getReleaseTime(getState(), Date.now())),
  );
}
