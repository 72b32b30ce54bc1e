import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {FaceText} from './FaceText';
import {styles} from './styles';

/** The width of the widest time, as a multiple of the font size. */
const WIDTH_EM = {digits: 2.7, period: 0.36};
const PERIOD_SIZE_EM = 0.18;

/** The time, as large as `width` allows, above the date. */
export function TimeDisplay({now, width}: {now: number; width: number}) {
  const {formatDay, formatTime, getTimeParts} = useFormatters();
  const date = new Date(now);
  const {digits, period} = getTimeParts(date.getHours(), date.getMinutes());
  const fontSize = Math.floor(
    width / (WIDTH_EM.digits + (period ? WIDTH_EM.period : 0)),
  );
  return (
    <View style={[styles.time, {width}]}>
      <View
        accessible
        role="heading"
        aria-label={formatTime(now)}
        style={styles.timeRow}>
        <FaceText
          variant="numeral"
          style={{
            fontSize,
            lineHeight: fontSize * 1.1,
            letterSpacing: -0.02 * fontSize,
          }}>
          {digits}
        </FaceText>
        {period && (
          <FaceText
            allowFontScaling={false}
            style={{fontSize: fontSize * PERIOD_SIZE_EM}}>
            {period}
          </FaceText>
        )}
      </View>
      <FaceText style={styles.date}>{formatDay(now)}</FaceText>
    </View>
  );
}
