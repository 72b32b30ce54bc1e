import {StyleSheet} from 'react-native';
import {GAP} from '../../theme/metrics';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  list: {paddingVertical: 8},
  controls: {gap: GAP},

  status: {alignItems: 'center', gap: 4, marginBottom: 4},
  hint: {lineHeight: 18, fontVariant: ['tabular-nums']},
  resume: {marginTop: 6},
  meter: {alignItems: 'center', justifyContent: 'center', marginBottom: 4},
  bars: {flexDirection: 'row', alignItems: 'center', gap: 3},
  bar: {width: 3.5, borderRadius: 2},

  settings: {paddingTop: 6, gap: 2},
  mixRow: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  sensitivity: {gap: 2, paddingVertical: 9},
  starterMix: {gap: 10, paddingVertical: 10},
  starterMixRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },

  dayHeading: {marginTop: 18, marginBottom: 6},
  event: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: GAP,
    paddingVertical: 10,
  },
  eventTime: {fontSize: 15, fontVariant: ['tabular-nums']},
  eventAction: {flexGrow: 1},
  clearLog: {alignSelf: 'center', marginTop: GAP},
});
