import {fireEvent, screen} from '@testing-library/react-native';
import {getAlarmGain} from '../../src/audio/alarmVoice';
import {getSound} from '../../src/domain/catalogue';
import {dragSlider, pressControl, renderApp} from '../renderApp';
import {
  createGainMeter,
  measureRms,
  renderAudio,
  sliceSeconds,
} from '../renderAudio';
import {advanceTime, advanceTo} from '../testClock';

/** The audio clock starts when the app claims the alarm, 2 s before it is due. */
const RAMP_START_SEC = 2;

async function setAlarmOneMinuteAhead() {
  const app = await renderApp({startTime: '2027-01-15T06:29:00'});
  await pressControl('Alarm');
  await pressControl('Add alarm');
  fireEvent(screen.getByLabelText('Time'), 'change', {hour: 6, minute: 30});
  await dragSlider('Minutes to reach maximum volume', 1);
  await dragSlider('Maximum volume', 100);
  await pressControl('Save');
  return app;
}

it('rises from 5% to the maximum over one minute', async () => {
  const {services} = await setAlarmOneMinuteAhead();

  await advanceTo('2027-01-15T06:31:05');

  const samples = await renderAudio(services.audioOutput);
  const measureGain = await createGainMeter(samples, getSound('morning_birds'));
  const fullGain = getAlarmGain('morning_birds', 100);
  expect(measureRms(sliceSeconds(samples, 0, RAMP_START_SEC))).toBeLessThan(
    1e-6,
  );
  for (const [elapsedSec, level] of [
    [0.2, 0.05],
    [15, 0.2875],
    [30, 0.525],
    [60, 1],
    [64, 1],
  ]) {
    expect(measureGain(RAMP_START_SEC + elapsedSec) / fullGain).toBeCloseTo(
      level,
      2,
    );
  }
});

it('is silent after Snooze, and rings again 9 minutes later', async () => {
  const {services} = await setAlarmOneMinuteAhead();
  await advanceTo('2027-01-15T06:30:20');

  await pressControl('Snooze 9 min');
  await advanceTime(9 * 60_000 - 3000);
  const gainsBefore = services.audioOutput.getGains();
  await advanceTime(4000);

  expect(gainsBefore).toEqual({});
  expect(services.audioOutput.getGains().morning_birds).toBeGreaterThan(0);
  expect(screen.getByRole('button', {name: 'Stop'})).toBeOnTheScreen();
});

it('schedules the snooze with the OS', async () => {
  const {services} = await setAlarmOneMinuteAhead();
  await advanceTo('2027-01-15T06:30:20');

  await pressControl('Snooze 9 min');

  expect(services.notifier.getPending('alarm')).toMatchObject([
    {at: new Date('2027-01-15T06:39:20').getTime()},
  ]);
});
