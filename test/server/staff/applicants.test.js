import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefusal } from '../../support/assertions.js';
import { startServerForFile } from '../../support/fileServer.js';
import { createApplicant, createUser, getAdvisor, getInstructor } from '../../support/users.js';

const server = await startServerForFile();
const advisor = await getAdvisor(server);

const getPage = (query) => advisor.api.get(`/applicants?${new URLSearchParams(query)}`);
const listNames = async (query) => (await getPage(query)).items.map(({ legalName }) => legalName);

async function listAllIds(query) {
  const { items, next } = await getPage(query);
  const laterIds = next ? await listAllIds({ ...query, cursor: next }) : [];
  return [...items.map(({ userId }) => userId), ...laterIds];
}

const listHistory = async ({ id }, query = '') =>
  (await advisor.api.get(`/applicants/${id}/history${query}`)).items;

const zoe = await createApplicant(server, { legalName: "Zoë O'Neill-Núñez", stage: 'submitted' });
await createApplicant(server, { legalName: 'Ángel Ruiz', preferredName: 'Gelo', programIndex: 1 });
await createApplicant(server, { legalName: 'Berta Bermúdez', stage: 'registered' });
await createApplicant(server, { legalName: '김 민준', stage: 'offered' });

describe('the list', () => {
  test('holds learners only, sorted by name without regard to accents', async () => {
    assert.deepEqual(await listNames({}), [
      'Ángel Ruiz',
      'Berta Bermúdez',
      zoe.legalName,
      '김 민준',
    ]);
  });

  for (const [query, expectedNames] of [
    [{ step: 'application' }, ['Ángel Ruiz', 'Berta Bermúdez']],
    [{ status: 'not_started' }, ['Berta Bermúdez']],
    [{ attention: 'undecided' }, [zoe.legalName]],
    [{ step: 'aid', status: 'offered' }, ['김 민준']],
    [{ step: 'application', status: 'offered' }, []],
    [{ q: 'NUNEZ' }, [zoe.legalName]],
    [{ q: 'o’nei' }, [zoe.legalName]],
    [{ q: ' Ruiz, ang ' }, ['Ángel Ruiz']],
    [{ q: 'gelo' }, ['Ángel Ruiz']],
    [{ q: '민' }, ['김 민준']],
    [{ q: 'ber' }, ['Berta Bermúdez']],
    [{ q: 'berta ruiz' }, []],
    [{ q: 'ber', status: 'draft' }, []],
    [{ q: '%' }, []],
  ]) {
    test(`${JSON.stringify(query)} lists ${JSON.stringify(expectedNames)}`, async () => {
      assert.deepEqual(await listNames(query), expectedNames);
    });
  }

  test('filters by program and reports the total', async () => {
    const { programId } = await zoe.api.get('/application');
    const { items, total } = await getPage({ programId });
    assert.deepEqual(
      items.map(({ programName }) => programName),
      ['Business', 'Business']
    );
    assert.equal(total, 2);
  });

  test('finds a whole email address in any letter case', async () => {
    assert.deepEqual(await listNames({ q: zoe.email.toUpperCase() }), [zoe.legalName]);
  });

  test('refuses a malformed cursor', async () => {
    assertRefusal(await advisor.api.request('GET', '/applicants?cursor=abc'), 400, 'invalid_input');
  });

  test('pages through people with equal names once each', async () => {
    const users = await Promise.all(
      Array.from({ length: 45 }, () => createUser(server, { legalName: 'Pat Patel' }))
    );
    const expectedIds = users.map(({ id }) => id).sort();
    assert.deepEqual(await listAllIds({ q: 'pat' }), expectedIds);
    assert.deepEqual(
      (await listAllIds({})).filter((id) => expectedIds.includes(id)),
      expectedIds
    );
  });

  test('indexes a name that Unicode normalization makes 18 times longer', async () => {
    const { legalName } = await createUser(server, { legalName: '\ufdfa'.repeat(120) });
    assert.deepEqual(await listNames({ q: '\ufdfa'.repeat(2) }), [legalName]);
  });
});

describe("an applicant's page", () => {
  test('holds the profile, the application and the journey', async () => {
    const { profile, application, journey } = await advisor.api.get(`/applicants/${zoe.id}`);
    assert.deepEqual(
      [profile.dob, application.status, journey.currentStep],
      [zoe.dob, 'submitted', 'documents']
    );
  });

  test('does not exist for staff', async () => {
    const { id } = await getInstructor(server);
    assertRefusal(await advisor.api.request('GET', `/applicants/${id}`), 404, 'not_found');
  });

  test('records every view', async () => {
    const applicant = await createUser(server);
    await advisor.api.get(`/applicants/${applicant.id}`);
    await advisor.api.get(`/applicants/${applicant.id}`);
    const entries = await listHistory(applicant, '?includeViews=true');
    assert.deepEqual(
      entries.map(({ action, actorName }) => [action, actorName]),
      Array(2).fill(['applicant_viewed', 'Dana Okafor'])
    );
  });

  test('has a history of changes, newest first and without views', async () => {
    const applicant = await createApplicant(server, { stage: 'under_review' });
    await advisor.api.get(`/applicants/${applicant.id}`);
    assert.deepEqual(
      (await listHistory(applicant)).map(({ action }) => action),
      ['application_under_review', 'application_submitted', 'application_started']
    );
  });

  test('names the document of a history entry', async () => {
    const entries = await listHistory(await createApplicant(server, { stage: 'offered' }));
    assert.deepEqual(entries.map(({ subject }) => subject).filter(Boolean), [
      'Transcript',
      'Photo ID',
    ]);
  });

  test('names the deadline of a history entry', async () => {
    const applicant = await createApplicant(server);
    const deadline = { title: 'Apply', linkType: 'application', dueAt: '2027-01-20T00:00:00Z' };
    await advisor.api.post(`/applicants/${applicant.id}/deadlines`, deadline);
    assert.equal((await listHistory(applicant))[0].subject, 'Apply');
  });
});

describe('correcting an identity', () => {
  const IDENTITY = { legalName: 'Yolanda Quispe', dob: '1990-12-31' };
  const putIdentity = ({ id }, identity) =>
    advisor.api.request('PUT', `/applicants/${id}/identity`, identity);

  test('changes the fields that submission locked', async () => {
    const applicant = await createApplicant(server, { stage: 'submitted' });
    await putIdentity(applicant, IDENTITY);
    const { legalName, dob } = await applicant.api.get('/me');
    assert.deepEqual({ legalName, dob }, IDENTITY);
  });

  test('replaces the name in search', async () => {
    const applicant = await createUser(server, { legalName: 'Wrongly Typed' });
    await putIdentity(applicant, { ...IDENTITY, legalName: 'Ximena Typed' });
    assert.deepEqual(await listNames({ q: 'wrongly' }), []);
    assert.deepEqual(await listNames({ q: 'ximena' }), ['Ximena Typed']);
  });

  test('is recorded once when it is repeated', async () => {
    const applicant = await createUser(server);
    await Promise.all([putIdentity(applicant, IDENTITY), putIdentity(applicant, IDENTITY)]);
    assert.deepEqual(
      (await listHistory(applicant)).map(({ action }) => action),
      ['identity_corrected']
    );
  });

  test('refuses an age under 16', async () => {
    const { body } = await putIdentity(zoe, { ...IDENTITY, dob: '2011-01-09' });
    assert.deepEqual(body.error.fields, { dob: 'too_young' });
  });

  test('does not reach staff', async () => {
    assertRefusal(await putIdentity(await getInstructor(server), IDENTITY), 404, 'not_found');
  });
});
