import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  /** `value` with its unit. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps) {
  const {t} = useTranslation();
  useAnnouncement(valueText);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', {label})}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText variant="label" isCentered style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('common.increase', {label})}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', gap: 2},
  value: {minWidth: 62, paddingHorizontal: 4, fontVariant: ['tabular-nums']},
});
