import type {ImageFiles} from '../../src/services/imageFiles';
import {FakeImageFiles} from '../../test/fakes/fakeImageFiles';

export function createBrowserImageFiles(): ImageFiles {
  return new FakeImageFiles();
}
