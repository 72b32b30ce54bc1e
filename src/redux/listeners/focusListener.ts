import {t} from '../../i18n/i18n';
import {serializeTask} from '../serializeTask';
import {advanceFocus} from '../slices/focusSlice';
import {isWriteBlocking} from '../storage/stateStorage';
import {reportScheduleFailure} from '../thunks/permissionThunks';
import {createDeadlineTimer} from './deadlineTimer';
import {reconcileFocusNotifications} from './focusNotifications';
import {startFocusSoundListener} from './focusSoundListener';
import type {ListenerContext} from './listenerContext';

/** Moves a running set through its phases and keeps the OS's notifications in step with it. */
export function startFocusListener(context: ListenerContext) {
  const {services, dispatch, getState, watchState} = context;
  const timer = createDeadlineTimer(context, advanceToNow);

  const reconcile = serializeTask(() =>
    reconcileFocusNotifications(services.notifier, getState().focus).catch(() =>
      dispatch(reportScheduleFailure(t('focus.scheduleFailed'))),
    ),
  );

  function setPhaseDeadline() {
    const {run} = getState().focus;
    timer.setDeadline(run?.status === 'running' ? run.endsAt : null);
  }

  function advanceToNow() {
    dispatch(advanceFocus());
    setPhaseDeadline();
  }

  function syncWithDevice() {
    advanceToNow();
    const {app, focus} = getState();
    // A ready timer that stands for an unreadable set must not cancel its notifications.
    const isRunUnknown = isWriteBlocking(app.storageProblem) && !focus.run;
    return isRunUnknown ? undefined : reconcile();
  }

  watchState(
    ({focus}) => [
      focus.run,
      focus.lastPhaseEndAt,
      focus.run &&
        [
          focus.focusMin,
          focus.shortBreakMin,
          focus.longBreakMin,
          focus.cyclesBeforeLong,
        ].join(),
    ],
    () => {
      setPhaseDeadline();
      return reconcile();
    },
  );

  watchState(
    ({app, permissions}) => [app.isInForeground, permissions.statuses],
    syncWithDevice,
  );

  // A call can stop both clocks, and the sound must not resume into a break that began meanwhile.
  watchState(state => state.audio.isInterrupted, advanceToNow);

  startFocusSoundListener(context);
  syncWithDevice();
}
