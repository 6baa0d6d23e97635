import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_PDF_PAGES } from '@larkway/domain/documentFiles';
import { assertRefusal, waitUntil } from '../../support/assertions.js';
import { createPageJpeg, requestUpload, uploadDocument } from '../../support/documents.js';
import { startServerForFile } from '../../support/fileServer.js';
import { createApplicant } from '../../support/users.js';

const server = await startServerForFile();

/** Returns a small PDF that takes minutes to decode: each page parses four million operators. */
async function createSlowPdf() {
  const pdf = await PDFDocument.create();
  const contentRef = pdf.context.register(pdf.context.flateStream('q Q '.repeat(2_000_000)));
  for (let index = 0; index < MAX_PDF_PAGES; index += 1) {
    pdf.addPage().node.addContentStream(contentRef);
  }
  return Buffer.from(await pdf.save());
}

/** Makes the next decoding timeouts use `signals` in order. Later ones never expire. */
const mockTimeouts = (t, signals) =>
  t.mock.method(AbortSignal, 'timeout', () => signals.shift() ?? new AbortController().signal).mock;

test('a PDF that times out on the fast thread is decoded on the slow one', async (t) => {
  mockTimeouts(t, [AbortSignal.abort()]);
  const document = await uploadDocument(await createApplicant(server));
  assert.equal(document.pageCount, 1);
});

test('a PDF that times out on both threads is refused', async (t) => {
  mockTimeouts(t, [AbortSignal.abort(), AbortSignal.abort()]);
  assertRefusal(await requestUpload(await createApplicant(server)), 422, 'file_too_complex');
});

test('other uploads are stored while a slow PDF is still decoding', async (t) => {
  const slowTimeout = new AbortController();
  t.after(() => slowTimeout.abort());
  const timeoutMock = mockTimeouts(t, [AbortSignal.abort(), slowTimeout.signal]);
  const slowUpload = requestUpload(await createApplicant(server), {
    files: [await createSlowPdf()],
  });
  await waitUntil(() => timeoutMock.callCount() === 2);

  const applicant = await createApplicant(server);
  const photo = await createPageJpeg();
  assert.equal((await requestUpload(applicant)).status, 201);
  assert.equal((await requestUpload(applicant, { files: [photo, photo] })).status, 201);

  slowTimeout.abort();
  assertRefusal(await slowUpload, 422, 'file_too_complex');
});
