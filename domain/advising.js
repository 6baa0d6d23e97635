import { z } from 'zod';
import { isOverdue } from './deadlines.js';
import { isEnrolled, resolveEnrollmentStatus } from './enrollment.js';
import { evaluateJourney, JOURNEY_STEPS } from './journey.js';
import { createProfileSchema } from './profile.js';
import { DAY_MS, getDayKey, resolveWallClock, toEpochMs } from './time.js';
import { createTextSchema, idSchema } from './validation.js';

export const APPLICANT_STATUSES = [
  'not_started',
  'draft',
  'submitted',
  'under_review',
  'offered',
  'confirmed',
  'active',
  'declined',
  'withdrawn',
];

/** Maps each value of the `attention` filter to its flag in a progress record. */
export const ATTENTION_FLAGS = { undecided: 'isUndecided', overdue: 'isOverdue', idle: 'isIdle' };

export const VIEW_ACTIONS = ['applicant_viewed', 'document_viewed'];

/** The activity that brings an applicant no closer to their first class. */
export const PASSIVE_ACTIONS = [
  ...VIEW_ACTIONS,
  'document_claimed',
  'deadline_set',
  'deadline_extended',
  'deadline_removed',
  'identity_corrected',
];

const IDLE_AFTER_MS = 7 * DAY_MS;
// These steps complete on a date, so waiting at them is not being idle.
const SCHEDULED_STEPS = ['orientation', 'first_class'];

function getApplicantStatus({ applicationStatus, enrollmentStatus, termStart, timeZone }, now) {
  if (!isEnrolled(enrollmentStatus)) return applicationStatus ?? 'not_started';
  return resolveEnrollmentStatus(enrollmentStatus, termStart, getDayKey(now, timeZone));
}

function findNextInstant(instants, now) {
  const laterTimes = instants
    .filter(Boolean)
    .map(toEpochMs)
    .filter((epochMs) => epochMs > toEpochMs(now));
  return laterTimes.length > 0 ? new Date(Math.min(...laterTimes)) : null;
}

/**
 * Summarizes an applicant for advisors. `facts` are the journey facts plus `termStart`, `timeZone`,
 * `lastMovedAt` and `earliestDueAt`. `step` is null once the admission or the first class has ended.
 * `expiresAt` is the next instant at which time alone can change the result, or null.
 */
export function evaluateProgress(facts, now) {
  const { steps, currentStep, outcome } = evaluateJourney(facts, now);
  const step = outcome || steps.at(-1).isComplete ? null : currentStep;
  const status = outcome ?? getApplicantStatus(facts, now);

  const canBeIdle = step && !SCHEDULED_STEPS.includes(step);
  const idleAt = canBeIdle ? toEpochMs(facts.lastMovedAt) + IDLE_AFTER_MS : null;
  const dueAt = step && facts.earliestDueAt;
  const activeAt = status === 'confirmed' && resolveWallClock(facts.termStart, 0, facts.timeZone);

  return {
    status,
    step,
    isUndecided: ['submitted', 'under_review'].includes(status),
    isOverdue: Boolean(dueAt) && isOverdue({ dueAt, done: false }, now),
    isIdle: idleAt !== null && idleAt <= toEpochMs(now),
    expiresAt: findNextInstant(
      [
        idleAt,
        dueAt && toEpochMs(dueAt) + 1,
        activeAt,
        facts.orientationEndAt,
        facts.firstClassEndAt,
      ],
      now
    ),
  };
}

export const applicantFilterSchema = z
  .strictObject({
    q: createTextSchema(100),
    step: z.enum(JOURNEY_STEPS),
    programId: idSchema,
    status: z.enum(APPLICANT_STATUSES),
    attention: z.enum(Object.keys(ATTENTION_FLAGS)),
  })
  .partial();

export const createIdentitySchema = (today) =>
  createProfileSchema(today).pick({ legalName: true, dob: true });
