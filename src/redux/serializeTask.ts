/**
 * Wraps `task` so that its runs never overlap. Calls made while a run is
 * waiting share that run, so `task` must read the latest state when it starts.
 */
export function serializeTask(task: () => Promise<void>): () => Promise<void> {
  let previousRun = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  function startRun() {
    waitingRun = null;
    return task();
  }

  return () => {
    if (!waitingRun) {
      waitingRun = previousRun.then(startRun, startRun);
      previousRun = waitingRun;
    }
    return waitingRun;
  };
}
