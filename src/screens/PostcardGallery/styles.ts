import {StyleSheet} from 'react-native';
import {GAP} from '../../theme/metrics';

export const styles = StyleSheet.create({
  grid: {gap: GAP, paddingTop: 8},
  row: {gap: GAP},
  tile: {padding: 0, overflow: 'hidden'},
  tileText: {gap: 2, padding: GAP, paddingBottom: 14},
});
