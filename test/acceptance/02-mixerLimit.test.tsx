import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../renderApp';

it('refuses a fourth sound and leaves the mix unchanged', async () => {
  const {services} = await renderApp();
  await pressControl(/Relax & Sleep/);
  await pressControl('Add Gentle rain to mix');
  await pressControl('Add Night wind to mix');
  await pressControl('Add Crackling fire to mix');

  await pressControl('Add Ocean waves to mix');

  expect(screen.getByText('Mix holds up to 3 sounds')).toBeOnTheScreen();
  expect(services.audioOutput.getActiveSoundIds()).toEqual([
    'gentle_rain',
    'night_wind',
    'crackling_fire',
  ]);
});
