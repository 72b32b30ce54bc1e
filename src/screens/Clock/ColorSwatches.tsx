import {chunk} from 'lodash-es';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Touchable} from '../../components/ui/Touchable';
import {CLOCK_COLORS} from '../../domain/clock';
import {useTheme} from '../../theme/ThemeContext';
import {styles} from './styles';

const COLOR_NAMES = Object.keys(CLOCK_COLORS) as Array<
  keyof typeof CLOCK_COLORS
>;

interface ColorSwatchesProps {
  colorHex: string;
  opacity: number;
  onChange(colorHex: string): void;
}

/** Two groups of four, which wrap where eight touch targets do not fit in a row. */
export function ColorSwatches({
  colorHex,
  opacity,
  onChange,
}: ColorSwatchesProps) {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('clock.color')}
      style={styles.swatches}>
      {chunk(COLOR_NAMES, 4).map(names => (
        <View key={names[0]} style={styles.swatchGroup}>
          {names.map(name => {
            const color = CLOCK_COLORS[name];
            const isSelected = color === colorHex;
            return (
              <Touchable
                key={name}
                role="radio"
                aria-label={t(`clock.colors.${name}`)}
                aria-checked={isSelected}
                onPress={() => onChange(color)}
                style={styles.swatchTarget}>
                {isSelected && (
                  <View
                    style={[styles.swatchRing, {borderColor: theme.primary}]}
                  />
                )}
                <View
                  style={[styles.swatch, {backgroundColor: color, opacity}]}
                />
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}
