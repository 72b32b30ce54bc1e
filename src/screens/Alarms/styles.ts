import {StyleSheet} from 'react-native';
import {GAP, GUTTER} from '../../theme/metrics';

export const styles = StyleSheet.create({
  list: {gap: GAP, paddingVertical: 8},
  listHeader: {gap: GAP},
  summary: {gap: 2, marginTop: 8, marginBottom: GAP},
  hint: {marginTop: 4, paddingHorizontal: GAP, lineHeight: 19},
  card: {padding: 0},
  cardBody: {paddingHorizontal: GUTTER, paddingVertical: 14},
  toggle: {position: 'absolute', top: 21, right: GUTTER},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    rowGap: 4,
  },
  label: {flexShrink: 1},
  days: {flexDirection: 'row', gap: 3},
  day: {minWidth: 14, alignItems: 'center', gap: 2},
  dayInitial: {fontSize: 13},
  dayDot: {width: 4, height: 4, borderRadius: 2},
  warning: {flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 8},
  snooze: {paddingHorizontal: GUTTER, paddingBottom: 6, gap: 4},
});
