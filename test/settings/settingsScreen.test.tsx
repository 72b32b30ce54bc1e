import {screen} from '@testing-library/react-native';
import {Linking, useColorScheme} from 'react-native';
import {version} from '../../package.json';
import {playSound} from '../../src/redux/thunks/playerThunks';
import {DAY_THEME, NIGHT_THEME} from '../../src/theme/themes';
import {pressControl, renderApp, restartApp, typeText} from '../renderApp';

async function openSettings() {
  const app = await renderApp();
  await pressControl('Settings');
  return app;
}

async function openAbout() {
  await openSettings();
  await pressControl(/About/);
}

describe('theme', () => {
  it.each([
    ['Night', 'light', NIGHT_THEME],
    ['Day', 'dark', DAY_THEME],
    ['Match phone', 'light', DAY_THEME],
    ['Match phone', 'dark', NIGHT_THEME],
  ])('applies %s on a %s phone', async (name, colorScheme, expectedTheme) => {
    jest.mocked(useColorScheme).mockReturnValue(colorScheme);
    await openSettings();

    await pressControl(name, 'radio');

    expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({
      color: expectedTheme.text,
    });
  });
});

it('applies the default timer when playback starts', async () => {
  const {store, dispatch} = await openSettings();

  await pressControl(/Default timer/);
  await pressControl('45 min', 'radio');
  await dispatch(playSound('gentle_rain'));

  expect(store.getState().player.timer.durationMin).toBe(45);
});

it('shows a custom default timer in its row', async () => {
  await openSettings();

  await pressControl(/Default timer/);
  await pressControl('Custom', 'radio');
  await typeText('Minutes', '125');
  await pressControl('Set timer');

  expect(screen.getByRole('button', {name: /Default timer/})).toHaveTextContent(
    /125 min/,
  );
});

it('shares the audio with an audiobook once "Play alongside other apps" is on', async () => {
  const {services, dispatch} = await openSettings();
  await dispatch(playSound('gentle_rain'));
  expect(services.audioSession.options.isMixedWithOthers).toBe(false);

  await pressControl('Play alongside other apps', 'switch');

  expect(services.audioSession.options.isMixedWithOthers).toBe(true);
  expect(services.audioOutput.getActiveSoundIds()).toEqual(['gentle_rain']);
});

it('keeps the choices across a restart', async () => {
  const {services} = await openSettings();
  await pressControl('Day', 'radio');
  await pressControl('Haptics', 'switch');

  await restartApp(services);
  await pressControl('Settings');

  expect(screen.getByRole('radio', {name: 'Day'})).toBeChecked();
  expect(screen.getByRole('switch', {name: 'Haptics'})).not.toBeChecked();
});

describe('About', () => {
  it('shows the version of the package', async () => {
    await openAbout();

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it('states the one exception to collecting no data', async () => {
    await openAbout();

    expect(screen.getByText(/2 decimals.*go to Open-Meteo/)).toBeOnTheScreen();
  });

  it('links a credit to its source', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await openAbout();

    await pressControl(/GeoNames/);

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://www.geonames.org',
    );
  });

  it('shows the address of a link that cannot be opened', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No browser'));
    await openAbout();

    await pressControl(/GeoNames/);

    expect(
      screen.getByText(/geonames.org couldn’t be opened/),
    ).toBeOnTheScreen();
  });
});
