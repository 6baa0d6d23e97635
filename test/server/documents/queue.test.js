import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { addVersion, modifyUserDocuments } from '../../../server/features/documents/versions.js';
import { getReviewSummary } from '../../../server/features/reviews/summary.js';
import { acceptDocument, rejectDocument, uploadDocument } from '../../support/documents.js';
import { startTestServer } from '../../support/server.js';
import { createApplicant, createUser, getAdvisor } from '../../support/users.js';

let server;
let advisor;
before(async () => {
  server = await startTestServer();
  advisor = await getAdvisor(server);
});
afterEach(() => clearQueue(advisor));
after(() => server.close());

const listQueueIds = async (query = '') =>
  (await advisor.api.get(`/reviews?${query}`)).items.map((item) => item.id);
const getWaitingCount = async () => (await getReviewSummary(server.context)).waitingCount;

/** Accepts documents until none is free, and returns their ids. */
async function clearQueue(reviewer) {
  const ids = [];
  for (;;) {
    const document = await reviewer.api.post('/reviews/next');
    if (!document) return ids;
    ids.push((await acceptDocument(reviewer, document)).id);
  }
}

/** Adds three waiting documents, without files, for each of `applicantCount` applicants. */
async function fillQueue(applicantCount) {
  async function addApplicant() {
    const { id: userId, api } = await createApplicant(server);
    const { items } = await api.get('/documents');
    await modifyUserDocuments(server.context, userId, async (transaction) => {
      for (const { requirement } of items) {
        await addVersion(transaction, {
          userId,
          requirementId: requirement.id,
          status: 'uploaded',
        });
      }
    });
  }
  await Promise.all(Array.from({ length: applicantCount }, addApplicant));
}

test('the queue is paged with the longest wait first', async () => {
  await fillQueue(8);
  const firstPage = await advisor.api.get('/reviews');
  const secondPage = await advisor.api.get(`/reviews?cursor=${firstPage.next}`);
  const sortKeys = [...firstPage.items, ...secondPage.items].map(
    (item) => item.uploadedAt + item.id
  );
  assert.equal(new Set(sortKeys).size, 24);
  assert.deepEqual(sortKeys, sortKeys.toSorted());
  assert.equal(secondPage.next, null);
});

test('the queue filters by name, requirement, program and sent again', async () => {
  const rosa = await createApplicant(server, { legalName: 'Rosa Núñez', programIndex: 1 });
  const theo = await createApplicant(server, { legalName: 'Theo Brandt' });
  const rosaDocument = await uploadDocument(rosa);
  const transcript = await uploadDocument(theo, { type: 'transcript' });
  await rejectDocument(advisor, await uploadDocument(theo));
  const resentDocument = await uploadDocument(theo);
  const { programId } = await rosa.api.get('/application');

  assert.deepEqual(await listQueueIds('q=nunez'), [rosaDocument.id]);
  assert.deepEqual(await listQueueIds('type=transcript'), [transcript.id]);
  assert.deepEqual(await listQueueIds(`programId=${programId}`), [rosaDocument.id]);
  assert.deepEqual(await listQueueIds('resent=true'), [resentDocument.id]);
});

test('the queue names who holds a document', async () => {
  await uploadDocument(await createApplicant(server));
  await advisor.api.post('/reviews/next');
  const { items } = await advisor.api.get('/reviews');
  assert.deepEqual(items[0].holder, { id: advisor.id, name: 'Dana Okafor' });
});

for (const [description, change, expectedCount] of [
  ['a replacement', (applicant) => uploadDocument(applicant), 1],
  ['a deletion', ({ api }, { id }) => api.delete(`/documents/${id}`), 0],
  ['a withdrawal', ({ api }) => api.post('/application/withdraw'), 0],
  [
    'applying again',
    ({ api }) => api.post('/application/withdraw').then(() => api.post('/application/restart')),
    1,
  ],
  ['account deletion', ({ api, password }) => api.delete('/me', { password }), 0],
]) {
  test(`after ${description}, the queue and its count hold ${expectedCount}`, async () => {
    const applicant = await createApplicant(server, { stage: 'submitted' });
    await change(applicant, await uploadDocument(applicant));
    assert.equal((await listQueueIds()).length, expectedCount);
    assert.equal(await getWaitingCount(), expectedCount);
  });
}

test('three advisors clear 150 documents at once without deciding one twice', async () => {
  await fillQueue(50);
  const advisors = await Promise.all([1, 2, 3].map(() => createUser(server, { role: 'advisor' })));
  const decidedIds = (await Promise.all(advisors.map(clearQueue))).flat();
  assert.equal(decidedIds.length, 150);
  assert.equal(new Set(decidedIds).size, 150);
  assert.equal(await getWaitingCount(), 0);
});
