import { MINUTE_MS, SECOND_MS } from '@larkway/domain/time';
import { Piscina } from 'piscina';
import { createDocumentError } from '../errors.js';
import { DECODE_TIMEOUT_SECONDS, FAST_PDF_TIMEOUT_SECONDS } from '../limits.js';
import { createTaskQueue } from './decodeQueue.js';

const TIMEOUT_RESULT = { errorCode: 'file_too_complex' };

/** Returns `runTask(name, input)`, which runs the exports of pdfWorker.js in turn on one thread. */
function createThread({ taskTimeoutSeconds, idleTimeoutMs }) {
  const pool = new Piscina({
    filename: new URL('./pdfWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: idleTimeoutMs,
    // A small young generation is collected often, which frees each task's large buffers sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 3 },
  });
  // Tasks wait here instead of in the pool, so that the timeout measures only their own work.
  const enqueueTask = createTaskQueue(1);

  return (name, input) =>
    enqueueTask(async () => {
      const signal = AbortSignal.timeout(taskTimeoutSeconds * SECOND_MS);
      try {
        return await pool.run(input, { name, signal });
      } catch (error) {
        if (signal.aborted) return TIMEOUT_RESULT;
        throw error;
      }
    });
}

const runOnFastThread = createThread({
  taskTimeoutSeconds: FAST_PDF_TIMEOUT_SECONDS,
  idleTimeoutMs: MINUTE_MS,
});
// PDFium's heap reaches about 100 MB and never shrinks, so this thread exits soon after its task.
const runOnSlowThread = createThread({
  taskTimeoutSeconds: DECODE_TIMEOUT_SECONDS,
  idleTimeoutMs: SECOND_MS,
});

/** A task that times out on the fast thread restarts on the slow one, so that others can proceed. */
export async function runPdfTask(name, input) {
  const fastResult = await runOnFastThread(name, input);
  const result = fastResult === TIMEOUT_RESULT ? await runOnSlowThread(name, input) : fastResult;
  if (result.errorCode) throw createDocumentError(result.errorCode);
  return result;
}
