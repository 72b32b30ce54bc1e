import {screen} from '@testing-library/react-native';
import {getSound} from '../../src/domain/catalogue';
import {pressControl, renderApp} from '../renderApp';
import {
  createGainMeter,
  measureRms,
  renderAudio,
  sliceSeconds,
} from '../renderAudio';
import {advanceTime} from '../testClock';

async function playWithFiveMinuteTimer() {
  const app = await renderApp();
  await pressControl(/Relax & Sleep/);
  await pressControl(/^Play Gentle rain/);
  await pressControl(/^Open player/);
  await pressControl('5 min', 'radio');
  await pressControl('Close');
  return app;
}

it('holds full level to 4:30, then fades linearly to silence at 5:00', async () => {
  const {services} = await playWithFiveMinuteTimer();

  await advanceTime(301_000);

  const samples = await renderAudio(services.audioOutput);
  const measureGain = await createGainMeter(samples, getSound('gentle_rain'));
  const expectedLevels = [
    [1, 1],
    [150, 1],
    [269.9, 1],
    [277.5, 0.75],
    [285, 0.5],
    [292.5, 0.25],
    [299.7, 0.01],
  ];
  for (const [timeSec, level] of expectedLevels) {
    expect(measureGain(timeSec)).toBeCloseTo(0.7 * level, 2);
  }
  expect(measureRms(sliceSeconds(samples, 300, 301))).toBeLessThan(1e-6);
});

it('is fading from 4:30 and idle at 5:00', async () => {
  const {store} = await playWithFiveMinuteTimer();
  const statuses = [];

  for (const stepMs of [269_999, 1, 29_999, 1]) {
    await advanceTime(stepMs);
    statuses.push(store.getState().player.status);
  }

  expect(statuses).toEqual(['playing', 'fading', 'fading', 'idle']);
});

it('shows the time left in the mini player', async () => {
  await playWithFiveMinuteTimer();

  await advanceTime(61_000);

  expect(screen.getByText('Stops in 3:59')).toBeOnTheScreen();
});
