import {screen} from '@testing-library/react-native';
import {deleteAllData} from '../../src/redux/thunks/storageThunks';
import {deferNextCall} from '../clock/deferNextCall';
import {pressControl, restartApp} from '../renderApp';
import {advanceTime, runAndSettle} from '../testClock';
import {generatePostcard, openPostcard, queryCard} from './postcardSteps';
import {createStoredPostcards} from './storedPostcards';

const CAPTION = 'The night you arrived';

const queryTiles = () => screen.queryAllByRole('button', {name: /\d{4}/});

function failNextCall(service, methodName) {
  jest
    .spyOn(service, methodName)
    .mockRejectedValueOnce(new Error(`${methodName} failed`));
}

async function openGeneratedPostcard() {
  const app = await openPostcard();
  await generatePostcard({caption: CAPTION});
  return app;
}

async function openSavedPostcard() {
  const app = await openGeneratedPostcard();
  await pressControl('Save');
  await pressControl('Your postcards');
  await pressControl(new RegExp(CAPTION));
  return app;
}

describe('saving', () => {
  it('keeps the card across a restart', async () => {
    const {services} = await openGeneratedPostcard();
    await pressControl('Save');

    await restartApp(services);
    await pressControl('Moon Postcard');
    await pressControl('Your postcards');
    await pressControl(new RegExp(CAPTION));

    expect(queryCard()).toHaveAccessibleName(
      `Waxing Gibbous, 86% illuminated, ${CAPTION}, 23 June 1991 · Lisbon`,
    );
  });

  it('stores an identical card only once', async () => {
    const {services} = await openGeneratedPostcard();
    await pressControl('Save');

    await pressControl(/Edit$/);
    await pressControl('Generate');

    expect(screen.getByRole('button', {name: 'Saved'})).toBeDisabled();
    expect(services.imageFiles.savedImages.size).toBe(1);
  });

  it('reports a failure, and can be tried again', async () => {
    const {services} = await openGeneratedPostcard();
    failNextCall(services.imageFiles, 'saveImage');

    await pressControl('Save');
    expect(screen.getByText(/Couldn’t save the postcard/)).toBeOnTheScreen();
    await pressControl('Save');
    expect(screen.getByText('Saved to your postcards')).toBeOnTheScreen();
  });

  it('does not claim success while the record cannot be written', async () => {
    const {services} = await openGeneratedPostcard();
    services.storage.isFull = true;

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/aren’t saved yet/);
  });
});

describe('sharing', () => {
  it('sends the saved image of a saved card', async () => {
    const {services} = await openSavedPostcard();
    const {imageFiles} = services;
    const [fileName] = imageFiles.savedImages.keys();

    await pressControl('Share');

    expect(imageFiles.sharedImages).toMatchObject([
      {uri: imageFiles.getSavedImageUri(fileName)},
    ]);
  });

  it('captures the card again when its file is lost', async () => {
    const {services} = await openSavedPostcard();
    failNextCall(services.imageFiles, 'shareImage');

    await pressControl('Share');

    expect(services.imageFiles.sharedImages).toMatchObject([
      {uri: 'file:///cache/capture-2.png'},
    ]);
  });

  it('reports a failed capture', async () => {
    const {services} = await openGeneratedPostcard();
    failNextCall(services.imageFiles, 'captureView');

    await pressControl('Share');

    expect(screen.getByText(/Couldn’t share the postcard/)).toBeOnTheScreen();
  });

  it('opens one share sheet for two quick presses', async () => {
    const {services} = await openGeneratedPostcard();
    const finishCapture = deferNextCall(services.imageFiles, 'captureView');

    await pressControl('Share');
    await pressControl('Share');
    await finishCapture();

    expect(services.imageFiles.sharedImages).toHaveLength(1);
  });
});

describe('deleting', () => {
  it('removes the card and its file after a confirmation', async () => {
    const {services} = await openSavedPostcard();

    await pressControl('Delete');
    expect(services.imageFiles.savedImages.size).toBe(1);
    await pressControl('Delete');
    await advanceTime(1000);

    expect(screen.getByText('No postcards yet')).toBeOnTheScreen();
    expect(services.imageFiles.savedImages.size).toBe(0);
  });

  it('keeps the card when its file cannot be deleted', async () => {
    const {services, store} = await openSavedPostcard();
    failNextCall(services.imageFiles, 'deleteImage');

    await pressControl('Delete');
    await pressControl('Delete');

    expect(screen.getByText(/Couldn’t delete the postcard/)).toBeOnTheScreen();
    expect(store.getState().postcards.records).toHaveLength(1);
  });
});

describe('"Delete all my data"', () => {
  it('removes the cards and their files', async () => {
    const {services, store} = await openGeneratedPostcard();
    await pressControl('Save');

    await runAndSettle(() => store.dispatch(deleteAllData()));

    expect(store.getState().postcards.records).toEqual([]);
    expect(services.imageFiles.savedImages.size).toBe(0);
  });

  it('is not undone by a save that finishes later', async () => {
    const {services, store} = await openGeneratedPostcard();
    const finishSave = deferNextCall(services.imageFiles, 'saveImage');
    await pressControl('Save');

    await runAndSettle(() => store.dispatch(deleteAllData()));
    await finishSave();

    expect(store.getState().postcards.records).toEqual([]);
    expect(services.imageFiles.savedImages.size).toBe(0);
  });
});

describe('the gallery', () => {
  it('leads back to the form when it is empty', async () => {
    await openPostcard();
    await pressControl('Your postcards');

    await pressControl('Make a postcard');

    expect(screen.getByRole('button', {name: 'Generate'})).toBeOnTheScreen();
  });

  it('mounts only the first of 100 cards', async () => {
    await openPostcard({storedEntries: createStoredPostcards(100)});

    await pressControl('Your postcards');

    expect(queryTiles()).toHaveLength(8);
  });

  it('sets a damaged card aside and lists the others', async () => {
    const text = createStoredPostcards(3)['slice/postcards'];
    await openPostcard({
      storedEntries: {
        'slice/postcards': text.replace('1991-09-08', '1991-02-30'),
      },
    });

    await pressControl('Your postcards');

    expect(queryTiles()).toHaveLength(2);
  });
});
