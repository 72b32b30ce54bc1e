import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {Display} from '../display';
import {androidModule} from './specs/NativeMoonlullAndroid';

export function createDisplay(): Display {
  return {
    setKeepAwake: isAwake =>
      isAwake ? activateKeepAwake() : deactivateKeepAwake(),
    setNavigationBarHidden: isHidden =>
      androidModule?.setNavigationBarHidden(isHidden),
  };
}
