import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import http from 'node:http';
import { join } from 'node:path';
import { after, before, beforeEach, test } from 'node:test';
import { MAX_DOCUMENT_BYTES } from '@larkway/domain/documentFiles';
import { HOUR_MS } from '@larkway/domain/time';
import { reserveFiles } from '../../../server/features/documents/storedFiles.js';
import { assertRefusal, waitUntil } from '../../support/assertions.js';
import {
  acceptDocument,
  createPageJpeg,
  getChecklistItem,
  rejectDocument,
  requestUpload,
  uploadDocument,
} from '../../support/documents.js';
import { startPeerServer, startTestServer } from '../../support/server.js';
import { createApplicant, getAdvisor, getInstructor } from '../../support/users.js';

let server;
let advisor;
let applicant;
let initialKeys;
before(async () => {
  server = await startTestServer();
  advisor = await getAdvisor(server);
});
beforeEach(async () => {
  applicant = await createApplicant(server);
  initialKeys = listStoredKeys();
});
after(() => server.close());

function listStoredKeys() {
  const { rootDirectory } = server.context.files;
  return readdirSync(rootDirectory).flatMap((name) => readdirSync(join(rootDirectory, name)));
}

const listNewKeys = () => listStoredKeys().filter((key) => !initialKeys.includes(key));

/** Sends the first `byteCount` bytes of a file and leaves the request open. */
async function startUnfinishedUpload(byteCount, headers) {
  const request = http.request(`${server.url}/documents`, {
    method: 'POST',
    headers: {
      'authorization': `Bearer ${await applicant.getAccessToken()}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  request.on('error', () => {});
  request.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  request.write(Buffer.alloc(byteCount));
  return request;
}

for (const [description, byteCount, headers] of [
  ['passes the limit', MAX_DOCUMENT_BYTES + 1024, {}],
  ['announces too many bytes', 0, { 'content-length': 2 * MAX_DOCUMENT_BYTES }],
]) {
  test(`an upload that ${description} is refused before it ends`, async () => {
    const request = await startUnfinishedUpload(byteCount, headers);
    const [response] = await once(request, 'response');
    request.destroy();
    assert.equal(response.statusCode, 413);
    assert.deepEqual(listNewKeys(), []);
  });
}

test('a body that ends inside a part is refused', async () => {
  const request = await startUnfinishedUpload(100);
  const [response] = await once(request.end(), 'response');
  assert.equal(response.resume().statusCode, 400);
  assert.deepEqual(listNewKeys(), []);
});

test('an aborted upload leaves no files', async () => {
  const request = await startUnfinishedUpload(100_000);
  await waitUntil(() => listNewKeys().length === 1);
  request.destroy();
  await waitUntil(() => listNewKeys().length === 0);
});

test('an upload that is aborted before it is read leaves no files', async (t) => {
  const { files } = server.context;
  const { createDirectory } = files;
  const requestEvent = once(server.httpServer, 'request');
  const removal = t.mock.method(files, 'removeDirectory');
  t.mock.method(files, 'createDirectory', async (key) => {
    const [incomingRequest] = await requestEvent;
    request.destroy();
    await waitUntil(() => incomingRequest.destroyed);
    await createDirectory(key);
  });
  const request = await startUnfinishedUpload(100);
  await waitUntil(() => removal.mock.callCount() === 1 && listNewKeys().length === 0);
});

test('the uploaded original of a photo is not kept', async () => {
  const { fileKey } = await uploadDocument(applicant, { files: [await createPageJpeg()] });
  const names = readdirSync(server.context.files.getPath(fileKey)).sort();
  assert.deepEqual(names, ['document', 'page-1.jpg', 'thumbnail.jpg']);
});

test('a full volume gives a refusal after which the same upload succeeds', async (t) => {
  const options = { headers: { 'Idempotency-Key': 'key' } };
  t.mock.method(server.context.logger, 'error', () => {});
  const failWrite = () => Promise.reject({ code: 'ENOSPC', syscall: 'write' });
  t.mock.method(server.context.files, 'writeFile', failWrite, { times: 1 });

  assertRefusal(await requestUpload(applicant, options), 507, 'storage_full');
  const { fileKey } = await uploadDocument(applicant, options);
  assert.deepEqual(listNewKeys(), [fileKey]);
});

test('deleting erases the bytes and keeps the line in the history', async () => {
  const { id, requirementId } = await uploadDocument(applicant);
  await applicant.api.delete(`/documents/${id}`);
  const { items } = await applicant.api.get(`/requirements/${requirementId}/versions`);
  assert.deepEqual(listNewKeys(), []);
  assert.deepEqual(
    items.map((version) => version.removal),
    ['deleted']
  );
});

test('replacing an undecided version erases its bytes', async () => {
  await uploadDocument(applicant);
  const { fileKey } = await uploadDocument(applicant);
  assert.deepEqual(listNewKeys(), [fileKey]);
});

test('deleting the account erases the bytes of every version', async () => {
  await rejectDocument(advisor, await uploadDocument(applicant));
  await uploadDocument(applicant);
  assert.equal(listNewKeys().length, 2);
  await applicant.api.delete('/me', { password: applicant.password });
  assert.deepEqual(listNewKeys(), []);
});

test('the sweep finishes an erasure that failed', async (t) => {
  const { id } = await uploadDocument(applicant);
  const failRemoval = () => Promise.reject(new Error('EIO'));
  t.mock.method(server.context.files, 'removeDirectory', failRemoval, { times: 1 });
  await applicant.api.delete(`/documents/${id}`);
  await server.runPeriodicTasks();
  assert.deepEqual(listNewKeys(), []);
});

test("two servers sweep a crashed upload, and spare documents and each other's uploads", async (t) => {
  const peer = await startPeerServer(server);
  t.after(() => peer.stop());
  const { fileKey } = await uploadDocument(applicant);
  await reserveFiles(server.context);
  server.clock.advance(2 * HOUR_MS);
  const activeKey = await reserveFiles(peer.context);

  await Promise.all([server.runPeriodicTasks(), peer.runPeriodicTasks()]);
  assert.deepEqual(listNewKeys().sort(), [fileKey, activeKey].sort());
});

for (const resource of ['file', 'thumbnail', 'pages/1']) {
  test(`${resource} goes only to the owner and to advisors`, async () => {
    const { id } = await uploadDocument(applicant);
    const users = [applicant, advisor, await createApplicant(server), await getInstructor(server)];
    const responses = await Promise.all(
      users.map((user) => user.api.request('GET', `/documents/${id}/${resource}`))
    );
    assert.deepEqual(
      responses.map((response) => response.status),
      [200, 200, 404, 404]
    );
  });
}

test('accept racing delete has one winner, and an accepted document has its file', async () => {
  for (let round = 0; round < 6; round += 1) {
    const owner = await createApplicant(server);
    const { id } = await uploadDocument(owner);
    const requests = [
      () => advisor.api.request('POST', `/documents/${id}/decision`, { status: 'accepted' }),
      () => owner.api.request('DELETE', `/documents/${id}`),
    ];
    if (round % 2 === 1) requests.reverse();
    const responses = await Promise.all(requests.map((send) => send()));
    const [winnerStatus, loserStatus] = responses.map((response) => response.status).sort();
    const file = await advisor.api.request('GET', `/documents/${id}/file`);
    assert.equal(loserStatus, 409);
    assert.equal(file.status, winnerStatus === 200 ? 200 : 404);
  }
});

test('accept racing replace has one winner, whose file is the only one stored', async (t) => {
  const { files } = server.context;
  const syncStoredFiles = files.syncFiles;
  const syncFiles = t.mock.method(files, 'syncFiles');
  for (const type of ['photo_id', 'transcript']) {
    initialKeys = listStoredKeys();
    const { id } = await uploadDocument(applicant, { type });
    // The decision starts at the upload's last step, so that the two transactions contend.
    let decision;
    syncFiles.mock.mockImplementationOnce((...args) => {
      decision = advisor.api.request('POST', `/documents/${id}/decision`, { status: 'accepted' });
      return syncStoredFiles(...args);
    });
    const responses = [await requestUpload(applicant, { type }), await decision];
    const { document } = await getChecklistItem(applicant, type);
    assert.equal(responses.filter(({ status }) => status === 409).length, 1);
    assert.deepEqual(listNewKeys(), [document.fileKey]);
  }
});

test('an acceptance that lands during a replacement wins and keeps its file', async (t) => {
  const document = await uploadDocument(applicant);
  t.mock.method(server.context.files, 'syncFiles', () => acceptDocument(advisor, document));
  assertRefusal(await requestUpload(applicant), 409, 'document_accepted');
  assert.deepEqual(listNewKeys(), [document.fileKey]);
});
