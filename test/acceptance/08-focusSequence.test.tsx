import {screen, within} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {GradientBackground} from '../../src/components/layout/GradientBackground';
import {dragSlider, pressControl, renderApp} from '../renderApp';
import {advanceTime} from '../testClock';

const RED = '#9E3F3C';
const GREEN = '#2A7355';
const BLUE = '#2B5FA3';

async function startShortSet() {
  const {services} = await renderApp();
  await pressControl('Focus');
  await pressControl('Focus settings');
  await dragSlider('Focus', 1);
  await dragSlider('Short break', 1);
  await dragSlider('Long break', 2);
  await pressControl('Decrease Sessions');
  await pressControl('Decrease Sessions');
  await pressControl('Close');
  await pressControl('Start');
  return {notifier: services.notifier, startedAt: Date.now()};
}

/** The bottom colour of the topmost layer that is not transparent. */
function getBackgroundColor() {
  const topLayer = screen
    .getAllByTestId(/-background$/)
    .findLast(layer => getAnimatedStyle(layer).opacity > 0);
  return topLayer.findByType(GradientBackground.type).props.colors.at(-1);
}

it('runs focus, short break, focus and long break in their colours', async () => {
  await startShortSet();
  const observations = [];

  for (const stepMs of [30_000, 60_000, 60_000, 60_000]) {
    await advanceTime(stepMs);
    const [phaseName, countdown] = within(screen.getByRole('timer'))
      .getAllByText(/./)
      .map(text => text.props.children);
    observations.push([phaseName, countdown, getBackgroundColor()]);
  }

  expect(observations).toEqual([
    ['Focus', '0:30', RED],
    ['Short break', '0:30', GREEN],
    ['Focus', '0:30', RED],
    ['Long break', '1:30', BLUE],
  ]);
});

it('notifies once at each phase end', async () => {
  const {notifier, startedAt} = await startShortSet();

  await advanceTime(301_000);

  expect(
    notifier.deliveryLog.map(({at, payload}) => [
      (at - startedAt) / 1000,
      payload.kind,
      payload.title,
    ]),
  ).toEqual([
    [60, 'focus', 'Time for a short break'],
    [120, 'focus', 'Time to focus'],
    [180, 'focus', 'Time for a long break'],
    [300, 'focus', 'Set complete'],
  ]);
});

it('is ready again after the long break', async () => {
  await startShortSet();

  await advanceTime(300_000);

  expect(screen.getByText('Set complete')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
});
