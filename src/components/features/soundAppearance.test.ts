import {SOUNDS} from '../../domain/catalogue';
import {SOUND_APPEARANCES} from './soundAppearance';

it('covers exactly the sounds in the catalogue', () => {
  expect(Object.keys(SOUND_APPEARANCES).sort()).toEqual(
    SOUNDS.map(sound => sound.id).sort(),
  );
});

it('gives each sound its own icon', () => {
  const icons = Object.values(SOUND_APPEARANCES).map(({icon}) => icon);

  expect(new Set(icons).size).toBe(SOUNDS.length);
});
