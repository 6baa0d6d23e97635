import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerForFile } from '../../support/fileServer.js';
import { createApplicant, getAdvisor } from '../../support/users.js';

const server = await startServerForFile();
const advisor = await getAdvisor(server);

const ACTIONS = {
  submit: ({ api }) => api.request('POST', '/application/submit'),
  review: ({ id }) => advisor.api.request('POST', `/applicants/${id}/review`),
  offer: ({ id }) =>
    advisor.api.request('POST', `/applicants/${id}/decision`, { status: 'offered' }),
  decline: ({ id }) =>
    advisor.api.request('POST', `/applicants/${id}/decision`, { status: 'declined' }),
  withdraw: ({ api }) => api.request('POST', '/application/withdraw'),
  confirm: ({ api }) => api.request('POST', '/enrollment/confirm'),
  unenroll: ({ api }) => api.request('POST', '/enrollment/withdraw'),
  restart: ({ api }) => api.request('POST', '/application/restart'),
};

// A state is 'application status/enrollment status'. Every action not in `allowed` must be refused.
const STATES = {
  'draft/null': {
    stage: 'draft',
    allowed: { submit: 'submitted/pending', withdraw: 'withdrawn/null', restart: 'draft/null' },
  },
  'submitted/pending': {
    stage: 'submitted',
    allowed: {
      submit: 'submitted/pending',
      review: 'under_review/pending',
      withdraw: 'withdrawn/withdrawn',
    },
  },
  'under_review/pending': {
    stage: 'under_review',
    allowed: {
      submit: 'under_review/pending',
      review: 'under_review/pending',
      offer: 'offered/offered',
      decline: 'declined/withdrawn',
      withdraw: 'withdrawn/withdrawn',
    },
  },
  'offered/offered': {
    stage: 'offered',
    allowed: {
      offer: 'offered/offered',
      confirm: 'offered/confirmed',
      withdraw: 'withdrawn/withdrawn',
    },
  },
  'offered/confirmed': {
    stage: 'confirmed',
    allowed: {
      offer: 'offered/confirmed',
      confirm: 'offered/confirmed',
      unenroll: 'offered/withdrawn',
    },
  },
  'offered/withdrawn': {
    stage: 'confirmed',
    lastAction: 'unenroll',
    allowed: { offer: 'offered/withdrawn', unenroll: 'offered/withdrawn', restart: 'draft/null' },
  },
  'declined/withdrawn': {
    stage: 'under_review',
    lastAction: 'decline',
    allowed: {
      decline: 'declined/withdrawn',
      unenroll: 'declined/withdrawn',
      restart: 'draft/null',
    },
  },
  'withdrawn/withdrawn': {
    stage: 'submitted',
    lastAction: 'withdraw',
    allowed: {
      withdraw: 'withdrawn/withdrawn',
      unenroll: 'withdrawn/withdrawn',
      restart: 'draft/null',
    },
  },
};

async function createApplicantInState(state) {
  const { stage, lastAction } = STATES[state];
  const applicant = await createApplicant(server, { stage });
  if (lastAction) await ACTIONS[lastAction](applicant);
  return applicant;
}

async function readState({ api }) {
  const { status, enrollmentStatus } = await api.get('/application');
  return `${status}/${enrollmentStatus}`;
}

for (const [state, { allowed }] of Object.entries(STATES)) {
  for (const [action, expectedState] of Object.entries(allowed)) {
    test(`${action}, sent twice at once, takes ${state} to ${expectedState}`, async () => {
      const applicant = await createApplicantInState(state);
      const responses = await Promise.all([ACTIONS[action](applicant), ACTIONS[action](applicant)]);
      assert.deepEqual(
        responses.map(({ status }) => status),
        [200, 200]
      );
      assert.equal(await readState(applicant), expectedState);
    });
  }

  test(`${state} refuses every other action`, async () => {
    const applicant = await createApplicantInState(state);
    for (const action of Object.keys(ACTIONS).filter((name) => !(name in allowed))) {
      const { body } = await ACTIONS[action](applicant);
      assert.match(`${action}: ${body.error?.code}`, /: (invalid_transition|not_found)$/);
    }
    assert.equal(await readState(applicant), state);
  });
}

for (const [state, ...actions] of [
  ['under_review/pending', 'offer', 'decline'],
  ['under_review/pending', 'decline', 'withdraw'],
  ['offered/offered', 'confirm', 'withdraw'],
]) {
  test(`exactly one wins when ${actions.join(' races ')}`, async () => {
    const applicant = await createApplicantInState(state);
    const responses = await Promise.all(actions.map((action) => ACTIONS[action](applicant)));
    const winners = actions.filter((_, index) => responses[index].status === 200);
    assert.deepEqual(
      winners.map((action) => STATES[state].allowed[action]),
      [await readState(applicant)]
    );
  });
}
