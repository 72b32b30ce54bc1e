import {StyleSheet} from 'react-native';
import {GAP, RADII} from '../../theme/metrics';

export const styles = StyleSheet.create({
  ridges: {position: 'absolute', bottom: 0, left: 0, pointerEvents: 'none'},
  layout: {flexGrow: 1},
  portrait: {alignItems: 'center', justifyContent: 'space-evenly', gap: GAP},
  // Aligned to the top, so that a tall panel cannot push the dial off the screen.
  landscape: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 32,
    paddingTop: GAP,
  },
  panel: {alignSelf: 'stretch', justifyContent: 'center'},
  sidePanel: {flex: 1},
  cards: {gap: GAP},

  dial: {alignItems: 'center', justifyContent: 'center'},
  dialText: {alignItems: 'center', paddingTop: 4},
  dialCaption: {fontSize: 15},
  dots: {flexDirection: 'row', gap: 6, marginTop: 10},
  dot: {
    width: 7,
    height: 7,
    borderRadius: RADII.pill,
    backgroundColor: '#FFFFFF',
  },
  emptyDot: {opacity: 0.3},

  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 30,
  },

  soundCard: {flexDirection: 'row', alignItems: 'center', padding: 0},
  soundSummary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: GAP,
    paddingRight: 16,
  },
  soundText: {flex: 1, gap: 1},
  restoreSound: {marginRight: GAP},
});
