import assert from 'node:assert/strict';
import { test } from 'node:test';
import { evaluateJourney } from '@larkway/domain/journey';
import { findNextAction } from '@larkway/domain/nextAction';

const NOW = '2027-01-08T15:00:00Z';
const PAST = '2027-01-07T15:00:00Z';
const FUTURE = '2027-01-09T15:00:00Z';

const createDocuments = (...statuses) => statuses.map((status) => ({ status }));

const NEW_USER = {
  applicationStatus: null,
  enrollmentStatus: null,
  requiredDocuments: null,
  aidStatus: null,
};
const SUBMITTED = {
  ...NEW_USER,
  applicationStatus: 'submitted',
  enrollmentStatus: 'pending',
  requiredDocuments: createDocuments('accepted'),
};
const OFFERED = { ...SUBMITTED, applicationStatus: 'offered', enrollmentStatus: 'offered' };
const ACTIVE = { ...OFFERED, enrollmentStatus: 'active', aidStatus: 'awarded' };

const listCompleteSteps = (facts) =>
  evaluateJourney(facts, NOW)
    .steps.filter((step) => step.isComplete)
    .map((step) => step.name);

test('without a program, the documents step is not complete', () => {
  assert.deepEqual(listCompleteSteps(NEW_USER), []);
});

test('steps complete independently, and the current step is the first incomplete one', () => {
  const facts = {
    ...SUBMITTED,
    requiredDocuments: createDocuments('accepted', 'uploaded'),
    aidStatus: 'denied',
  };
  assert.deepEqual(listCompleteSteps(facts), ['application', 'aid']);
  assert.equal(evaluateJourney(facts, NOW).currentStep, 'documents');
});

test('an orientation that has ended does not count before confirming', () => {
  assert.deepEqual(listCompleteSteps({ ...OFFERED, orientationEndAt: PAST }), [
    'application',
    'documents',
  ]);
});

test('there is no current step after orientation and the first class have ended', () => {
  assert.equal(
    evaluateJourney({ ...ACTIVE, orientationEndAt: PAST, firstClassEndAt: PAST }, NOW).currentStep,
    null
  );
});

test('without an orientation, that step completes with the first class', () => {
  const isOrientationComplete = (firstClassEndAt) =>
    listCompleteSteps({ ...ACTIVE, orientationEndAt: null, firstClassEndAt }).includes(
      'orientation'
    );
  assert.deepEqual([FUTURE, PAST].map(isOrientationComplete), [false, true]);
});

for (const [expectedKind, facts] of [
  ['start_application', NEW_USER],
  ['continue_application', { ...NEW_USER, applicationStatus: 'draft' }],
  ['send_document', { ...SUBMITTED, requiredDocuments: createDocuments('uploaded', 'missing') }],
  ['resend_document', { ...OFFERED, requiredDocuments: createDocuments('missing', 'rejected') }],
  [
    'complete_aid',
    { ...SUBMITTED, requiredDocuments: createDocuments('uploaded'), hasOpenAidItem: true },
  ],
  ['wait_documents', { ...OFFERED, requiredDocuments: createDocuments('under_review') }],
  ['wait_aid', SUBMITTED],
  ['wait_enrollment', { ...SUBMITTED, aidStatus: 'awarded', hasOpenAidItem: true }],
  ['confirm_enrollment', { ...OFFERED, hasOpenAidItem: true }],
  ['wait_orientation', { ...ACTIVE, orientationEndAt: FUTURE }],
  ['wait_without_orientation', { ...ACTIVE, orientationEndAt: null }],
  ['wait_first_class', { ...ACTIVE, orientationEndAt: PAST, firstClassEndAt: FUTURE }],
  ['apply_again', { ...SUBMITTED, applicationStatus: 'declined' }],
]) {
  test(`the next action can be ${expectedKind}`, () =>
    assert.equal(findNextAction(facts, NOW).kind, expectedKind));
}
