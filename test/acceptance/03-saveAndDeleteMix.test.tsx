import {fireEvent, screen} from '@testing-library/react-native';
import {
  dragSlider,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../renderApp';

async function saveRainNightAndRestart() {
  const {services} = await renderApp();
  await pressControl(/Custom Mixer/);
  for (const [name, volume] of [
    ['Gentle rain', 40],
    ['Night wind', 80],
  ]) {
    await pressControl('Add a sound');
    await pressControl(name, 'radio');
    await dragSlider(`${name} volume`, volume);
  }
  await pressControl('Save');
  await typeText('Mix name', 'Rain night');
  await pressControl('Save');
  await pressControl('Remove Gentle rain from mix');
  await pressControl('Remove Night wind from mix');
  return restartApp(services);
}

it('keeps a saved mix and its volumes across a restart', async () => {
  await saveRainNightAndRestart();

  await pressControl('Play Rain night');
  await pressControl(/Custom Mixer/);

  expect(
    screen.getByRole('adjustable', {name: 'Gentle rain volume'}),
  ).toHaveAccessibilityValue({now: 40});
  expect(
    screen.getByRole('adjustable', {name: 'Night wind volume'}),
  ).toHaveAccessibilityValue({now: 80});
});

it('deletes the mix for good with a long press', async () => {
  const {services} = await saveRainNightAndRestart();

  fireEvent(screen.getByRole('button', {name: 'Play Rain night'}), 'longPress');
  await pressControl('Delete');
  await pressControl('Delete');
  await restartApp(services);

  expect(screen.queryByText('Rain night')).not.toBeOnTheScreen();
});
