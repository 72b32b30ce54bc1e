import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_DRIFT} from '../../domain/clock';
import {GAP} from '../../theme/metrics';

const MAX_DETAILS_WIDTH = 230;

/** The widths of the time and of the details, which are side by side in landscape. */
export function useFaceLayout() {
  const {width, height} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  const isLandscape = width > height;
  const faceWidth = width - 2 * (Math.max(left, right) + MAX_DRIFT.x + GAP);
  if (!isLandscape) {
    return {isLandscape, timeWidth: faceWidth, detailsWidth: faceWidth};
  }
  const detailsWidth = Math.min(MAX_DETAILS_WIDTH, faceWidth * 0.4);
  return {isLandscape, timeWidth: faceWidth - detailsWidth, detailsWidth};
}
