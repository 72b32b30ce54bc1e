import {StyleSheet} from 'react-native';
import {GAP, MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {CLOCK_BACKGROUND} from './clockTheme';

export const PANEL_MARGIN = 10;
export const HUE_TRACK_HEIGHT = 5;

const SWATCH_SIZE = 28;
const SWATCH_RING_SIZE = 38;

export const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: CLOCK_BACKGROUND},
  fill: {flex: 1},
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  face: {alignItems: 'center', rowGap: 34},
  landscapeFace: {flexDirection: 'row'},
  time: {alignItems: 'center'},
  timeRow: {flexDirection: 'row', alignItems: 'baseline', gap: 4},
  date: {fontSize: 19},
  details: {alignItems: 'center', gap: 18},
  moon: {alignItems: 'center', gap: 10},
  readings: {alignItems: 'center'},
  readingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 32,
  },
  reading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  readingText: {fontSize: 20, fontVariant: ['tabular-nums']},
  note: {marginTop: 8},
  noteText: {fontSize: 14},
  credit: {minHeight: MIN_TOUCH_SIZE, paddingTop: 10},
  creditText: {fontSize: 11, textDecorationLine: 'underline'},
  hint: {position: 'absolute', alignSelf: 'center', pointerEvents: 'none'},

  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
  },
  panel: {
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: 8,
    paddingVertical: GAP,
    borderRadius: RADII.tile,
  },
  landscapePanel: {
    maxWidth: 780,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 8,
  },
  swatches: {flexDirection: 'row', flexWrap: 'wrap'},
  swatchGroup: {flexGrow: 1, flexDirection: 'row'},
  swatchTarget: {
    flexGrow: 1,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADII.pill},
  swatchRing: {
    position: 'absolute',
    width: SWATCH_RING_SIZE,
    height: SWATCH_RING_SIZE,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  sliderRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 10,
  },
  hueSlider: {flex: 1, justifyContent: 'center'},
  hueTrack: {
    position: 'absolute',
    left: 0,
    right: 0,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: 6,
    paddingVertical: 4,
  },
  action: {flexGrow: 1, paddingHorizontal: 8},
  reason: {lineHeight: 23},
});
