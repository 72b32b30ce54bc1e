import X from 'lucide-react-native/icons/x';
import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsRinging} from '../../redux/selectors/alarmSelectors';
import {GAP, GUTTER, RADII} from '../../theme/metrics';
import {createThemedStyles, useTheme} from '../../theme/ThemeContext';
import {GradientBackground} from '../layout/GradientBackground';
import {AppText} from '../ui/AppText';
import {FadeIn} from '../ui/FadeIn';
import {IconButton} from '../ui/IconButton';
import {ToastHost} from '../ui/ToastHost';
import {useRegisterOpenSheet} from './OpenSheetCount';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Goes beside the title, before the Close button. */
  headerAccessory?: ReactNode;
  /** Set while the sheet holds typed text, which a stray tap outside it must not discard. */
  isDismissLocked?: boolean;
  /** False when `children` is a list that scrolls itself and applies `useSheetPadding`. */
  isScrollable?: boolean;
}

const HANDLE_HEIGHT = 24;

export function useSheetPadding() {
  return {
    paddingHorizontal: GUTTER,
    paddingBottom: useSafeAreaInsets().bottom + GUTTER,
  };
}

/**
 * A sheet that is open for as long as it is mounted, and closes when an alarm
 * rings. iOS shows one modal at a time, so a multi-step sheet swaps its children.
 */
export function BottomSheet({
  title,
  onClose,
  children,
  headerAccessory,
  isDismissLocked,
  isScrollable = true,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useSheetPadding();
  const isRinging = useAppSelector(selectIsRinging);
  useRegisterOpenSheet();

  // The library's drag handler keeps the props of its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    if (isRinging) {
      onCloseRef.current();
    }
  }, [isRinging]);

  return (
    <RawBottomSheet
      draggable
      closeOnPressMask={!isDismissLocked}
      closeDuration={0}
      onClose={() => onCloseRef.current()}
      customModalProps={{
        visible: true,
        'aria-label': title,
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        supportedOrientations: ['portrait', 'landscape'],
        onRequestClose: onClose,
      }}
      customStyles={{
        wrapper: [styles.scrim, {paddingTop: insets.top + GAP}],
        container: styles.container,
        draggableIcon: styles.dragArea,
      }}>
      {/* The library's mask lies only above the sheet; in landscape there is room beside it too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isDismissLocked ? undefined : onClose}
        style={styles.sideMask}
      />
      <FadeIn offsetY={80} style={styles.sheet} onAccessibilityEscape={onClose}>
        <GradientBackground colors={theme.sheetGradient} />
        <View style={styles.handle} />
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="header"
            numberOfLines={3}
            style={styles.title}>
            {title}
          </AppText>
          {headerAccessory}
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, padding]}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <ToastHost edge="top" />
      </FadeIn>
    </RawBottomSheet>
  );
}

const useStyles = createThemedStyles(theme => ({
  scrim: {backgroundColor: 'rgba(0, 0, 0, 0.55)'},
  // The library animates a fixed height on the JS thread; this sheet fits its content instead.
  container: {
    height: 'auto',
    flexShrink: 1,
    backgroundColor: 'transparent',
  },
  dragArea: {height: HANDLE_HEIGHT, margin: 0, opacity: 0},
  sideMask: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    zIndex: -2,
  },
  sheet: {
    // Slides under the library's drag area, so that the gradient fills it.
    marginTop: -HANDLE_HEIGHT,
    zIndex: -1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.cardBorder,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: RADII.pill,
    backgroundColor: theme.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingBottom: GAP,
  },
  title: {flex: 1, minWidth: 0},
  content: {gap: 16},
}));
