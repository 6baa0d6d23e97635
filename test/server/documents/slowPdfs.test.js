import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { Piscina } from 'piscina';
import { assertRefusal, waitUntil } from '../../support/assertions.js';
import { createPageJpeg, requestUpload, uploadDocument } from '../../support/documents.js';
import { startServerForFile } from '../../support/fileServer.js';
import { createApplicant } from '../../support/users.js';

const server = await startServerForFile();

/** Makes the next decoding timeouts use `signals` in order. Later ones never expire. */
const mockTimeouts = (t, signals) =>
  t.mock.method(AbortSignal, 'timeout', () => signals.shift() ?? new AbortController().signal);

async function runUntilAborted(_input, { signal }) {
  await once(signal, 'abort');
  throw signal.reason;
}

/** Uploads a PDF that times out on the fast thread and holds the slow one until the test ends. */
async function occupySlowThread(t) {
  const slowTimeout = new AbortController();
  mockTimeouts(t, [AbortSignal.abort(), slowTimeout.signal]);
  const runMock = t.mock.method(Piscina.prototype, 'run').mock;
  const slowCallIndex = 1;
  runMock.mockImplementationOnce(runUntilAborted, slowCallIndex);

  const slowUpload = requestUpload(await createApplicant(server));
  t.after(async () => {
    slowTimeout.abort();
    await slowUpload;
  });
  await waitUntil(() => runMock.callCount() > slowCallIndex);
}

test('a PDF that times out on the fast thread is decoded on the slow one', async (t) => {
  mockTimeouts(t, [AbortSignal.abort()]);
  const document = await uploadDocument(await createApplicant(server));
  assert.equal(document.pageCount, 1);
});

test('a PDF that times out on both threads is refused', async (t) => {
  mockTimeouts(t, [AbortSignal.abort(), AbortSignal.abort()]);
  assertRefusal(await requestUpload(await createApplicant(server)), 422, 'file_too_complex');
});

test('a PDF is stored while a slow PDF is still decoding', async (t) => {
  await occupySlowThread(t);
  const document = await uploadDocument(await createApplicant(server));
  assert.equal(document.pageCount, 1);
});

test('photos are bound into a PDF while a slow PDF is still decoding', async (t) => {
  await occupySlowThread(t);
  const photo = await createPageJpeg();
  const document = await uploadDocument(await createApplicant(server), { files: [photo, photo] });
  assert.equal(document.pageCount, 2);
});
