import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {playSelection} from '../../redux/slices/playerSlice';
import {dismissToast} from '../../redux/slices/toastSlice';
import {GUTTER, MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {createThemedStyles, useTheme} from '../../theme/ThemeContext';
import {AppText} from './AppText';
import {FadeIn} from './FadeIn';
import {Touchable} from './Touchable';

const DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;
/** Clears the mini player and a screen's footer. */
const BOTTOM_OFFSET = 96;

/** A sheet shows toasts at its `top`, away from its fields. */
export function ToastHost({edge = 'bottom'}: {edge?: 'top' | 'bottom'}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  // A message from the background waits for the user to return.
  const toast = useAppSelector(state =>
    state.app.isInForeground ? state.toast.current : null,
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      () => dispatch(dismissToast()),
      toast.undoSelection ? UNDO_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  const {undoSelection} = toast;
  return (
    <View
      style={[
        styles.host,
        edge === 'top'
          ? {top: GUTTER}
          : {bottom: insets.bottom + BOTTOM_OFFSET},
      ]}>
      <FadeIn
        key={toast.id}
        offsetY={12}
        style={[styles.toast, !undoSelection && styles.passive]}>
        <AppText role="alert" variant="label" style={styles.message}>
          {toast.message}
        </AppText>
        {undoSelection && (
          <Touchable
            style={styles.undo}
            onPress={() => {
              dispatch(dismissToast());
              dispatch(playSelection(undoSelection));
            }}>
            <AppText variant="label" color={theme.tints.blue}>
              {t('common.undo')}
            </AppText>
          </Touchable>
        )}
      </FadeIn>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  host: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 22,
    backgroundColor: theme.floating,
    borderWidth: 1,
    borderColor: theme.cardBorder,
    borderRadius: RADII.card,
    boxShadow: '0 6px 20px rgba(0, 10, 25, 0.25)',
  },
  passive: {pointerEvents: 'none'},
  message: {flexShrink: 1, minWidth: 0, paddingVertical: 13, fontSize: 15},
  undo: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
}));
