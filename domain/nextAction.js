import { needsUpload } from './documents.js';
import { evaluateJourney } from './journey.js';

/** Takes a result of findNextAction. */
export const isApplicantAction = (action) => Boolean(action) && !action.kind.startsWith('wait_');

/**
 * Returns `{ kind, requirement }`: the one thing the applicant should do now or, when it is the
 * college's move, a `wait_` kind. Null after the last step. `facts` also has `hasOpenAidItem`.
 */
export function findNextAction(facts, now) {
  const { steps, currentStep, outcome } = evaluateJourney(facts, now);
  const isComplete = (stepName) => steps.find(({ name }) => name === stepName).isComplete;

  if (outcome) return { kind: 'apply_again' };
  if (!facts.applicationStatus) return { kind: 'start_application' };
  if (!isComplete('application')) return { kind: 'continue_application' };

  const rejectedDocument = facts.requiredDocuments.find(({ status }) => status === 'rejected');
  if (rejectedDocument) return { kind: 'resend_document', requirement: rejectedDocument };
  const missingDocument = facts.requiredDocuments.find(needsUpload);
  if (missingDocument) return { kind: 'send_document', requirement: missingDocument };

  if (facts.enrollmentStatus === 'offered' && isComplete('documents'))
    return { kind: 'confirm_enrollment' };
  if (facts.hasOpenAidItem && !isComplete('aid')) return { kind: 'complete_aid' };
  if (currentStep === 'orientation' && !facts.orientationEndAt)
    return { kind: 'wait_without_orientation' };
  return currentStep && { kind: `wait_${currentStep}` };
}
