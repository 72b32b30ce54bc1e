import {Platform} from 'react-native';

afterEach(() => setPlatform('ios'));

/** Lasts until the end of the test. */
export function setPlatform(os: 'android' | 'ios') {
  Object.assign(Platform, {OS: os});
}
