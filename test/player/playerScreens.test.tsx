import {fireEvent, screen} from '@testing-library/react-native';
import {upsertMix} from '../../src/redux/slices/mixesSlice';
import {toggleMixItem} from '../../src/redux/thunks/playerThunks';
import {pressControl, renderApp, typeText} from '../renderApp';

const RAIN = {soundId: 'gentle_rain', volume: 40};

async function renderWithUnsavedMix() {
  const app = await renderApp();
  await app.dispatch(toggleMixItem('gentle_rain'), toggleMixItem('night_wind'));
  return {
    ...app,
    getMixNames: () => app.store.getState().mixes.records.map(mix => mix.name),
  };
}

async function submitMixName(name) {
  await pressControl(/Custom Mixer/);
  await pressControl('Save');
  await typeText('Mix name', name);
  await pressControl('Save');
}

describe('saving a mix', () => {
  it.each([
    ['   ', 'Give your mix a name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
  ])('refuses the name %j with an inline message', async (name, message) => {
    const {getMixNames} = await renderWithUnsavedMix();

    await submitMixName(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getMixNames()).toEqual([]);
  });

  it('accepts 30 emoji', async () => {
    const {getMixNames} = await renderWithUnsavedMix();

    await submitMixName('🌧️'.repeat(30));

    expect(getMixNames()).toEqual(['🌧️'.repeat(30)]);
  });

  it('shows a name with markup characters as typed', async () => {
    await renderWithUnsavedMix();

    await submitMixName('<b>{{name}}</b> $t(x) $&');

    expect(
      screen.getByText('Saved “<b>{{name}}</b> $t(x) $&”'),
    ).toBeOnTheScreen();
  });

  it('asks before replacing a mix whose name differs only in case and spaces', async () => {
    const {dispatch} = await renderWithUnsavedMix();
    await dispatch(upsertMix({id: 'a', name: 'Rain night', items: [RAIN]}));

    await submitMixName(' rain  NIGHT');

    expect(screen.getByText('Replace “Rain night”?')).toBeOnTheScreen();
  });

  it('replaces the items and keeps the id once confirmed', async () => {
    const {dispatch, store} = await renderWithUnsavedMix();
    await dispatch(upsertMix({id: 'a', name: 'Rain night', items: [RAIN]}));
    await submitMixName('Rain night');

    await pressControl('Replace');

    expect(store.getState().mixes.records).toMatchObject([
      {id: 'a', items: store.getState().player.items},
    ]);
  });
});

describe('a saved mix', () => {
  async function renameRainTo(name) {
    const app = await renderWithUnsavedMix();
    await app.dispatch(
      upsertMix({id: 'a', name: 'Rain', items: [RAIN]}),
      upsertMix({id: 'b', name: 'Nap', items: [RAIN]}),
    );
    fireEvent(
      screen.getByRole('button', {name: 'Play Rain'}),
      'accessibilityAction',
    );
    await pressControl('Rename');
    await typeText('Mix name', name);
    await pressControl('Save');
    return app;
  }

  it('can be renamed', async () => {
    const {getMixNames} = await renameRainTo(' Drizzle ');

    expect(getMixNames()).toEqual(['Nap', 'Drizzle']);
  });

  it('cannot take the name of another', async () => {
    await renameRainTo('nap');

    expect(
      screen.getByText('You already have a mix with this name.'),
    ).toBeOnTheScreen();
  });

  it('plays its other sounds when one is missing from the catalogue', async () => {
    const {dispatch, services} = await renderApp();
    await dispatch(
      upsertMix({
        id: 'a',
        name: 'Old',
        items: [{soundId: 'retired', volume: 50}, RAIN],
      }),
    );

    await pressControl('Play Old');

    expect(services.audioOutput.getActiveSoundIds()).toEqual(['gentle_rain']);
    expect(
      screen.getByText('A sound in this mix is no longer available'),
    ).toBeOnTheScreen();
  });
});

it('restores an unsaved mix with Undo after a tap replaced it', async () => {
  const {store} = await renderWithUnsavedMix();
  const {items} = store.getState().player;
  await pressControl(/Relax & Sleep/);
  await pressControl(/^Play Ocean waves/);

  await pressControl('Undo');

  expect(store.getState().player.items).toEqual(items);
});

it('removes a sound when its "In mix" button is pressed', async () => {
  const {store} = await renderWithUnsavedMix();
  await pressControl(/Relax & Sleep/);

  await pressControl('In mix: remove Night wind');

  expect(store.getState().player.items).toMatchObject([
    {soundId: 'gentle_rain'},
  ]);
});

it('lets a screen reader adjust a volume', async () => {
  await renderWithUnsavedMix();
  await pressControl(/Custom Mixer/);
  const slider = screen.getByRole('adjustable', {name: 'Night wind volume'});

  fireEvent(slider, 'accessibilityAction', {
    nativeEvent: {actionName: 'decrement'},
  });

  expect(slider).toHaveAccessibilityValue({now: 65});
});

describe('a custom timer', () => {
  async function submitCustomTimer(text) {
    const {store} = await renderWithUnsavedMix();
    await pressControl(/^Open player/);
    await pressControl('Custom', 'radio');
    await typeText('Minutes', text);
    await pressControl('Set timer');
    return store;
  }

  it.each(['0', '481', 'abc'])(
    'refuses %j with an inline message',
    async text => {
      const store = await submitCustomTimer(text);

      expect(
        screen.getByText('Enter a whole number from 1 to 480.'),
      ).toBeOnTheScreen();
      expect(store.getState().player.timer).toBeNull();
    },
  );

  it('shows when 480 minutes will end', async () => {
    await submitCustomTimer('480');

    expect(screen.getByText('Fades out and stops at 06:00')).toBeOnTheScreen();
  });
});
