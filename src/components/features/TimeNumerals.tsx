import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../ui/AppText';

interface TimeNumeralsProps {
  hour: number;
  minute: number;
  fontSize: number;
  isSecondary?: boolean;
}

/** A time of day in large numerals, with a small AM or PM on a 12-hour phone. */
export function TimeNumerals({
  hour,
  minute,
  fontSize,
  isSecondary,
}: TimeNumeralsProps) {
  const {digits, period} = useFormatters().getTimeParts(hour, minute);
  return (
    <View style={styles.time}>
      <AppText variant="numeral" isSecondary={isSecondary} style={{fontSize}}>
        {digits}
      </AppText>
      {period && (
        <AppText variant="label" isSecondary={isSecondary}>
          {period}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
});
