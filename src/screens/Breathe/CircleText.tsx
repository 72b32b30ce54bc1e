import {clamp} from 'lodash-es';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/ui/AppText';
import {Icon} from '../../components/ui/Icon';
import {BREATH_PHASE_SEC, getBreathStep} from '../../domain/breathing';
import {SECOND_MS} from '../../domain/time';
import {useNow} from '../../hooks/useNow';
import type {BreathSession} from './useBreathSession';

interface CircleTextProps {
  session: BreathSession;
  circleSize: number;
}

/** Sized to fit the exhaled circle, which limits how far it follows the phone's text size. */
export function CircleText({session, circleSize}: CircleTextProps) {
  const {t} = useTranslation();
  const now = useNow(
    SECOND_MS,
    session.status === 'running' ? session.startedAt : null,
  );
  const labelProps = {
    variant: 'header',
    maxFontSizeMultiplier: 1.15,
    style: {fontSize: Math.max(16, circleSize * 0.064)},
  } as const;

  if (session.status === 'ready') {
    return (
      <AppText variant="numeral" style={{fontSize: circleSize * 0.152}}>
        {t('breathe.technique')}
      </AppText>
    );
  }
  if (session.status === 'done') {
    return (
      <>
        <Icon icon={Check} size={circleSize * 0.16} />
        <AppText role="heading" {...labelProps}>
          {t('common.done')}
        </AppText>
      </>
    );
  }

  const {phase, endOffsetMs} = getBreathStep(session.stepIndex);
  const remainingMs = session.startedAt + endOffsetMs - now;
  return (
    <>
      <AppText {...labelProps}>{t(`breathe.phases.${phase}`)}</AppText>
      <AppText
        role="timer"
        variant="numeral"
        style={{fontSize: circleSize * 0.19}}>
        {clamp(Math.ceil(remainingMs / SECOND_MS), 1, BREATH_PHASE_SEC[phase])}
      </AppText>
    </>
  );
}
