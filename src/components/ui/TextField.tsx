import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {countCharacters} from '../../domain/text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {BUTTON_HEIGHT, RADII, TEXT_VARIANTS} from '../../theme/metrics';
import {
  applyOpacity,
  createThemedStyles,
  useTheme,
} from '../../theme/ThemeContext';
import {AppText} from './AppText';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  value: string;
  error?: string | null;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing; pass `error` for it. */
  characterLimit?: number;
}

export function TextField({
  label,
  value,
  error,
  characterLimit,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="chip" isSecondary>
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText variant="caption" isSecondary>
            {t('common.characterCount', {
              count: countCharacters(value),
              limit: characterLimit,
            })}
          </AppText>
        )}
      </View>
      {/* Above the input, where the keyboard cannot cover it. */}
      {error ? (
        <AppText role="alert" variant="chip" color={theme.destructive}>
          {error}
        </AppText>
      ) : null}
      <TextInput
        aria-label={label}
        value={value}
        returnKeyType="done"
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        placeholderTextColor={applyOpacity(theme.secondaryText, 0.7)}
        selectionColor={theme.tints.blue}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  field: {gap: 8},
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'baseline',
  },
  input: {
    ...TEXT_VARIANTS.body,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    color: theme.text,
    backgroundColor: theme.card,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: RADII.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: {borderColor: theme.primary},
  invalid: {borderColor: theme.destructive},
}));
