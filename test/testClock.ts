import {act} from '@testing-library/react-native';
import {nativeTimers} from './fakes/nativeTimers';

const {setImmediate: setRealImmediate} = require('node:timers');

/** Thursday evening. */
const DEFAULT_START_TIME = '2027-01-14T22:00:00';

let areJsTimersFrozen = false;
/** The app's timers, each mapped to the Jest timer that currently backs it. */
const appTimers = new Map();
const overdueCallbacks = new Map();
let lastTimerId = 0;

/** A timer that, when it is due while frozen, waits for the thaw. */
function setAppTimer(callback, delayMs, isRepeating) {
  const id = ++lastTimerId;
  function runCallback() {
    appTimers.delete(id);
    if (isRepeating) {
      startTimer();
    }
    callback();
  }
  function startTimer() {
    const handleDue = () =>
      areJsTimersFrozen ? overdueCallbacks.set(id, runCallback) : runCallback();
    appTimers.set(id, nativeTimers.setTimeout(handleDue, delayMs));
  }
  startTimer();
  return id;
}

function clearAppTimer(id) {
  nativeTimers.clearTimeout(appTimers.get(id));
  appTimers.delete(id);
  overdueCallbacks.delete(id);
}

/** Fakes time from `startTime`, which is local unless it names a zone. */
export function installTestClock(startTime = DEFAULT_START_TIME) {
  jest.useRealTimers();
  jest.useFakeTimers({
    now: new Date(startTime),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  nativeTimers.setTimeout = setTimeout.bind(null);
  nativeTimers.clearTimeout = clearTimeout.bind(null);
  // Jest and Testing Library recognise fake timers by the properties of these functions.
  const replaceGlobal = (name, replacement) => {
    globalThis[name] = Object.assign(replacement, globalThis[name]);
  };
  replaceGlobal('setTimeout', (callback, delayMs) =>
    setAppTimer(callback, delayMs, false),
  );
  replaceGlobal('setInterval', (callback, delayMs) =>
    setAppTimer(callback, delayMs, true),
  );
  replaceGlobal('clearTimeout', id => clearAppTimer(id));
  replaceGlobal('clearInterval', id => clearAppTimer(id));
  discardTimers();
}

export function discardTimers() {
  // Clearing also rewinds the fake clock to its start.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  appTimers.clear();
  overdueCallbacks.clear();
  areJsTimersFrozen = false;
}

/** Android fires no JS timer in the background, and fires the overdue ones on return. */
export function setJsTimersFrozen(isFrozen) {
  areJsTimersFrozen = isFrozen;
  if (!isFrozen) {
    for (const [id, callback] of overdueCallbacks) {
      overdueCallbacks.delete(id);
      callback();
    }
  }
}

/** Runs `action`, then lets promises and rendering settle. */
export function runAndSettle(action = () => {}) {
  return act(async () => {
    action();
    await new Promise(setRealImmediate);
  });
}

/** Advances timer by timer, and lets promises and rendering settle after each. A timer's limit is 24 days. */
export async function advanceTime(durationMs) {
  await runAndSettle();
  let hasElapsed = false;
  nativeTimers.setTimeout(() => {
    hasElapsed = true;
  }, durationMs);
  while (!hasElapsed) {
    await runAndSettle(() => jest.advanceTimersToNextTimer());
  }
}

/** Advances to `time`, which is local unless it names a zone. */
export function advanceTo(time) {
  return advanceTime(new Date(time).getTime() - Date.now());
}
