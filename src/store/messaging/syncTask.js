const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Runs `runStep` until it resolves with a falsy value, one call at a time, on each `trigger()`.
 * A trigger during a run causes one more step, and a failure is retried with exponential backoff.
 */
export function createSyncTask(runStep) {
  let isRunning = false;
  let isTriggered = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let timer = null;

  /** Triggers the task after `delayMs`, unless a run is already scheduled. */
  function schedule(delayMs) {
    if (!isStopped) timer ??= setTimeout(trigger, delayMs);
  }

  async function runSteps() {
    isRunning = true;
    while (isTriggered && !isStopped) {
      isTriggered = false;
      try {
        if (await runStep()) isTriggered = true;
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      } catch {
        schedule(retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    }
    isRunning = false;
  }

  function trigger() {
    clearTimeout(timer);
    timer = null;
    isTriggered = true;
    if (!isRunning) runSteps();
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { trigger, schedule, stop };
}
