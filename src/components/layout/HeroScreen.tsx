import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GAP, MIN_TOUCH_SIZE} from '../../theme/metrics';
import {ThemeContext, useTheme} from '../../theme/ThemeContext';
import type {Theme} from '../../theme/themes';
import {MINI_PLAYER_CLEARANCE, MiniPlayer} from '../features/MiniPlayer';
import {AppText} from '../ui/AppText';
import {BackButton} from './BackButton';
import {GradientBackground} from './GradientBackground';
import {ScreenStatusBar} from './ScreenStatusBar';
import {ScreenToastHost} from './ScreenToastHost';
import {useContentPadding} from './useContentPadding';

/** The scroll offset at which the hero's own heading has passed under the bar. */
const BAR_TITLE_OFFSET = 140;

interface HeroScreenProps {
  /** A full-bleed scene that scrolls away with the content. */
  hero: ReactNode;
  /** The theme that is legible over `hero`. */
  heroTheme: Theme;
  /** Adds a back button, and this title beside it once `hero` has scrolled away. */
  title?: string;
  children: ReactNode;
}

/** A scrolling screen that opens with a scene and carries the mini player. */
export function HeroScreen({
  hero,
  heroTheme,
  title,
  children,
}: HeroScreenProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const sidePadding = {paddingHorizontal: useContentPadding()};
  const [isBarSolid, setIsBarSolid] = useState(false);
  const [isBarTitleVisible, setIsBarTitleVisible] = useState(false);
  const solidBarOffset = title ? 80 : 8;
  const barOpacity = useAnimatedStyle(() => ({
    opacity: withTiming(isBarSolid ? 1 : 0, {duration: 200}),
  }));

  return (
    <View style={styles.screen}>
      <GradientBackground colors={theme.backgroundGradient} />
      <ScrollView
        // A sheet opened from the content is a React descendant, whose taps this would capture.
        keyboardShouldPersistTaps="handled"
        overScrollMode="never"
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({nativeEvent: {contentOffset}}) => {
          setIsBarSolid(contentOffset.y > solidBarOffset);
          setIsBarTitleVisible(contentOffset.y > BAR_TITLE_OFFSET);
        }}
        contentContainerStyle={{
          paddingBottom: insets.bottom + MINI_PLAYER_CLEARANCE,
        }}>
        <ThemeContext value={heroTheme}>{hero}</ThemeContext>
        <View style={[styles.content, sidePadding]}>{children}</View>
      </ScrollView>
      <ThemeContext value={isBarSolid ? theme : heroTheme}>
        <ScreenStatusBar />
        <View style={[styles.bar, {paddingTop: insets.top}]}>
          <Animated.View
            style={[
              styles.barFill,
              {backgroundColor: theme.backgroundGradient[0]},
              barOpacity,
            ]}
          />
          {title !== undefined && (
            <View style={[styles.barRow, sidePadding]}>
              <BackButton />
              {isBarTitleVisible && (
                <AppText
                  aria-hidden
                  variant="header"
                  isCentered
                  numberOfLines={1}
                  style={styles.barTitle}>
                  {title}
                </AppText>
              )}
            </View>
          )}
        </View>
      </ThemeContext>
      <MiniPlayer />
      <ScreenToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {gap: GAP},
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  barFill: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  barRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    pointerEvents: 'box-none',
  },
  barTitle: {flex: 1, marginRight: MIN_TOUCH_SIZE},
});
