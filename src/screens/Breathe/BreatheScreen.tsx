import {clamp} from 'lodash-es';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {Button, ButtonRow} from '../../components/ui/Button';
import {DEFAULT_BREATH_CYCLES} from '../../domain/breathing';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import type {ScreenProps} from '../../navigation/routes';
import {BreathCircle} from './BreathCircle';
import {CircleText} from './CircleText';
import {SessionPanel} from './SessionPanel';
import {useStyles} from './styles';
import {useBreathSession} from './useBreathSession';

/** The height that everything but the circle needs. */
const RESERVED_HEIGHT = {portrait: 326, landscape: 124};

export function BreatheScreen({navigation}: ScreenProps<'Breathe'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const [cycleCount, setCycleCount] = useState(DEFAULT_BREATH_CYCLES);
  const {session, startSession, endSession, resetSession} =
    useBreathSession(cycleCount);
  const guardPress = useDoubleTapGuard(session.status);
  const isLandscape = width > height;
  const circleSize = isLandscape
    ? clamp(height - RESERVED_HEIGHT.landscape, 200, 266)
    : clamp(
        Math.min(height - RESERVED_HEIGHT.portrait, width * 0.85),
        200,
        380,
      );

  const buttons = {
    ready: <Button label={t('breathe.start')} onPress={startSession} />,
    running: (
      <Button
        label={t('breathe.end')}
        variant="secondary"
        onPress={guardPress(endSession)}
      />
    ),
    done: (
      <ButtonRow>
        <Button
          label={t('breathe.again')}
          variant="secondary"
          onPress={guardPress(resetSession)}
        />
        <Button
          label={t('breathe.finish')}
          onPress={guardPress(() => navigation.goBack())}
        />
      </ButtonRow>
    ),
  }[session.status];

  return (
    <Screen
      title={t('breathe.title')}
      footer={isLandscape ? undefined : buttons}
      hasStars>
      <View style={isLandscape ? styles.landscape : styles.portrait}>
        <BreathCircle
          size={circleSize}
          startedAt={session.status === 'running' ? session.startedAt : null}>
          <CircleText session={session} circleSize={circleSize} />
        </BreathCircle>
        <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
          <SessionPanel
            session={session}
            cycleCount={cycleCount}
            onCycleCountChange={setCycleCount}
          />
          {isLandscape && buttons}
        </View>
      </View>
    </Screen>
  );
}
