import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER} from '../../theme/metrics';

const MAX_CONTENT_WIDTH = 560;

/** The side padding that clears the safe area and centres the content in a wide window. */
export function useContentPadding(): number {
  const {width} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  return Math.max(
    GUTTER + Math.max(left, right),
    (width - MAX_CONTENT_WIDTH) / 2,
  );
}
