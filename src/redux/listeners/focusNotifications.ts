import {
  getCycleCount,
  getNextStep,
  listRemainingPhases,
  type FocusSettings,
  type FocusStep,
} from '../../domain/focusCycle';
import {formatDuration} from '../../i18n/formatters';
import {t} from '../../i18n/i18n';
import type {Notifier} from '../../services/notifier';
import type {FocusState} from '../slices/focusSlice';
import {
  reconcileNotifications,
  type PlannedNotification,
} from './reconcileNotifications';

const ID_PREFIX = 'focus-';

/** `nextStep` is null at the end of the set. */
function describeNextStep(nextStep: FocusStep | null, settings: FocusSettings) {
  if (!nextStep) {
    return {
      title: t('focus.setComplete'),
      body: t('focus.notifications.setCompleteBody'),
    };
  }
  return {
    title: t(`focus.notifications.${nextStep.phase}.title`),
    body: t(`focus.notifications.${nextStep.phase}.body`, {
      duration: formatDuration(nextStep.durationMs),
      completed: nextStep.cycleIndex,
      number: nextStep.cycleIndex + 1,
      total: getCycleCount(nextStep, settings),
    }),
  };
}

function planFocusNotifications(focus: FocusState): PlannedNotification[] {
  const {run, lastPhaseEndAt} = focus;
  const phases =
    run?.status === 'running' ? listRemainingPhases(run, focus) : [];
  const phaseEnds = phases.map(phase => ({
    at: phase.endsAt,
    nextStep: getNextStep(phase, focus),
  }));
  // Dropping the end that has just passed would cancel it as the OS delivers it.
  if (lastPhaseEndAt !== null) {
    phaseEnds.unshift({at: lastPhaseEndAt, nextStep: run});
  }
  return phaseEnds.map(({at, nextStep}) => ({
    at,
    payload: {
      id: ID_PREFIX + at,
      kind: 'focus',
      ...describeNextStep(nextStep, focus),
    },
  }));
}

/** Makes the OS hold one notification for each phase end left in the set. Idempotent. */
export function reconcileFocusNotifications(
  notifier: Notifier,
  focus: FocusState,
): Promise<void> {
  return reconcileNotifications(
    notifier,
    id => id.startsWith(ID_PREFIX),
    planFocusNotifications(focus),
  );
}
