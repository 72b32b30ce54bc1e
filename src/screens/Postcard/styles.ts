import {BUTTON_HEIGHT, GAP, RADII} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/ThemeContext';

const ROW = {
  minHeight: BUTTON_HEIGHT,
  flexDirection: 'row',
  alignItems: 'center',
  gap: GAP,
  paddingHorizontal: 16,
  paddingVertical: 8,
} as const;

export const useStyles = createThemedStyles(theme => ({
  fill: {flex: 1},
  hero: {
    flexGrow: 1,
    minHeight: 88,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.cardBorder,
    borderRadius: RADII.tile,
  },
  field: {gap: 8},
  placeInput: {
    ...ROW,
    backgroundColor: theme.card,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: RADII.field,
  },
  invalid: {borderColor: theme.destructive},
  editRow: ROW,
  searchBody: {gap: 16},
  hint: {fontSize: 15, lineHeight: 21},
}));
