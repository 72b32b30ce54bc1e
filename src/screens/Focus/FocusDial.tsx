import {range} from 'lodash-es';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {Halo} from '../../components/scenes/Halo';
import {AppText} from '../../components/ui/AppText';
import {ProgressArc} from '../../components/ui/ProgressArc';
import {RingCanvas} from '../../components/ui/RingCanvas';
import {
  getCycleCount,
  getFirstStep,
  getRemainingMs,
} from '../../domain/focusCycle';
import {formatCountdown, HOUR_MS, SECOND_MS} from '../../domain/time';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {applyOpacity, useTheme} from '../../theme/ThemeContext';
import {styles} from './styles';

const VIEW_SIZE = 288;
const RING_RADIUS = 139;
const STROKE_WIDTH = 8;
/** How long the ready timer still says that the last set was completed. */
const COMPLETION_DISPLAY_MS = HOUR_MS;
/** Text inside the ring cannot wrap or scroll. */
const MAX_TEXT_SCALE = 1.3;

function SessionDots({
  count,
  filledCount,
}: {
  count: number;
  filledCount: number;
}) {
  return (
    <View style={styles.dots}>
      {range(count).map(index => (
        <View
          key={index}
          style={[styles.dot, index >= filledCount && styles.emptyDot]}
        />
      ))}
    </View>
  );
}

/** The ring, which empties as the phase runs, around the phase, the time left and the count. */
export function FocusDial({size}: {size: number}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const focus = useAppSelector(state => state.focus);
  const {run, lastPhaseEndAt} = focus;
  const now = useNow(SECOND_MS, run?.status === 'running' ? run.endsAt : null);

  const step = run ?? getFirstStep(focus);
  const remainingMs = run ? getRemainingMs(run, now) : step.durationMs;
  const countdown = formatCountdown(remainingMs);
  const cycleCount = getCycleCount(step, focus);
  const isPaused = run?.status === 'paused';
  const isSetComplete =
    !run &&
    lastPhaseEndAt !== null &&
    now - lastPhaseEndAt < COMPLETION_DISPLAY_MS;
  const phaseName = t(`focus.phases.${step.phase}`);
  const progressText = isSetComplete
    ? t('focus.setComplete')
    : t(`focus.captions.${step.phase}`, {
        completed: step.cycleIndex,
        number: step.cycleIndex + 1,
        total: cycleCount,
      });

  const announcement = run ? `${phaseName}. ${progressText}` : null;
  useEffect(() => {
    if (announcement !== null) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  const hasHours = countdown.length > '00:00'.length;
  return (
    <View style={[styles.dial, {width: size, height: size}]}>
      <Halo color={theme.text} size={size * 1.3} opacity={0.16} />
      <RingCanvas size={size} viewSize={VIEW_SIZE}>
        <ProgressArc
          center={VIEW_SIZE / 2}
          radius={RING_RADIUS}
          strokeWidth={STROKE_WIDTH}
          progress={remainingMs / step.durationMs}
          color={applyOpacity(theme.text, isPaused ? 0.5 : 1)}
        />
      </RingCanvas>
      <View accessible role="timer" style={styles.dialText}>
        <AppText variant="button" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {phaseName}
        </AppText>
        <AppText
          variant="numeral"
          style={{fontSize: size * (hasHours ? 0.2 : 0.26)}}>
          {countdown}
        </AppText>
        <AppText
          isSecondary
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.dialCaption}>
          {isPaused ? t('focus.paused') : progressText}
        </AppText>
        <SessionDots
          count={cycleCount}
          filledCount={isSetComplete ? cycleCount : step.cycleIndex}
        />
      </View>
    </View>
  );
}
