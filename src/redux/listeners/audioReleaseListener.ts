import {listNextOccurrences} from '../../domain/alarmSchedule';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../domain/time';
import type {RootState} from '../rootReducer';
import {selectIsAudioInUse} from '../selectors/audioSelectors';
import {selectIsPlaying} from '../selectors/playerSelectors';
import {closeAudio} from '../slices/audioSlice';
import {createDeadlineTimer} from './deadlineTimer';
import type {ListenerContext} from './listenerContext';

/** Lets the last stop ramp finish. */
const STOP_DELAY_MS = SECOND_MS;
/** Suspending hides the iOS lock-screen controls, which a user who paused may need. */
const PAUSE_DELAY_MS = 5 * MINUTE_MS;
/** Outlasts a call, but not another app that has taken the audio for good. */
const INTERRUPTION_DELAY_MS = 2 * HOUR_MS;
/** An alarm due this soon after sounds played keeps the audio open, so that its ramp can start in the background. */
const ALARM_HOLD_MS = 12 * HOUR_MS;

function isHeldForAlarm(
  {alarms}: RootState,
  lastPlayedAt: number | null,
): boolean {
  return listNextOccurrences(alarms.records).some(
    ({alarm, dueAt}) =>
      alarm.snoozedUntil !== null ||
      (lastPlayedAt !== null && dueAt - lastPlayedAt <= ALARM_HOLD_MS),
  );
}

/** Returns null while the audio must stay open. */
function getReleaseDelayMs(
  state: RootState,
  lastPlayedAt: number | null,
): number | null {
  const {audio, player} = state;
  if (!audio.isOpen || selectIsAudioInUse(state)) {
    return null;
  }
  const isHeld = isHeldForAlarm(state, lastPlayedAt);
  if (audio.isInterrupted && (isHeld || player.shouldResumeAfterInterruption)) {
    return INTERRUPTION_DELAY_MS;
  }
  if (isHeld) {
    return null;
  }
  return lastPlayedAt !== null && player.status === 'paused'
    ? PAUSE_DELAY_MS
    : STOP_DELAY_MS;
}

/** Closes the audio once nothing needs it, because an open context renders silence. */
export function startAudioReleaseListener(context: ListenerContext) {
  const {dispatch, getState, watchState} = context;
  /** When the player last started or stopped, since the audio was opened. */
  let lastPlayedAt: number | null = null;
  const releaseTimer = createDeadlineTimer(context, () => {
    lastPlayedAt = null;
    dispatch(closeAudio());
  });

  watchState(selectIsPlaying, () => {
    lastPlayedAt = Date.now();
  });

  watchState(
    state => [
      state.audio.isOpen,
      state.audio.isInterrupted,
      selectIsAudioInUse(state),
      state.player.status,
      state.player.shouldResumeAfterInterruption,
      state.alarms.records,
    ],
    () => {
      const delayMs = getReleaseDelayMs(getState(), lastPlayedAt);
      releaseTimer.setDeadline(delayMs === null ? null : Date.now() + delayMs);
    },
  );
}
