import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/ui/AppText';
import {Card} from '../../components/ui/Card';
import {ControlRow} from '../../components/ui/ListRow';
import {Stepper} from '../../components/ui/Stepper';
import {
  BREATH_CYCLE_MS,
  BREATH_PHASE_SEC,
  BREATH_PHASES,
  getBreathStep,
  MAX_BREATH_CYCLES,
  MIN_BREATH_CYCLES,
  type BreathPhase,
} from '../../domain/breathing';
import {MINUTE_MS, SECOND_MS} from '../../domain/time';
import {useTheme} from '../../theme/ThemeContext';
import {useStyles} from './styles';
import type {BreathSession} from './useBreathSession';

interface CycleCountProps {
  cycleCount: number;
  onCycleCountChange(cycleCount: number): void;
}

function PhasePills({currentPhase}: {currentPhase?: BreathPhase}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('breathe.stepsLabel', BREATH_PHASE_SEC)}
      style={styles.pills}>
      {BREATH_PHASES.map(phase => (
        <View
          key={phase}
          style={[styles.pill, phase === currentPhase && styles.currentPill]}>
          <AppText
            variant="chip"
            color={phase === currentPhase ? theme.onPrimary : theme.text}>
            {t(`breathe.steps.${phase}`, {count: BREATH_PHASE_SEC[phase]})}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function CycleCountCard({cycleCount, onCycleCountChange}: CycleCountProps) {
  const {t} = useTranslation();
  const totalMs = cycleCount * BREATH_CYCLE_MS;
  const minutes = Math.floor(totalMs / MINUTE_MS);
  const seconds = (totalMs % MINUTE_MS) / SECOND_MS;
  return (
    <Card style={useStyles().cycleCard}>
      <ControlRow
        label={t('breathe.cycles')}
        description={
          minutes > 0
            ? t('breathe.totalMinutes', {minutes, seconds})
            : t('breathe.totalSeconds', {seconds})
        }>
        <Stepper
          label={t('breathe.cycles')}
          value={cycleCount}
          valueText={String(cycleCount)}
          min={MIN_BREATH_CYCLES}
          max={MAX_BREATH_CYCLES}
          onChange={onCycleCountChange}
        />
      </ControlRow>
    </Card>
  );
}

/** What goes with the circle: the cycle count to choose, the progress, or the result. */
export function SessionPanel({
  session,
  ...cycleCountProps
}: CycleCountProps & {session: BreathSession}) {
  const {t} = useTranslation();
  switch (session.status) {
    case 'ready':
      return (
        <>
          <PhasePills />
          <CycleCountCard {...cycleCountProps} />
        </>
      );
    case 'running': {
      const {phase, completedCycles} = getBreathStep(session.stepIndex);
      return (
        <>
          <PhasePills currentPhase={phase} />
          <AppText isSecondary isCentered>
            {t('breathe.cycleProgress', {
              number: completedCycles + 1,
              total: cycleCountProps.cycleCount,
            })}
          </AppText>
        </>
      );
    }
    case 'done':
      return (
        <>
          <AppText variant="header" isCentered>
            {t('breathe.completed', {count: session.completedCycles})}
          </AppText>
          <AppText isSecondary isCentered>
            {t('breathe.doneHint')}
          </AppText>
        </>
      );
  }
}
