import {memo} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {Moon} from '../../components/scenes/Moon';
import {getDriftOffset, MAX_BRIGHTNESS} from '../../domain/clock';
import {getMoonPhase} from '../../domain/moonPhase';
import {MINUTE_MS} from '../../domain/time';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {formatMoonSummary} from '../../i18n/formatMoonSummary';
import {selectIsMoonMirrored} from '../../redux/selectors/clockSelectors';
import {CLOCK_BACKGROUND} from './clockTheme';
import {FaceText} from './FaceText';
import {Readings} from './Readings';
import {styles} from './styles';
import {TimeDisplay} from './TimeDisplay';
import {useFaceLayout} from './useFaceLayout';

const MOON_SIZE = 60;

function MoonSummary({now}: {now: number}) {
  const colorHex = useAppSelector(state => state.clock.colorHex);
  const isMirrored = useAppSelector(selectIsMoonMirrored);
  const moonPhase = getMoonPhase(new Date(now));
  return (
    <View style={styles.moon}>
      <Svg aria-hidden width={MOON_SIZE} height={MOON_SIZE}>
        <Moon
          x={MOON_SIZE / 2}
          y={MOON_SIZE / 2}
          radius={MOON_SIZE / 2}
          ageDays={moonPhase.ageDays}
          isMirrored={isMirrored}
          color={colorHex}
          mariaColor={CLOCK_BACKGROUND}
          earthshine={0.16}
        />
      </Svg>
      <FaceText>{formatMoonSummary(moonPhase)}</FaceText>
    </View>
  );
}

/** Renders once a minute, on the minute. */
export const ClockFace = memo(({onCreditPress}: {onCreditPress(): void}) => {
  const now = useNow(MINUTE_MS);
  const brightness = useAppSelector(state => state.clock.brightness);
  const {isLandscape, timeWidth, detailsWidth} = useFaceLayout();
  const drift = getDriftOffset(now);
  return (
    <View
      testID="clockFace"
      style={[
        styles.face,
        isLandscape && styles.landscapeFace,
        {
          opacity: brightness / MAX_BRIGHTNESS,
          transform: [{translateX: drift.x}, {translateY: drift.y}],
        },
      ]}>
      <TimeDisplay now={now} width={timeWidth} />
      <View style={[styles.details, {width: detailsWidth}]}>
        <MoonSummary now={now} />
        <Readings onCreditPress={onCreditPress} />
      </View>
    </View>
  );
});
