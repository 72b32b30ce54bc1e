import {xor} from 'lodash-es';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useWeekdays} from '../../components/features/useWeekdays';
import {AppText} from '../../components/ui/AppText';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../theme/ThemeContext';
import {useStyles} from './styles';

export function DayPicker({
  days,
  onChange,
}: {
  days: number[];
  onChange(days: number[]): void;
}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.dayPicker}>
      <View style={styles.headingRow}>
        <AppText variant="chip" isSecondary>
          {t('alarm.repeat')}
        </AppText>
        <AppText variant="caption" isSecondary>
          {days.length === 0
            ? t('alarm.once')
            : t('alarm.daysPerWeek', {count: days.length})}
        </AppText>
      </View>
      <View style={styles.dayRow}>
        {useWeekdays().map(({day, name, initial}) => {
          const isSelected = days.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(xor(days, [day]).sort())}
              style={styles.dayTarget}>
              <View
                style={[styles.dayDisc, isSelected && styles.selectedDayDisc]}>
                <AppText
                  variant="chip"
                  color={isSelected ? theme.onPrimary : theme.text}>
                  {initial}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
