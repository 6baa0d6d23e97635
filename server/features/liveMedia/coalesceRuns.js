/**
 * Returns a function that resolves after a run of `task` that started after the call. Runs never
 * overlap, and all calls made during one run share the next.
 */
export function coalesceRuns(task) {
  let lastRun = Promise.resolve();
  let isQueued = false;

  function startRun() {
    isQueued = false;
    return task();
  }

  return function requestRun() {
    if (!isQueued) lastRun = lastRun.then(startRun, startRun);
    isQueued = true;
    return lastRun;
  };
}
