import {AppState} from 'react-native';
import {createAppLifecycle} from './appLifecycle';

const STATES = [
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const;

it.each(STATES)('reads the state %s as foreground: %s', (state, expected) => {
  AppState.currentState = state;

  expect(createAppLifecycle().isInForeground()).toBe(expected);
});

it.each(STATES)(
  'reports a change to %s as foreground: %s',
  (state, expected) => {
    const handler = jest.fn();
    createAppLifecycle().onForegroundChange(handler);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

    expect(handler).toHaveBeenCalledWith(expected);
  },
);
