import {screen} from '@testing-library/react-native';
import {upsertMix} from '../src/redux/slices/mixesSlice';
import {pressControl, renderApp} from './renderApp';

/** Opens the Alarm editor with a time picker that throws while rendering. */
async function crashWhilePlaying() {
  const app = await renderApp();
  await app.dispatch(
    upsertMix({
      id: 'a',
      name: 'Rain',
      items: [{soundId: 'gentle_rain', volume: 40}],
    }),
  );
  await pressControl('Play Rain');
  app.services.pickers = {
    TimePicker() {
      throw new Error('Rendering failed');
    },
  };
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressControl('Alarm');
  await pressControl('Add alarm');
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('shows the recovery screen while the sound plays on', async () => {
  const {services} = await crashWhilePlaying();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(services.audioOutput.soundSources).toMatchObject([
    {stopTime: Infinity},
  ]);
});

it('returns to Home with the data intact', async () => {
  await crashWhilePlaying();

  await pressControl('Back to Home');

  expect(screen.getByRole('button', {name: 'Play Rain'})).toBeOnTheScreen();
});
