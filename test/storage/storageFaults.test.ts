import fc from 'fast-check';
import {mapValues, omit} from 'lodash-es';
import {upsertMix} from '../../src/redux/slices/mixesSlice';
import {STORED_SLICE_NAMES} from '../../src/redux/storage/storedSlices';
import {
  deleteAllData,
  retryStorageWrite,
} from '../../src/redux/thunks/storageThunks';
import {createTestServices} from '../createTestServices';
import {
  createTestStore,
  launchStore,
  restartStore,
  turnScreenOff,
} from '../createTestStore';
import {advanceTime, installTestClock} from '../testClock';
import format1 from './format1.json';

const FIXTURE_ENTRIES = mapValues(format1, value => JSON.stringify(value));
const FIXTURE_STATE = Object.fromEntries(
  STORED_SLICE_NAMES.map(name => [name, format1[`slice/${name}`]]),
);
const RECORD_LISTS = [
  ['alarms', 'records'],
  ['mixes', 'records'],
  ['monitor', 'events'],
  ['postcards', 'records'],
];

const addMix = () =>
  upsertMix({id: 'new', name: 'New', items: [{soundId: 'womb', volume: 50}]});

async function launchWith(changedEntries = {}) {
  const app = await createTestStore({
    storedEntries: {...FIXTURE_ENTRIES, ...changedEntries},
  });
  await advanceTime(2000);
  return {...app, state: app.store.getState(), storage: app.services.storage};
}

async function launchWithFaultyStorage(faults) {
  installTestClock();
  const services = createTestServices();
  Object.entries(FIXTURE_ENTRIES).forEach(([key, text]) =>
    services.storage.entries.set(key, text),
  );
  Object.assign(services.storage, faults);
  return {...(await launchStore(services)), storage: services.storage};
}

const listSetAsideTexts = storage =>
  [...storage.entries]
    .filter(([key]) => key.startsWith('setAside/'))
    .map(([, text]) => text);

describe('storage format 1', () => {
  it('opens whole', async () => {
    const {state} = await launchWith();

    expect(state).toMatchObject({
      ...FIXTURE_STATE,
      app: {storageProblem: null},
    });
  });

  it('has a fixture value for every stored field', async () => {
    const {storage} = await launchWith();

    expect(
      mapValues(Object.fromEntries(storage.entries), text => JSON.parse(text)),
    ).toEqual(format1);
  });
});

describe.each(STORED_SLICE_NAMES)('damage to the %s slice', name => {
  const key = `slice/${name}`;
  const damagedTexts = {
    truncated: FIXTURE_ENTRIES[key].slice(0, -9),
    'not JSON': '\u0000\u0000garbage',
    'not an object': '[1]',
    'wrongly typed': JSON.stringify(
      mapValues(format1[key], () => ({wrong: true})),
    ),
  };

  it.each(Object.keys(damagedTexts))(
    'is set aside and reported, and spares the other slices, when %s',
    async kind => {
      const {state, storage} = await launchWith({[key]: damagedTexts[kind]});

      expect(state).toMatchObject({
        ...omit(FIXTURE_STATE, name),
        app: {storageProblem: 'setAside'},
      });
      expect(listSetAsideTexts(storage)).toEqual([damagedTexts[kind]]);
    },
  );
});

describe.each(RECORD_LISTS)('the %s %s', (name, field) => {
  const key = `slice/${name}`;
  const [first, second] = format1[key][field];

  it('survive one invalid record among them', async () => {
    const {state} = await launchWith({
      [key]: JSON.stringify({
        ...format1[key],
        [field]: [first, {id: 7}, second],
      }),
    });

    expect(state[name][field]).toEqual([first, second]);
  });

  it('survive up to a truncation', async () => {
    const {state} = await launchWith({
      [key]: FIXTURE_ENTRIES[key].slice(0, -9),
    });

    expect(state[name][field]).toEqual([first]);
  });
});

it('never loads an altered mix from text truncated at any point', async () => {
  const text = FIXTURE_ENTRIES['slice/mixes'];
  await fc.assert(
    fc.asyncProperty(fc.nat(text.length - 1), async length => {
      const {state} = await launchWith({'slice/mixes': text.slice(0, length)});

      expect(format1['slice/mixes'].records).toEqual(
        expect.arrayContaining(state.mixes.records),
      );
    }),
    {seed: 1, numRuns: 40, examples: [[text.length - 4]]},
  );
});

it('keeps the valid settings beside an invalid one', async () => {
  const {state} = await launchWith({
    'slice/settings': JSON.stringify({
      ...format1['slice/settings'],
      theme: 'neon',
    }),
  });

  expect(state.settings).toEqual({
    ...format1['slice/settings'],
    theme: 'night',
  });
});

it('reports damage only once', async () => {
  const {services} = await launchWith({'slice/mixes': '{'});

  const {store} = await restartStore(services);

  expect(store.getState().app.storageProblem).toBeNull();
});

it('shows data from a newer version, and never writes over it', async () => {
  const {dispatch, state, storage} = await launchWith({version: '2'});

  await dispatch(addMix(), retryStorageWrite());

  expect(state).toMatchObject({
    ...FIXTURE_STATE,
    app: {storageProblem: 'newerVersion'},
  });
  expect(Object.fromEntries(storage.entries)).toEqual({
    ...FIXTURE_ENTRIES,
    version: '2',
  });
});

it('waits for a slow read instead of starting empty', async () => {
  const {store} = await launchWithFaultyStorage({readDelayMs: 20_000});

  await advanceTime(21_000);

  expect(store.getState()).toMatchObject(FIXTURE_STATE);
});

it('reports a failed read, and never writes over the unread data', async () => {
  const {dispatch, store, storage} = await launchWithFaultyStorage({
    canRead: false,
  });

  await dispatch(addMix(), retryStorageWrite());

  expect(store.getState().app.storageProblem).toBe('unreadable');
  expect(Object.fromEntries(storage.entries)).toEqual(FIXTURE_ENTRIES);
});

it('leaves damaged text in place when the disk is too full to set it aside', async () => {
  const {services, storage} = await launchWith();
  storage.entries.set('slice/mixes', '{"records":[');
  storage.isFull = true;
  const {dispatch} = await restartStore(services);

  storage.isFull = false;
  await dispatch(addMix(), retryStorageWrite());

  expect(storage.entries.get('slice/mixes')).toBe('{"records":[');
});

describe('a full disk', () => {
  async function addMixOnFullDisk() {
    const app = await launchWith();
    app.storage.isFull = true;
    await app.dispatch(addMix());
    await advanceTime(1000);
    return app;
  }

  it('is reported', async () => {
    const {store} = await addMixOnFullDisk();

    expect(store.getState().app.storageProblem).toBe('writeFailed');
    expect(store.getState().toast.current.message).toMatch(/aren’t saved yet/);
  });

  it('loses nothing once there is room again', async () => {
    const {services, storage} = await addMixOnFullDisk();

    storage.isFull = false;
    const {store} = await restartStore(services);

    expect(store.getState().mixes.records.map(mix => mix.id)).toEqual([
      'new',
      'mix-1',
      'mix-2',
    ]);
  });
});

it('writes a change made in the background without a JS timer', async () => {
  const {dispatch, services, storage} = await launchWith();
  await turnScreenOff(services);

  await dispatch(addMix());

  expect(storage.entries.get('slice/mixes')).toContain('"id":"new"');
});

it('deletes set-aside data with everything else', async () => {
  const {dispatch, storage} = await launchWith({'slice/mixes': '{'});

  await dispatch(deleteAllData());

  expect(listSetAsideTexts(storage)).toEqual([]);
});
