import {GAP, RADII} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/ThemeContext';

export const useStyles = createThemedStyles(theme => ({
  // The scenes are dark, so on a light screen the scene ends in an edge instead of a fade.
  hero: theme.isDark
    ? {}
    : {
        overflow: 'hidden',
        marginBottom: GAP,
        borderBottomLeftRadius: RADII.tile,
        borderBottomRightRadius: RADII.tile,
      },
  heroText: {gap: 2, paddingBottom: 22},
  list: {gap: 2, marginHorizontal: -10},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 10,
    borderRadius: RADII.card,
  },
  rowInMix: {backgroundColor: theme.card},
  sound: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: 10,
  },
  soundText: {flex: 1, gap: 2},
  loopBadge: {flexDirection: 'row', alignItems: 'center', gap: 5},
  loopText: {flexShrink: 1},
}));
