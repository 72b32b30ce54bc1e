import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {androidModule} from '../../../test/native/nativeModulesMock';
import {createDisplay} from './display';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('./specs/NativeMoonlullAndroid', () =>
  require('../../../test/native/nativeModulesMock'),
);

it('keeps the screen awake until it is released', () => {
  const display = createDisplay();

  display.setKeepAwake(true);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  display.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it("hides Android's navigation bar", () => {
  createDisplay().setNavigationBarHidden(true);

  expect(androidModule.setNavigationBarHidden).toHaveBeenCalledWith(true);
});
