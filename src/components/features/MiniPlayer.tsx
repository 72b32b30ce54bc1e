import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getSound} from '../../domain/catalogue';
import {useAppSelector} from '../../hooks/useStore';
import {useTimerCountdown} from '../../hooks/useTimerCountdown';
import {
  selectHasItems,
  selectPlaybackStatus,
  selectPlayerTitle,
} from '../../redux/selectors/playerSelectors';
import {GAP, RADII} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/ThemeContext';
import {useContentPadding} from '../layout/useContentPadding';
import {CategoryScene} from '../scenes/CategoryScene';
import {PlayerSheet} from '../sheets/PlayerSheet';
import {AppText} from '../ui/AppText';
import {FadeIn} from '../ui/FadeIn';
import {Touchable} from '../ui/Touchable';
import {PlayPauseButton} from './PlayPauseButton';

/** The bottom padding that keeps a list's last row above the mini player. */
export const MINI_PLAYER_CLEARANCE = 104;

function usePlaybackStatusText(): string {
  const {t} = useTranslation();
  const status = useAppSelector(selectPlaybackStatus);
  const countdown = useTimerCountdown();
  if (status === 'idle') {
    return t('player.stopped');
  }
  if (countdown === null) {
    return status === 'paused' ? t('player.paused') : t('player.noTimer');
  }
  return t(`player.withTimer.${status}`, {countdown});
}

function PlayerSummary({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const title = useAppSelector(selectPlayerTitle);
  const status = usePlaybackStatusText();
  const categoryId = useAppSelector(({player: {items}}) =>
    items.length > 0 ? getSound(items[0].soundId).categoryId : 'customMixer',
  );
  return (
    <Touchable
      aria-label={t('player.open', {title, status})}
      onPress={onPress}
      style={styles.summary}>
      <View style={styles.artwork}>
        <CategoryScene categoryId={categoryId} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          isSecondary
          numberOfLines={1}
          style={styles.status}>
          {status}
        </AppText>
      </View>
    </Touchable>
  );
}

function MiniPlayerBar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideOffset = useContentPadding() - 8;
  const position = {
    left: sideOffset,
    right: sideOffset,
    bottom: Math.max(insets.bottom, GAP),
  };
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <FadeIn offsetY={24} style={[styles.bar, position]}>
        <PlayerSummary onPress={() => setIsSheetOpen(true)} />
        <PlayPauseButton size={46} />
      </FadeIn>
      {isSheetOpen && <PlayerSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Floats over the bottom of a screen while the player holds sounds. */
export function MiniPlayer() {
  return useAppSelector(selectHasItems) ? <MiniPlayerBar /> : null;
}

const useStyles = createThemedStyles(theme => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 10,
    backgroundColor: theme.floating,
    borderWidth: 1,
    borderColor: theme.cardBorder,
    borderRadius: RADII.pill,
    boxShadow: `0 8px 24px rgba(0, 10, 25, ${theme.isDark ? 0.45 : 0.16})`,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: 9,
  },
  artwork: {
    width: 46,
    height: 46,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  text: {flex: 1, gap: 2},
  status: {fontVariant: ['tabular-nums']},
}));
