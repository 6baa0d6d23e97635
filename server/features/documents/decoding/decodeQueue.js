import { createDocumentError } from '../errors.js';
import { MAX_DECODE_QUEUE_LENGTH, PHOTO_DECODE_CONCURRENCY } from '../limits.js';

/** Returns `enqueue(task)`, which runs `task()` when one of `concurrency` slots is free. */
export function createTaskQueue(concurrency) {
  const waitingTasks = [];
  let runningCount = 0;

  return async function enqueueTask(runTask) {
    if (waitingTasks.length >= MAX_DECODE_QUEUE_LENGTH) throw createDocumentError('decoder_busy');
    if (runningCount < concurrency) runningCount += 1;
    else await new Promise((resolve) => waitingTasks.push(resolve));
    try {
      return await runTask();
    } finally {
      const startNextTask = waitingTasks.shift();
      if (startNextTask) startNextTask();
      else runningCount -= 1;
    }
  };
}

/** All photo decoding passes through this queue, which bounds its memory. */
export const enqueuePhotoTask = createTaskQueue(PHOTO_DECODE_CONCURRENCY);
