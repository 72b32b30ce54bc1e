import {fireEvent, screen} from '@testing-library/react-native';
import {playSound} from '../../src/redux/thunks/playerThunks';
import {turnScreenOff, turnScreenOn} from '../createTestStore';
import {pressControl, renderApp, restartApp, typeText} from '../renderApp';
import {advanceTime, advanceTo, runAndSettle} from '../testClock';
import {createAlarmAction} from './alarmHelpers';

async function openAlarmList(options) {
  const app = await renderApp({
    permissions: {notifications: 'granted'},
    startTime: '2027-01-15T06:29',
    ...options,
  });
  await app.dispatch(createAlarmAction());
  await pressControl(/^Alarm/);
  return {...app, getAlarm: () => app.store.getState().alarms.records[0]};
}

async function openEditor() {
  const app = await openAlarmList({startTime: '2027-01-14T22:47'});
  await pressControl(/^06:30/);
  return app;
}

describe('the list', () => {
  it('shows the time to the next alarm', async () => {
    await openAlarmList({startTime: '2027-01-14T22:47'});

    expect(screen.getByText('7 h 43 min')).toBeOnTheScreen();
  });

  it.each(['notifications', 'exactAlarms', 'fullScreenAlerts'])(
    'warns, and opens the right setting, when %s is denied',
    async name => {
      const {services} = await openAlarmList({
        permissions: {notifications: 'granted', [name]: 'denied'},
      });

      await pressControl('Open settings');

      expect(screen.getByText('May not ring')).toBeOnTheScreen();
      expect(services.permissions.openedSettings).toEqual([name]);
    },
  );

  it('drops the warning on returning with the permission granted', async () => {
    const {services} = await openAlarmList({
      permissions: {notifications: 'denied'},
    });

    await turnScreenOff(services);
    services.permissions.statuses.notifications = 'granted';
    await turnScreenOn(services);

    expect(screen.queryByText('May not ring')).not.toBeOnTheScreen();
  });

  it.each([
    ['ios', 1],
    ['android', 0],
  ])(
    'on %s mentions silent mode %d time(s)',
    async (platform, expectedCount) => {
      await openAlarmList({platform});

      expect(screen.queryAllByText(/^Silent mode mutes/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('cancels a snooze', async () => {
    const {getAlarm} = await openAlarmList();
    await advanceTo('2027-01-15T06:30');
    await pressControl('Snooze 9 min');
    await advanceTime(1000);
    expect(screen.getByText('Snoozed until 06:39')).toBeOnTheScreen();

    await pressControl('Cancel snooze');

    expect(getAlarm()).toMatchObject({enabled: true, snoozedUntil: null});
  });
});

describe('the editor', () => {
  it('saves the days, sound and label', async () => {
    const {getAlarm} = await openEditor();

    await pressControl('Sunday', 'checkbox');
    await pressControl('Music box', 'radio');
    await typeText('Label', ' Gym  day ');
    await pressControl('Save');

    expect(getAlarm()).toMatchObject({
      days: [1, 2, 3, 4, 5, 6],
      soundId: 'music_box',
      label: 'Gym day',
    });
  });

  it('creates one alarm for a double tap on Save', async () => {
    const {store} = await openAlarmList();
    await pressControl('Add alarm');
    const saveButton = screen.getByRole('button', {name: 'Save'});

    await runAndSettle(() => [1, 2].forEach(() => fireEvent.press(saveButton)));

    expect(store.getState().alarms.records).toHaveLength(2);
  });

  it('refuses a 21-character label', async () => {
    const {getAlarm} = await openEditor();

    await typeText('Label', 'x'.repeat(21));
    await pressControl('Save');

    expect(screen.getByText('Use 20 characters or fewer.')).toBeOnTheScreen();
    expect(getAlarm().label).toBe('Work');
  });

  it('asks before discarding changes', async () => {
    await openEditor();
    await typeText('Label', 'Gym');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  });

  it('stops the preview on leaving', async () => {
    const {services} = await openEditor();
    await pressControl('Preview');
    expect(services.audioOutput.getActiveSoundIds()).toEqual(['morning_birds']);

    await pressControl('Back');
    await advanceTime(200);

    expect(services.audioOutput.getActiveSoundIds()).toEqual([]);
  });

  it('deletes the alarm after asking', async () => {
    await openEditor();

    await pressControl('Delete alarm');
    await pressControl('Delete');
    await advanceTime(1000);

    expect(screen.getByText('Wake up gently')).toBeOnTheScreen();
  });
});

describe('the ringing screen', () => {
  it('closes an open sheet', async () => {
    const {dispatch} = await renderApp({startTime: '2027-01-15T06:29:50'});
    await dispatch(createAlarmAction(), playSound('gentle_rain'));
    await pressControl(/^Open player/);

    await advanceTo('2027-01-15T06:30');

    expect(screen.queryByTestId('Modal')).not.toBeOnTheScreen();
    expect(screen.getByText('Work · Morning birds')).toBeOnTheScreen();
  });

  it('covers the Clock, and returns to it after Stop', async () => {
    const {dispatch, services} = await renderApp({
      startTime: '2027-01-15T06:29:50',
    });
    await dispatch(createAlarmAction());
    await pressControl('Clock');
    await advanceTo('2027-01-15T06:30');

    await pressControl('Stop');
    await advanceTime(1000);

    expect(screen.queryByRole('button', {name: 'Stop'})).not.toBeOnTheScreen();
    expect(services.display.isAwake).toBe(true);
  });

  it('opens on a cold start while the alarm is due', async () => {
    const {services} = await openAlarmList();

    await restartApp(services, {closedForMs: 120_000});

    expect(screen.getByRole('button', {name: 'Stop'})).toBeOnTheScreen();
  });
});
