import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GAP, MIN_TOUCH_SIZE} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {StarField} from '../scenes/StarField';
import {AppText} from '../ui/AppText';
import {BackButton} from './BackButton';
import {GradientBackground} from './GradientBackground';
import {ScreenStatusBar} from './ScreenStatusBar';
import {ScreenToastHost} from './ScreenToastHost';
import {useContentPadding} from './useContentPadding';

interface ScreenProps {
  title: string;
  children: ReactNode;
  headerAction?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** Replaces the theme's gradient and stars. */
  background?: ReactNode;
  hasStars?: boolean;
  /** False when `children` is a list that scrolls itself and applies `useContentPadding`. */
  isScrollable?: boolean;
}

/** A screen with a back button and a centred title, clear of the safe area and the keyboard. */
export function Screen({
  title,
  children,
  headerAction,
  footer,
  background,
  hasStars,
  isScrollable = true,
}: ScreenProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const sidePadding = {paddingHorizontal: useContentPadding()};
  const bottomPadding = {paddingBottom: Math.max(insets.bottom, GAP) + 4};
  return (
    <View style={styles.screen}>
      <ScreenStatusBar />
      {background ?? <GradientBackground colors={theme.backgroundGradient} />}
      {hasStars && theme.isDark && <StarField />}
      <View style={[styles.header, sidePadding, {paddingTop: insets.top + 8}]}>
        <BackButton />
        <AppText
          role="heading"
          variant="header"
          isCentered
          numberOfLines={2}
          style={styles.title}>
          {title}
        </AppText>
        <View style={styles.headerAction}>{headerAction}</View>
      </View>
      {/* iOS insets the scroll view itself; edge-to-edge Android no longer resizes the window. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.body}>
        {isScrollable ? (
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              sidePadding,
              !footer && bottomPadding,
            ]}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <View style={[styles.footer, sidePadding, bottomPadding]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      <ScreenToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingBottom: 8,
  },
  title: {flex: 1},
  headerAction: {width: MIN_TOUCH_SIZE},
  body: {flex: 1},
  content: {flexGrow: 1, gap: GAP, paddingVertical: 8},
  footer: {gap: GAP, paddingTop: GAP},
});
