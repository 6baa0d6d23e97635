const INTERVAL_MS = 30_000;

/**
 * Runs every feature's `periodicTasks` once. Each server runs them, so a task must be idempotent
 * and safe to run concurrently. Unlike jobs, they follow the injected clock.
 */
export async function runPeriodicTasks(context) {
  for (const task of context.features.flatMap((feature) => feature.periodicTasks ?? [])) {
    try {
      await task(context);
    } catch (error) {
      context.logger.error({ error, task: task.name }, 'Periodic task failed');
    }
  }
}

/** Runs the periodic tasks now and after every interval. Returns a function that stops them. */
export function startPeriodicTasks(context) {
  let currentRun = null;
  const startRun = () => {
    currentRun ??= runPeriodicTasks(context).finally(() => {
      currentRun = null;
    });
  };
  startRun();
  const timer = setInterval(startRun, INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
