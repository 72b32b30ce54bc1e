import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {ProgressArc} from '../../src/components/ui/ProgressArc';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {turnScreenOff, turnScreenOn} from '../createTestStore';
import {
  dragSlider,
  pressControl,
  renderApp,
  restartApp,
  withinTopLayer,
} from '../renderApp';
import {advanceTime} from '../testClock';
import {advanceMinutes} from './focusStore';

async function openFocus(options) {
  const {services} = await renderApp(options);
  await pressControl('Focus');
  return services;
}

async function startSet(options) {
  const services = await openFocus(options);
  await pressControl('Start');
  return services;
}

async function chooseSound(name) {
  await pressControl(/Background sound/);
  await pressControl(name, 'radio');
}

const getDial = () => screen.getByRole('timer');

describe('the timer', () => {
  it('has nothing to skip or reset while ready', async () => {
    await openFocus();

    expect(screen.getByRole('button', {name: 'Skip'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Reset'})).toBeDisabled();
  });

  it('holds the digits from Pause to Resume', async () => {
    await startSet();
    await advanceTime(3000);

    await pressControl('Pause');
    await advanceTime(5000);
    expect(getDial()).toHaveTextContent(/24:57Paused/);

    await pressControl('Resume');
    await advanceTime(1000);
    expect(getDial()).toHaveTextContent(/24:56Session 1 of 4/);
  });

  it('shows the first session again after Reset', async () => {
    await startSet();
    await pressControl('Skip');

    await pressControl('Reset');

    expect(getDial()).toHaveTextContent('Focus25:00Session 1 of 4');
  });

  it('shows phase, digits and ring in agreement after several phases with the screen off', async () => {
    const services = await startSet();

    await turnScreenOff(services);
    await advanceMinutes(70);
    await turnScreenOn(services);

    expect(getDial()).toHaveTextContent('Focus15:00Session 3 of 4');
    expect(screen.UNSAFE_getByType(ProgressArc).props.progress).toBe(15 / 25);
  });

  it.each([
    [
      'says that the set is complete just after it',
      131 * MINUTE_MS,
      /Set complete/,
    ],
    ['shows a new set hours after the last one', 9 * HOUR_MS, /Session 1 of 4/],
  ])('%s', async (_name, closedForMs, expectedText) => {
    await restartApp(await startSet(), {closedForMs});

    await pressControl('Focus');

    expect(getDial()).toHaveTextContent(expectedText);
  });

  it('announces a new phase to screen readers', async () => {
    await startSet();

    await pressControl('Skip');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Short break. 1 of 4 done',
    );
  });
});

describe('the Home tile', () => {
  it.each([
    [[], '24:58'],
    [['Skip'], 'Break 4:58'],
    [['Pause'], 'Paused'],
  ])('after Start and %j, shows %s', async (buttonNames, expectedStatus) => {
    await startSet();
    for (const name of [...buttonNames, 'Back']) {
      await pressControl(name);
    }

    await advanceTime(2000);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });
});

describe('the settings sheet', () => {
  it.each([
    ['Focus', 120],
    ['Short break', 30],
    ['Long break', 60],
  ])('offers %s from 1 to %i minutes', async (name, max) => {
    await openFocus();

    await pressControl('Focus settings');

    expect(
      withinTopLayer().getByRole('adjustable', {name}),
    ).toHaveAccessibilityValue({min: 1, max});
  });

  it('sets a length with one drag and one tap, and keeps it across a restart', async () => {
    const services = await openFocus();
    await pressControl('Focus settings');

    await dragSlider('Focus', 89);
    await pressControl('Increase Focus');
    await restartApp(services);
    await pressControl('Focus');

    expect(getDial()).toHaveTextContent(/1:30:00/);
  });

  it('shows the length of the whole set', async () => {
    await openFocus();
    await pressControl('Focus settings');

    await pressControl('Increase Sessions');

    expect(screen.getByText('A full set takes 2 h 40 min.')).toBeOnTheScreen();
  });
});

describe('the background sound', () => {
  it('waits for Start', async () => {
    const {audioOutput} = await openFocus();

    await chooseSound('Desk fan');
    expect(audioOutput.getActiveSoundIds()).toEqual([]);

    await pressControl('Start');
    expect(audioOutput.getActiveSoundIds()).toEqual(['desk_fan']);
  });

  it('can be turned back on after a restart', async () => {
    const firstServices = await startSet();
    await chooseSound('Desk fan');
    const {services} = await restartApp(firstServices);
    await pressControl('Focus');

    await pressControl('Turn Desk fan back on');

    expect(services.audioOutput.getActiveSoundIds()).toEqual(['desk_fan']);
  });
});

describe('permissions', () => {
  it('asks for notifications at the first Start only', async () => {
    const {permissions} = await openFocus();
    expect(permissions.requestedNames).toEqual([]);

    for (const name of ['Start', 'Reset', 'Start']) {
      await pressControl(name);
    }

    expect(permissions.requestedNames).toEqual(['notifications']);
  });

  it('runs after a refusal, and says what the user will miss', async () => {
    const {permissions} = await openFocus();
    permissions.promptAnswer = 'denied';

    await pressControl('Start');
    await advanceTime(1000);

    expect(getDial()).toHaveTextContent(/24:59/);
    expect(screen.getByText(/won’t get a tone or an alert/)).toBeOnTheScreen();
  });

  it.each(['notifications', 'exactAlarms'])(
    'opens the system setting for denied %s',
    async name => {
      const {permissions} = await openFocus({permissions: {[name]: 'denied'}});

      await pressControl('Open settings');

      expect(permissions.openedSettings).toEqual([name]);
    },
  );
});
