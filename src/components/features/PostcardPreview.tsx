import type {ComponentRef, Ref} from 'react';
import {PixelRatio, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {POSTCARD_IMAGE_SIZE, type PostcardContent} from '../../domain/postcard';
import {RADII} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/ThemeContext';
import {useContentPadding} from '../layout/useContentPadding';
import {FadeIn} from '../ui/FadeIn';
import {
  POSTCARD_ASPECT_RATIO,
  PostcardPicture,
  usePostcardLines,
} from './PostcardPicture';

/** The screen's header, footer and padding. */
const SCREEN_CHROME_HEIGHT = 160;
/** In a window too short for this width, the screen scrolls. */
const MIN_WIDTH = 220;

interface PostcardPreviewProps {
  content: PostcardContent;
  /** Receives the view to capture. */
  imageRef: Ref<ComponentRef<typeof View>>;
  /** The height to leave for the screen's other content. */
  reservedHeight?: number;
}

/**
 * The card, as large as the screen allows. A capture only scales the pixels of
 * its view, so an off-screen copy is laid out at the image's full size.
 */
export function PostcardPreview({
  content,
  imageRef,
  reservedHeight = 0,
}: PostcardPreviewProps) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeWidth = windowSize.width - 2 * useContentPadding();
  const freeHeight =
    windowSize.height -
    (insets.top + insets.bottom + SCREEN_CHROME_HEIGHT + reservedHeight);
  const width = Math.min(
    freeWidth,
    Math.max(MIN_WIDTH, freeHeight * POSTCARD_ASPECT_RATIO),
  );
  const label = usePostcardLines(content)
    .map(line => line.text)
    .join(', ');

  return (
    <View style={styles.container}>
      <FadeIn
        accessible
        role="img"
        aria-label={label}
        offsetY={16}
        style={styles.card}>
        <PostcardPicture content={content} width={width} />
        <View style={styles.border} />
      </FadeIn>
      <View aria-hidden style={styles.offScreen}>
        <View ref={imageRef} collapsable={false}>
          <PostcardPicture
            content={content}
            width={POSTCARD_IMAGE_SIZE.width / PixelRatio.get()}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  card: {overflow: 'hidden', borderRadius: RADII.tile},
  border: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: RADII.tile,
  },
  offScreen: {position: 'absolute', top: 0, left: -10_000},
}));
