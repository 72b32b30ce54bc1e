import {StyleSheet} from 'react-native';
import {GAP, RADII} from '../../theme/metrics';
import {NIGHT_THEME} from '../../theme/themes';

export const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: 2, paddingTop: 4},
  emblem: {
    width: 96,
    height: 96,
    marginBottom: 10,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: NIGHT_THEME.cardBorder,
    borderRadius: RADII.pill,
  },
  topic: {flexDirection: 'row', gap: GAP, paddingVertical: 10},
  topicBody: {flex: 1, gap: 3},
  topicText: {fontSize: 14, lineHeight: 20},
});
