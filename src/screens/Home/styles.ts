import {GAP, MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/ThemeContext';

export const useStyles = createThemedStyles(theme => ({
  hero: {flexDirection: 'row', gap: GAP, paddingBottom: 128},
  fill: {flex: 1, gap: 2},
  sectionTitle: {marginTop: 14},
  rowCard: {flexDirection: 'row', alignItems: 'center', gap: GAP},

  mixList: {gap: GAP},
  mixCell: {flexGrow: 1, width: 160},
  mixCard: {flexGrow: 1, gap: 10, padding: 14},
  currentMixCard: {borderColor: theme.primary},
  mixOptions: {position: 'absolute', top: 30 - MIN_TOUCH_SIZE / 2, right: 0},

  categoryTile: {
    flexGrow: 1,
    paddingTop: 52,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.tile,
  },
  categoryText: {gap: 1, padding: 16, paddingRight: 8, paddingTop: 40},

  toolTile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 4,
    paddingVertical: 14,
  },
  toolName: {marginTop: 7},
  toolStatus: {fontVariant: ['tabular-nums']},
}));
