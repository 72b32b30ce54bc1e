import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../renderApp';
import {advanceTime} from '../testClock';

async function startDefaultSession() {
  const {services} = await renderApp();
  await pressControl('Breathe');
  await pressControl('Start');
  return {haptics: services.haptics, startedAt: Date.now()};
}

it('runs 4 cycles of 4, 7 and 8 seconds, and is done at 76 s', async () => {
  await startDefaultSession();

  for (const cycleNumber of [1, 2, 3, 4]) {
    for (const [label, durationMs] of [
      ['Breathe in', 4000],
      ['Hold', 7000],
      ['Breathe out', 8000],
    ]) {
      expect(screen.getByText(`Cycle ${cycleNumber} of 4`)).toBeOnTheScreen();
      expect(screen.getByText(label)).toBeOnTheScreen();
      await advanceTime(durationMs - 1);
      expect(screen.getByText(label)).toBeOnTheScreen();
      await advanceTime(1);
    }
  }

  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(screen.getByText('4 cycles completed')).toBeOnTheScreen();
});

it('vibrates once at each phase change', async () => {
  const {haptics, startedAt} = await startDefaultSession();

  await advanceTime(80_000);

  expect(haptics.pulseTimes.map(time => (time - startedAt) / 1000)).toEqual([
    0, 4, 11, 19, 23, 30, 38, 42, 49, 57, 61, 68, 76,
  ]);
});
