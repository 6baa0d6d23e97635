import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { LEASE_DURATION_MS, UNDO_WINDOW_MS } from '@larkway/domain/documents';
import { assertRefusal } from '../../support/assertions.js';
import {
  acceptDocument,
  getChecklistItem,
  rejectDocument,
  uploadDocument,
} from '../../support/documents.js';
import { startTestServer } from '../../support/server.js';
import { createApplicant, createUser, getAdvisor } from '../../support/users.js';

let server;
let advisor;
let otherAdvisor;
let applicant;
let document;
before(async () => {
  server = await startTestServer();
  advisor = await getAdvisor(server);
  otherAdvisor = await createUser(server, { role: 'advisor' });
});
beforeEach(async () => {
  applicant = await createApplicant(server);
  document = await uploadDocument(applicant);
});
after(() => server.close());

const getPath = (action) => `/documents/${document.id}/${action}`;
const requestDecision = (user, body = { status: 'accepted' }) =>
  user.api.request('POST', getPath('decision'), body);
const getStatus = async (type = 'photo_id') => (await getChecklistItem(applicant, type)).status;

async function listAdvisorActivity() {
  const { rows } = await server.context.pool.query(
    'select action, detail from activity where user_id = $1 and actor_id = $2 order by id',
    [applicant.id, advisor.id]
  );
  return rows;
}

async function markTranscriptReceived() {
  const { requirement } = await getChecklistItem(applicant, 'transcript');
  return advisor.api.post(`/applicants/${applicant.id}/requirements/${requirement.id}/received`);
}

test('a rejection with free text needs no claim, and reaches the applicant', async () => {
  await requestDecision(advisor, { status: 'rejected', rejectReason: 'Too dark.' });
  const item = await getChecklistItem(applicant, 'photo_id');
  assert.deepEqual([item.status, item.document.rejectReason], ['rejected', 'Too dark.']);
});

test('a rejection needs a reason', async () => {
  const { body } = await requestDecision(advisor, { status: 'rejected' });
  assert.deepEqual(body.error.fields, { rejectReason: 'required' });
});

test('a page that the document lacks cannot be marked', async () => {
  const decision = { status: 'rejected', rejectCode: 'cut_off', rejectedPages: [2] };
  assertRefusal(await requestDecision(advisor, decision), 400, 'invalid_input');
});

test('an applicant cannot decide', async () => {
  assertRefusal(await requestDecision(applicant), 403, 'forbidden');
});

test('a document stays under review after its advisor leaves', async () => {
  await advisor.api.post(getPath('claim'));
  await advisor.api.delete(getPath('claim'));
  assert.equal(await getStatus(), 'under_review');
});

test('another advisor can neither free nor decide a held document', async () => {
  await advisor.api.post(getPath('claim'));
  await otherAdvisor.api.delete(getPath('claim'));
  assertRefusal(await requestDecision(otherAdvisor), 409, 'document_held');
});

test('leaving frees the lease', async () => {
  await advisor.api.post(getPath('claim'));
  await advisor.api.delete(getPath('claim'));
  assert.equal((await requestDecision(otherAdvisor)).status, 200);
});

test('fifteen idle minutes free the lease', async () => {
  await advisor.api.post(getPath('claim'));
  server.clock.advance(LEASE_DURATION_MS);
  assert.equal((await requestDecision(otherAdvisor)).status, 200);
});

for (const [code, changeDocument] of Object.entries({
  document_accepted: () => acceptDocument(otherAdvisor, document),
  document_rejected: () => rejectDocument(otherAdvisor, document),
  document_replaced: () => uploadDocument(applicant),
  document_deleted: () => applicant.api.delete(`/documents/${document.id}`),
})) {
  test(`a late decision is refused with ${code}`, async () => {
    await changeDocument();
    assertRefusal(await requestDecision(advisor), 409, code);
  });
}

test('deleting a re-upload does not bring the earlier version back', async () => {
  await rejectDocument(advisor, document);
  await applicant.api.delete(`/documents/${(await uploadDocument(applicant)).id}`);
  assertRefusal(await advisor.api.request('POST', getPath('reopen')), 409, 'document_replaced');
  assert.equal(await getStatus(), 'missing');
});

test('the review of a re-upload has the earlier version and its reason', async () => {
  await rejectDocument(advisor, document, { rejectReason: 'Glare.' });
  const { id } = await uploadDocument(applicant);
  const { earlierDocument } = await advisor.api.get(`/documents/${id}/review`);
  assert.deepEqual(
    [earlierDocument.fileKey, earlierDocument.rejectReason],
    [document.fileKey, 'Glare.']
  );
});

test('reopening a rejection clears its reason', async () => {
  await rejectDocument(advisor, document);
  const { status, rejectReason } = await advisor.api.post(getPath('reopen'));
  assert.deepEqual([status, rejectReason], ['under_review', null]);
});

for (const [delayMs, expected] of [
  [0, true],
  [UNDO_WINDOW_MS + 1, false],
]) {
  test(`reopening after ${delayMs} ms records isUndo ${expected}`, async () => {
    await acceptDocument(advisor, document);
    server.clock.advance(delayMs);
    await advisor.api.post(getPath('reopen'));
    assert.equal((await listAdvisorActivity()).at(-1).detail.isUndo, expected);
  });
}

test('a requirement received by other means counts as accepted', async () => {
  await markTranscriptReceived();
  assert.equal(await getStatus('transcript'), 'accepted');
});

test('reopening a received requirement makes it missing', async () => {
  await advisor.api.post(`/documents/${(await markTranscriptReceived()).id}/reopen`);
  assert.equal(await getStatus('transcript'), 'missing');
});

test('staff views and decisions are recorded', async () => {
  await advisor.api.get(getPath('file'));
  await acceptDocument(advisor, document);
  const actions = (await listAdvisorActivity()).map((entry) => entry.action);
  assert.deepEqual(actions, ['document_viewed', 'document_accepted']);
});

test('one sitting with a document is recorded as one view', async () => {
  await advisor.api.get(getPath('review'));
  await advisor.api.get(getPath('file'));
  server.clock.advance(LEASE_DURATION_MS);
  await advisor.api.get(getPath('review'));
  assert.equal((await listAdvisorActivity()).length, 2);
});
