import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {getBreathStep} from '../../domain/breathing';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useServices} from '../../hooks/useServices';
import {useAppSelector} from '../../hooks/useStore';

export type BreathSession =
  | {status: 'ready'}
  | {status: 'running'; startedAt: number; stepIndex: number}
  | {status: 'done'; completedCycles: number};

const READY: BreathSession = {status: 'ready'};

/** Runs a session of `cycleCount` cycles, with a pulse and an announcement at each phase change. */
export function useBreathSession(cycleCount: number) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const isHapticsEnabled = useAppSelector(
    state => state.settings.isHapticsEnabled,
  );
  const isVisible = useIsScreenVisible();
  const [session, setSession] = useState<BreathSession>(READY);
  useKeepAwake(session.status === 'running');

  if (session.status === 'running' && !isVisible) {
    setSession(READY);
  }

  const finishSession = useCallback(
    (completedCycles: number) => {
      setSession({status: 'done', completedCycles});
      AccessibilityInfo.announceForAccessibility(
        `${t('common.done')}. ${t('breathe.completed', {count: completedCycles})}`,
      );
    },
    [t],
  );

  const enterStep = useCallback(
    (startedAt: number, stepIndex: number) => {
      const {phase, completedCycles} = getBreathStep(stepIndex);
      if (isHapticsEnabled) {
        haptics.playPulse();
      }
      if (completedCycles === cycleCount) {
        finishSession(completedCycles);
        return;
      }
      setSession({status: 'running', startedAt, stepIndex});
      AccessibilityInfo.announceForAccessibility(t(`breathe.phases.${phase}`));
    },
    [cycleCount, finishSession, haptics, isHapticsEnabled, t],
  );

  // Each timeout is measured from `startedAt`, so a late one does not delay the next.
  useEffect(() => {
    if (session.status !== 'running') {
      return;
    }
    const {startedAt, stepIndex} = session;
    const timeoutId = setTimeout(
      () => enterStep(startedAt, stepIndex + 1),
      startedAt + getBreathStep(stepIndex).endOffsetMs - Date.now(),
    );
    return () => clearTimeout(timeoutId);
  }, [enterStep, session]);

  /** Before the first cycle is complete there is nothing to count, so it returns to ready. */
  function endSession() {
    const completedCycles =
      session.status === 'running'
        ? getBreathStep(session.stepIndex).completedCycles
        : 0;
    if (completedCycles > 0) {
      finishSession(completedCycles);
    } else {
      setSession(READY);
    }
  }

  return {
    session,
    startSession: () => enterStep(Date.now(), 0),
    endSession,
    resetSession: () => setSession(READY),
  };
}
