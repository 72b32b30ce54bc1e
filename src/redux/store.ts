import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {Services} from '../services/services';
import {createListenerContext} from './listeners/listenerContext';
import {startListeners} from './listeners/startListeners';
import {rootReducer} from './rootReducer';
import {finishLaunch, setStorageProblem} from './slices/appSlice';
import {createStateStorage} from './storage/stateStorage';
import type {Persistence, ThunkDependencies} from './types';

/**
 * Creates the store, loads the stored data and starts the listeners. It lives
 * outside React, because alarm actions reach it with no screen mounted.
 */
export function createAppStore(services: Services) {
  const stateStorage = createStateStorage(services.storage, problem => {
    store.dispatch(setStorageProblem(problem));
  });
  const persistence: Persistence = {
    async flush() {
      await persistor.flush();
      await stateStorage.writePending();
    },
    async clear() {
      await persistor.flush();
      await stateStorage.clear();
    },
  };
  const dependencies: ThunkDependencies = {services, persistence};
  const listenerMiddleware = createListenerMiddleware();

  const store = configureStore({
    reducer: persistReducer(stateStorage.persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both walk the whole state on every action, and redux-persist's actions carry functions.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });

  const persistor = persistStore(store, null, () => {
    startListeners(
      createListenerContext(store, listenerMiddleware, dependencies),
    );
    store.dispatch(finishLaunch());
  });

  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
