import {StyleSheet, View} from 'react-native';
import {Chip} from './Chip';

interface ChipGroupProps<Value> {
  label: string;
  options: Array<{value: Value; label: string}>;
  value: Value;
  onChange(value: Value): void;
  /** Chips wrap sooner when their labels need the room. */
  columnCount?: number;
}

/** A single choice among a few options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  columnCount = options.length,
}: ChipGroupProps<Value>) {
  // A column's share of the row, less its gap.
  const minWidth = `${100 / columnCount - 3}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, {minWidth}]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {flexGrow: 1, paddingHorizontal: 4},
});
