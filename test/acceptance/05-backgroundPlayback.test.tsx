import {turnScreenOff} from '../createTestStore';
import {pressControl, renderApp} from '../renderApp';
import {advanceTime} from '../testClock';

async function playMixWithScreenOff() {
  const {services} = await renderApp();
  await pressControl(/Relax & Sleep/);
  await pressControl('Add Gentle rain to mix');
  await pressControl('Add Night wind to mix');
  await turnScreenOff(services);
  return services;
}

it('keeps playing for 2 minutes with JS timers frozen', async () => {
  const {audioOutput} = await playMixWithScreenOff();

  await advanceTime(120_000);

  expect(audioOutput.getGains()).toEqual({gentle_rain: 0.7, night_wind: 0.7});
});

it('shows the mix on the lock screen', async () => {
  const {mediaControls} = await playMixWithScreenOff();

  expect(mediaControls.nowPlaying).toMatchObject({
    title: 'Gentle rain + Night wind',
    isPlaying: true,
  });
});

it('has no timer or audio callback waiting while it plays with the screen off', async () => {
  await playMixWithScreenOff();

  await advanceTime(5000);

  expect(jest.getTimerCount()).toBe(0);
});
