import {screen} from '@testing-library/react-native';
import {synthesizeCry} from '../cry/synthesizeCry';
import {SOOTHING_SOUND_IDS} from '../monitor/monitorHelpers';
import {pressControl, renderApp} from '../renderApp';
import {advanceTime} from '../testClock';

async function hearFiveSecondsOfCry() {
  const {services} = await renderApp();
  await pressControl('Baby Monitor');
  await pressControl('Allow microphone');
  await pressControl('Use this mix');
  await pressControl('Medium', 'radio');
  await pressControl('Start listening');
  await advanceTime(2000);
  services.microphone.queueSamples(
    synthesizeCry({durationSec: 6, levelDbfs: -20}),
  );
  await advanceTime(5000);
  return services;
}

it('plays the soothing mix within 5 s of a cry starting', async () => {
  const {audioOutput} = await hearFiveSecondsOfCry();

  expect(Object.keys(audioOutput.getGains())).toEqual(SOOTHING_SOUND_IDS);
});

it('logs one "Soothed" event', async () => {
  await hearFiveSecondsOfCry();

  await advanceTime(30_000);

  expect(screen.getAllByText('Soothed')).toHaveLength(1);
});
