import { Logger, run } from 'graphile-worker';

const CONCURRENCY = 3;

// The library's log lines quote error messages, which can hold personal data.
export const silentWorkerLogger = new Logger(() => () => {});

/** Returns graphile-worker options that run every feature's `jobs[name](context, payload)`. */
export function createWorkerOptions(context) {
  const createTask = (name, handleJob) => async (payload) => {
    try {
      await handleJob(context, payload);
    } catch (error) {
      context.logger.warn({ error, job: name }, 'Job failed and will be retried');
      // The queue stores the thrown message, so the original is replaced.
      throw new Error(`Job ${name} failed`);
    }
  };
  const jobEntries = context.features.flatMap((feature) => Object.entries(feature.jobs ?? {}));
  return {
    pgPool: context.pool,
    logger: silentWorkerLogger,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobEntries.map(([name, handleJob]) => [name, createTask(name, handleJob)])
    ),
  };
}

/** Starts processing the job queue and returns a function that stops it. */
export async function startJobWorker(context) {
  const runner = await run({
    ...createWorkerOptions(context),
    concurrency: CONCURRENCY,
    parsedCronItems: [],
  });
  return () => runner.stop();
}
