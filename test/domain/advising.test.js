import assert from 'node:assert/strict';
import { test } from 'node:test';
import { evaluateProgress } from '@larkway/domain/advising';
import { DAY_MS, HOUR_MS } from '@larkway/domain/time';
import fc from 'fast-check';

const NOW = Date.parse('2027-01-08T15:00:00Z');

const SUBMITTED_FACTS = {
  applicationStatus: 'submitted',
  enrollmentStatus: 'pending',
  aidStatus: null,
  requiredDocuments: [{ status: 'missing' }],
  orientationEndAt: null,
  firstClassEndAt: null,
  termStart: '2027-02-01',
  timeZone: 'America/New_York',
  lastMovedAt: NOW,
  earliestDueAt: null,
};

const CONFIRMED_FACTS = {
  ...SUBMITTED_FACTS,
  applicationStatus: 'offered',
  enrollmentStatus: 'confirmed',
  aidStatus: 'awarded',
  requiredDocuments: [{ status: 'accepted' }],
};

test('an applicant is idle from exactly seven days after the last move', () => {
  assert.equal(evaluateProgress(SUBMITTED_FACTS, NOW + 7 * DAY_MS - 1).isIdle, false);
  assert.equal(evaluateProgress(SUBMITTED_FACTS, NOW + 7 * DAY_MS).isIdle, true);
});

test('a student who waits for orientation is not idle', () => {
  assert.equal(evaluateProgress(CONFIRMED_FACTS, NOW + 20 * DAY_MS).isIdle, false);
});

test('a student leaves the funnel after the first class, even without an aid decision', () => {
  const facts = { ...CONFIRMED_FACTS, aidStatus: null, firstClassEndAt: NOW };
  assert.equal(evaluateProgress(facts, NOW).step, null);
});

test('a student who withdrew has the status withdrawn and no step', () => {
  const { status, step } = evaluateProgress(
    { ...CONFIRMED_FACTS, enrollmentStatus: 'withdrawn' },
    NOW
  );
  assert.deepEqual({ status, step }, { status: 'withdrawn', step: null });
});

test('the result does not change before expiresAt', () => {
  const instant = fc.integer({ min: -800, max: 800 }).map((hourCount) => NOW + hourCount * HOUR_MS);
  const instants = fc.record({
    lastMovedAt: instant,
    earliestDueAt: fc.option(instant),
    orientationEndAt: fc.option(instant),
    firstClassEndAt: fc.option(instant),
  });
  fc.assert(
    fc.property(fc.constantFrom(SUBMITTED_FACTS, CONFIRMED_FACTS), instants, (baseFacts, times) => {
      const facts = { ...baseFacts, ...times };
      const progress = evaluateProgress(facts, NOW);
      const lastValidTime = progress.expiresAt ? progress.expiresAt - 1 : NOW + 1000 * DAY_MS;
      assert.deepEqual(evaluateProgress(facts, lastValidTime), progress);
    }),
    { seed: 1, numRuns: 300 }
  );
});
