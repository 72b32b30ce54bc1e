import {StyleSheet} from 'react-native';
import {GAP} from '../../theme/metrics';

export const styles = StyleSheet.create({
  grid: {paddingTop: 8},
  row: {gap: GAP, paddingBottom: GAP},
  tile: {padding: 0, overflow: 'hidden'},
  tileText: {gap: 2, padding: GAP, paddingBottom: 14},
});
