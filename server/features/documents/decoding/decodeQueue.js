import { createDocumentError } from '../errors.js';
import { DECODE_CONCURRENCY, MAX_DECODE_QUEUE_LENGTH } from '../limits.js';

const waitingTasks = [];
let runningCount = 0;

/** Runs `decode()` when one of DECODE_CONCURRENCY slots is free, which bounds the process's memory. */
export async function enqueueDecode(decode) {
  if (waitingTasks.length >= MAX_DECODE_QUEUE_LENGTH) throw createDocumentError('decoder_busy');
  if (runningCount < DECODE_CONCURRENCY) runningCount += 1;
  else await new Promise((resolve) => waitingTasks.push(resolve));
  try {
    return await decode();
  } finally {
    const startNextTask = waitingTasks.shift();
    if (startNextTask) startNextTask();
    else runningCount -= 1;
  }
}
