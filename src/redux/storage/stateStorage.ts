import {isEmpty, pick} from 'lodash-es';
import {shallowEqual} from 'react-redux';
import type {PersistConfig} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type {KeyValueStorage} from '../../services/keyValueStorage';
import type {RootState} from '../rootReducer';
import {serializeTask} from '../serializeTask';
import type {StorageProblem} from '../slices/appSlice';
import {
  getSliceKey,
  loadStoredState,
  VERSION_KEY,
  type LoadResult,
} from './loadStoredState';
import {
  STORAGE_VERSION,
  STORED_SLICE_NAMES,
  STORED_SLICES,
} from './storedSlices';

/** Batches the writes of a slider drag. */
const WRITE_THROTTLE_MS = 100;

export interface StateStorage {
  persistConfig: PersistConfig<RootState>;
  /** Writes the latest state that has not been written, also after a failed write. */
  writePending(): Promise<void>;
  /** Deletes every key, and allows writes again if they were blocked. */
  clear(): Promise<void>;
}

export const isWriteBlocking = (problem: StorageProblem | null) =>
  problem === 'unreadable' || problem === 'newerVersion';

/**
 * Connects redux-persist to `storage`, with one key per slice so that damage to
 * one cannot reach another and a change rewrites only its own slice.
 */
export function createStateStorage(
  storage: KeyValueStorage,
  onProblemChange: (problem: StorageProblem | null) => void,
): StateStorage {
  let latestState: Partial<RootState> = {};
  let writtenSlices: Record<string, unknown> = {};
  let isBlocked = true;
  let hasWriteFailed = false;
  let isClearRequested = false;

  async function writeChangedSlices() {
    const changedSlices = STORED_SLICE_NAMES.filter(name => name in latestState)
      .map(name => ({
        name,
        fields: pick(latestState[name], Object.keys(STORED_SLICES[name].shape)),
      }))
      .filter(({name, fields}) => !shallowEqual(fields, writtenSlices[name]));
    if (isBlocked || isEmpty(changedSlices)) {
      return;
    }
    await storage.setMany({
      ...Object.fromEntries(
        changedSlices.map(({name, fields}) => [
          getSliceKey(name),
          JSON.stringify(fields),
        ]),
      ),
      [VERSION_KEY]: String(STORAGE_VERSION),
    });
    changedSlices.forEach(({name, fields}) => {
      writtenSlices[name] = fields;
    });
  }

  const writePending = serializeTask(async () => {
    try {
      if (isClearRequested) {
        writtenSlices = {};
        await storage.removeMany(await storage.getAllKeys());
        isClearRequested = false;
        isBlocked = false;
        onProblemChange(null);
      }
      await writeChangedSlices();
      if (hasWriteFailed) {
        hasWriteFailed = false;
        onProblemChange(null);
      }
    } catch {
      hasWriteFailed = true;
      onProblemChange('writeFailed');
    }
  });

  async function getStoredState() {
    const {slices, problem} = await loadStoredState(storage).catch(
      (): LoadResult => ({slices: {}, problem: 'unreadable'}),
    );
    isBlocked = isWriteBlocking(problem);
    onProblemChange(problem);
    return {...slices, _persist: {version: STORAGE_VERSION, rehydrated: false}};
  }

  function clear() {
    isClearRequested = true;
    return writePending();
  }

  return {
    writePending,
    clear,
    persistConfig: {
      key: 'root',
      version: STORAGE_VERSION,
      whitelist: STORED_SLICE_NAMES,
      stateReconciler: autoMergeLevel2,
      throttle: WRITE_THROTTLE_MS,
      serialize: false,
      // The default timeout would load initial values and write them over slow storage.
      timeout: 0,
      getStoredState,
      storage: {
        getItem: getStoredState,
        setItem(_key, stagedState: Partial<RootState>) {
          latestState = {...stagedState};
          return writePending();
        },
        removeItem: clear,
      },
    },
  };
}
