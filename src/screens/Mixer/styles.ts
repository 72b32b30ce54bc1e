import {GAP, RADII} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/ThemeContext';

const SLOT_HEIGHT = 76;

export const useStyles = createThemedStyles(theme => ({
  rings: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 4,
  },
  slot: {
    minHeight: SLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingLeft: 14,
    paddingRight: 4,
  },
  slotBody: {flex: 1, marginLeft: GAP, marginRight: 6, paddingTop: 12},
  slotHeading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    marginBottom: -4,
  },
  slotName: {flex: 1},
  volume: {fontSize: 14, fontVariant: ['tabular-nums']},
  emptySlot: {
    minHeight: SLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.outline,
    borderRadius: RADII.card,
  },
}));
