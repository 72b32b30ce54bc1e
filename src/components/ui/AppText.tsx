import {Text, type TextProps} from 'react-native';
import {TEXT_VARIANTS, type TextVariant} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  isSecondary?: boolean;
  isCentered?: boolean;
  color?: string;
}

export function AppText({
  variant = 'body',
  isSecondary,
  isCentered,
  color,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  const appearance = {
    color: color ?? (isSecondary ? theme.secondaryText : theme.text),
    textAlign: isCentered ? ('center' as const) : undefined,
  };
  return (
    <Text
      // Numerals are already large, and are sized to fit their container.
      maxFontSizeMultiplier={variant === 'numeral' ? 1 : 2}
      style={[TEXT_VARIANTS[variant], appearance, style]}
      {...textProps}
    />
  );
}
