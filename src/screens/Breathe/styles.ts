import {GAP, RADII} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/ThemeContext';

/** That of the tallest state, so that the circle stays in place from one to the next. */
const PANEL_HEIGHT = 126;

export const useStyles = createThemedStyles(theme => ({
  portrait: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 8,
  },
  landscape: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 24},
  bottomPanel: {alignSelf: 'stretch', minHeight: PANEL_HEIGHT, gap: 16},
  sidePanel: {flex: 1, gap: 16},

  circle: {alignItems: 'center', justifyContent: 'center'},
  circleLayer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },

  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
  pill: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: RADII.pill,
  },
  currentPill: {backgroundColor: theme.primary, borderColor: theme.primary},
  cycleCard: {paddingVertical: 8, paddingRight: GAP},
}));
