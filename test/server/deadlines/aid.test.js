import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefusal } from '../../support/assertions.js';
import { findDeadline, listNotices } from '../../support/deadlines.js';
import { uploadDocument } from '../../support/documents.js';
import { startServerForFile } from '../../support/fileServer.js';
import { createApplicant, createUser, getAdvisor } from '../../support/users.js';

const server = await startServerForFile({
  editCollege: (college) =>
    college.deadlines.push({
      key: 'aid',
      title: 'File for aid',
      term: 'spring',
      task: 'aid',
      item: 'aid-application',
      date: '2027-01-20',
    }),
});
const advisor = await getAdvisor(server);

const requestAidUpdate = (applicant, changes) =>
  advisor.api.request('PATCH', `/applicants/${applicant.id}/aid`, changes);

async function getAidAfter(...updates) {
  const applicant = await createApplicant(server);
  for (const changes of updates) await requestAidUpdate(applicant, changes);
  const { status, tuitionCost, aidAmount, outOfPocket } = await applicant.api.get('/aid');
  return { status, tuitionCost, aidAmount, outOfPocket };
}

async function requestItemDone(applicant, index, done) {
  const { items } = await applicant.api.get('/aid');
  return applicant.api.request('PATCH', `/aid/items/${items[index].id}`, { done });
}

test('there is no aid record before a program is chosen', async () => {
  assert.equal(await (await createUser(server)).api.get('/aid'), null);
});

test('out-of-pocket is null until an amount is entered', async () => {
  assert.deepEqual(await getAidAfter(), {
    status: 'not_started',
    tuitionCost: 4000,
    aidAmount: null,
    outOfPocket: null,
  });
});

test('aid above tuition leaves 0 out of pocket', async () => {
  assert.equal((await getAidAfter({ status: 'awarded', aidAmount: 4500 })).outOfPocket, 0);
});

test('out-of-pocket is exact to the cent', async () => {
  assert.equal((await getAidAfter({ tuitionCost: 4000.3, aidAmount: 4000.1 })).outOfPocket, 0.2);
});

test('a denial replaces the estimate with the full tuition', async () => {
  assert.deepEqual(await getAidAfter({ aidAmount: 3000 }, { status: 'denied' }), {
    status: 'denied',
    tuitionCost: 4000,
    aidAmount: 0,
    outOfPocket: 4000,
  });
});

test('reopening a denial leaves the amount not worked out', async () => {
  assert.equal(
    (await getAidAfter({ status: 'denied' }, { status: 'in_progress' })).aidAmount,
    null
  );
});

for (const [changes, expectedCode] of [
  [{ status: 'awarded' }, 'award_needs_amount'],
  [{ status: 'denied', aidAmount: 100 }, 'denied_with_amount'],
  [{ aidAmount: 10.001 }, 'invalid_amount'],
]) {
  test(`${JSON.stringify(changes)} is refused as ${expectedCode}`, async () => {
    const response = await requestAidUpdate(await createApplicant(server), changes);
    assert.deepEqual(response.body.error.fields, { aidAmount: expectedCode });
  });
}

test('saving an award twice at once creates one notice', async () => {
  const applicant = await createApplicant(server);
  const award = { status: 'awarded', aidAmount: 4000 };
  await Promise.all([requestAidUpdate(applicant, award), requestAidUpdate(applicant, award)]);
  assert.equal((await listNotices(applicant, 'aid_awarded')).length, 1);
});

test('aid cannot be set on a withdrawn application', async () => {
  const applicant = await createApplicant(server);
  await applicant.api.post('/application/withdraw');
  assertRefusal(await requestAidUpdate(applicant, { aidAmount: 1 }), 409, 'no_open_application');
});

test('the first finished checklist item puts aid in progress', async () => {
  const response = await requestItemDone(await createApplicant(server), 0, true);
  assert.equal(response.body.status, 'in_progress');
});

test('a checklist item and its deadline share their completion', async () => {
  const applicant = await createApplicant(server);
  await requestItemDone(applicant, 0, true);
  const deadline = await findDeadline(applicant, 'File for aid');
  assert.equal(deadline.done, true);
  await applicant.api.patch(`/deadlines/${deadline.id}`, { done: false });
  const [{ done, link }] = (await applicant.api.get('/aid')).items;
  assert.deepEqual({ done, link }, { done: false, link: `deadlines/${deadline.id}` });
});

test('a document item is done by uploading its document', async () => {
  const applicant = await createApplicant(server);
  const { requirementId } = await uploadDocument(applicant, { type: 'aid_summary' });
  const { done, link } = (await applicant.api.get('/aid')).items[1];
  assert.deepEqual({ done, link }, { done: true, link: `documents/${requirementId}` });
});

test('a document item cannot be marked done by hand', async () => {
  assertRefusal(await requestItemDone(await createApplicant(server), 1, true), 409, 'not_manual');
});

test('the checklist leaves out a document that the program does not ask for', async () => {
  const applicant = await createApplicant(server, { programIndex: 1 });
  const { items } = await applicant.api.get('/aid');
  assert.deepEqual(
    items.map(({ title }) => title),
    ['File your aid application']
  );
});
