import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const POLL_TIMEOUT_MS = 60_000;

/** Asserts that a response from `api.request` is a refusal with this status and error code. */
export const assertRefusal = (response, status, code) =>
  assert.deepEqual({ status: response.status, code: response.body?.error?.code }, { status, code });

/** Polls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil(getResult) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${POLL_TIMEOUT_MS} ms waiting for: ${getResult}`);
}
