import { isAidDecided } from './aid.js';
import { isSubmitted } from './application.js';
import { getAdmissionOutcome, isEnrolled } from './enrollment.js';
import { toEpochMs } from './time.js';

// Journey facts: `applicationStatus`, `enrollmentStatus` and `aidStatus` (each null without a
// record), `requiredDocuments` (each with its `status`; null without a program), and the earliest
// uncancelled `orientationEndAt` and `firstClassEndAt` of the user's term (null if there is none).

export const JOURNEY_STEPS = [
  'application',
  'documents',
  'aid',
  'enrollment',
  'orientation',
  'first_class',
];

const hasEnded = (endAt, now) => Boolean(endAt) && toEpochMs(endAt) <= toEpochMs(now);

const STEP_RULES = {
  application: (facts) => isSubmitted(facts.applicationStatus),
  documents: (facts) =>
    facts.requiredDocuments?.every(({ status }) => status === 'accepted') ?? false,
  aid: (facts) => isAidDecided(facts.aidStatus),
  enrollment: (facts) => isEnrolled(facts.enrollmentStatus),
  // In a term without an orientation, the step completes with the first class.
  orientation: (facts, now) =>
    isEnrolled(facts.enrollmentStatus) &&
    hasEnded(facts.orientationEndAt ?? facts.firstClassEndAt, now),
  first_class: (facts, now) =>
    isEnrolled(facts.enrollmentStatus) && hasEnded(facts.firstClassEndAt, now),
};

/** Steps complete independently. `currentStep` is the first incomplete one, or null after the last. */
export function evaluateJourney(facts, now) {
  const steps = JOURNEY_STEPS.map((name) => ({ name, isComplete: STEP_RULES[name](facts, now) }));
  return {
    steps,
    currentStep: steps.find((step) => !step.isComplete)?.name ?? null,
    outcome: getAdmissionOutcome(facts),
  };
}
