import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface RowTextProps {
  label: string;
  description?: string;
  leading?: ReactNode;
}

function RowText({label, description, leading}: RowTextProps) {
  return (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" isSecondary>
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

/** A label with a control, such as a switch, at its end. */
export function ControlRow({
  children,
  ...textProps
}: RowTextProps & {children: ReactNode}) {
  return (
    <View style={styles.row}>
      <RowText {...textProps} />
      {children}
    </View>
  );
}

/** A row that opens a screen or a sheet, showing the current `value`. */
export function LinkRow({
  value,
  onPress,
  ...textProps
}: RowTextProps & {value?: string; onPress(): void}) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowText {...textProps} />
      {value !== undefined && (
        <AppText isSecondary numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

/** One option of a list from which the user picks. */
export function ChoiceRow({
  isSelected,
  onPress,
  ...textProps
}: RowTextProps & {isSelected: boolean; onPress(): void}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}>
      <RowText {...textProps} />
      {isSelected && <Icon icon={Check} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 6,
  },
  text: {flex: 1, gap: 2},
  value: {maxWidth: '45%'},
});
