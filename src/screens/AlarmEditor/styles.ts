import {GAP, MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/ThemeContext';

export const useStyles = createThemedStyles(theme => ({
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  dayPicker: {gap: 6, marginTop: 2},
  // Seven full-size targets need 308 pt, so on a small phone the row takes some of the gutter.
  dayRow: {
    alignSelf: 'center',
    flexDirection: 'row',
    width: '100%',
    minWidth: 7 * MIN_TOUCH_SIZE,
  },
  dayTarget: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dayDisc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: RADII.pill,
  },
  selectedDayDisc: {backgroundColor: theme.primary, borderColor: theme.primary},
  soundCard: {paddingVertical: 6},
  divider: {marginVertical: 14},
}));
