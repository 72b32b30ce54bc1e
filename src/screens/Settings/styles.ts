import {GAP, RADII} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/ThemeContext';

export const ROW_BADGE_SIZE = 36;

const FRAME_WIDTH = 2;

export const useStyles = createThemedStyles(theme => ({
  sectionTitle: {marginTop: 6, marginBottom: -4, marginLeft: 16},
  sectionCard: {paddingVertical: 6, gap: 4},

  themeOptions: {flexDirection: 'row', gap: 6, paddingVertical: 8},
  themeOption: {flex: 1, gap: 6},
  previewFrame: {
    padding: FRAME_WIDTH,
    borderWidth: FRAME_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADII.field + 2 * FRAME_WIDTH,
  },
  selectedPreviewFrame: {borderColor: theme.primary},
  preview: {
    height: 60,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.cardBorder,
    borderRadius: RADII.field,
  },
  swatch: {flex: 1, alignItems: 'center', justifyContent: 'center'},

  deleteButton: {marginTop: GAP},
}));
