import {StyleSheet} from 'react-native';
import {GAP, GUTTER} from '../../theme/metrics';

export const GROUND_COLOR = '#1C2149';
export const SUN_SIZE = 380;

export const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: GROUND_COLOR},
  sky: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    paddingHorizontal: GUTTER,
  },
  portrait: {flex: 1},
  landscape: {flex: 1, flexDirection: 'row'},
  actions: {gap: GAP, paddingTop: GAP},
  sideActions: {width: '40%', justifyContent: 'center'},
  button: {minHeight: 64},
  fill: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
  skyGradient: {height: '84%'},
  sun: {
    position: 'absolute',
    alignSelf: 'center',
    top: '77%',
    marginTop: -SUN_SIZE / 2,
  },
  hills: {position: 'absolute', right: 0, bottom: -1, left: 0, height: '24%'},
});
