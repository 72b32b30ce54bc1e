import type {ListenerMiddlewareInstance} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {RootState} from '../rootReducer';
import type {AppDispatch, ThunkDependencies} from '../types';

interface StoreAccess {
  dispatch: AppDispatch;
  getState(): RootState;
}

export interface ListenerContext extends StoreAccess, ThunkDependencies {
  /**
   * Calls `onChange` synchronously after each action that changes the selected
   * value. Arrays and objects are compared shallowly.
   */
  watchState<Value>(
    select: (state: RootState) => Value,
    onChange: (value: Value, previousValue: Value) => void | Promise<void>,
  ): void;
}

export function createListenerContext(
  {dispatch, getState}: StoreAccess,
  listenerMiddleware: ListenerMiddlewareInstance,
  dependencies: ThunkDependencies,
): ListenerContext {
  return {
    ...dependencies,
    dispatch,
    getState,
    watchState(select, onChange) {
      // Compared with the last value seen, since another listener may dispatch in between.
      let value = select(getState());
      listenerMiddleware.startListening({
        predicate: () => !shallowEqual(select(getState()), value),
        effect: () => {
          const previousValue = value;
          value = select(getState());
          return onChange(value, previousValue);
        },
      });
    },
  };
}
