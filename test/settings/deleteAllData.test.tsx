import {screen} from '@testing-library/react-native';
import {loadSampleData} from '../../dev/sampleData';
import {updateFocusSettings} from '../../src/redux/slices/focusSlice';
import {setDefaultTimer} from '../../src/redux/slices/playerSlice';
import {updateSettings} from '../../src/redux/slices/settingsSlice';
import {chooseFocusSound, startFocus} from '../../src/redux/thunks/focusThunks';
import {startMonitor} from '../../src/redux/thunks/monitorThunks';
import {createTestStore} from '../createTestStore';
import {pressControl, renderApp, restartApp} from '../renderApp';
import {advanceTime, runAndSettle} from '../testClock';

const PERMISSIONS = {notifications: 'granted', microphone: 'granted'};

/** Opens the question on a phone with records, set-aside data, a file and running tools. */
async function openConfirmation() {
  const {store, services, dispatch} = await renderApp({
    permissions: PERMISSIONS,
    storedEntries: {'slice/mixes': '{"records":[{"id'},
  });
  await runAndSettle(() => loadSampleData(store));
  await dispatch(
    updateSettings({theme: 'day', isHapticsEnabled: false}),
    setDefaultTimer(30),
    updateFocusSettings({focusMin: 50}),
    chooseFocusSound('desk_fan'),
    startFocus(),
    startMonitor(),
  );
  await services.imageFiles.saveImage('file:///cache/card.png', 'card.png');
  await advanceTime(500);
  await pressControl('Settings');
  await pressControl('Delete all my data');
  return {store, services};
}

async function confirmDeletion() {
  await pressControl('Delete all');
  await advanceTime(2000);
}

it('deletes nothing on Cancel', async () => {
  const {store} = await openConfirmation();
  const stateBefore = store.getState();

  await pressControl('Cancel');

  expect(store.getState()).toBe(stateBefore);
});

it('confirms the deletion', async () => {
  await openConfirmation();

  await confirmDeletion();

  expect(screen.getByText('All your data has been deleted')).toBeOnTheScreen();
});

it('stops playback and every running tool', async () => {
  const {store, services} = await openConfirmation();
  expect(services.audioOutput.getActiveSoundIds()).toEqual(['desk_fan']);

  await confirmDeletion();

  expect(services.audioOutput.getActiveSoundIds()).toEqual([]);
  expect(store.getState()).toMatchObject({
    audio: {isOpen: false, isRecording: false},
    focus: {run: null},
    monitor: {status: 'off'},
  });
});

it('cancels every notification', async () => {
  const {notifier} = (await openConfirmation()).services;
  expect(notifier.getPending().map(({payload}) => payload.kind)).toEqual(
    expect.arrayContaining(['alarm', 'focus', 'monitor']),
  );

  await confirmDeletion();

  expect(await notifier.listNotificationIds()).toEqual([]);
});

it('deletes files and set-aside records', async () => {
  const {imageFiles, storage} = (await openConfirmation()).services;
  const listSetAsideKeys = () =>
    [...storage.entries.keys()].filter(key => key.startsWith('setAside/'));
  expect(listSetAsideKeys()).toHaveLength(1);

  await confirmDeletion();

  expect(listSetAsideKeys()).toEqual([]);
  expect(imageFiles.savedImages.size).toBe(0);
});

it('equals a fresh install after a restart', async () => {
  const freshApp = await createTestStore({permissions: PERMISSIONS});
  const {services} = await openConfirmation();

  await confirmDeletion();
  const {store} = await restartApp(services);

  expect(store.getState()).toEqual(freshApp.store.getState());
});

describe('when something cannot be deleted', () => {
  async function failDeletionOnce() {
    const {services} = await openConfirmation();
    jest
      .spyOn(services.imageFiles, 'deleteAllImages')
      .mockRejectedValueOnce(new Error('File is locked'));
    await confirmDeletion();
    return services;
  }

  it('says so', async () => {
    await failDeletionOnce();

    expect(screen.getByText(/couldn’t be deleted/)).toBeOnTheScreen();
  });

  it('deletes the rest on "Try again"', async () => {
    const {imageFiles} = await failDeletionOnce();

    await pressControl('Try again');

    expect(imageFiles.savedImages.size).toBe(0);
  });
});
