import { canTransitionApplication, isSubmitted } from './application.js';

export const ENROLLMENT_STATUSES = ['pending', 'offered', 'confirmed', 'active', 'withdrawn'];
export const ENROLLED_STATUSES = ['confirmed', 'active'];

const NEXT_STATUSES = {
  pending: ['offered', 'withdrawn'],
  offered: ['confirmed', 'withdrawn'],
  confirmed: ['active', 'withdrawn'],
  active: ['withdrawn'],
  withdrawn: [],
};

export const canTransitionEnrollment = (fromStatus, toStatus) =>
  NEXT_STATUSES[fromStatus].includes(toStatus);

export const isEnrolled = (enrollmentStatus) => ENROLLED_STATUSES.includes(enrollmentStatus);

/** A confirmed enrollment is active from `termStart`. Both dates are day keys in the college's zone. */
export const resolveEnrollmentStatus = (status, termStart, today) =>
  status === 'confirmed' && termStart <= today ? 'active' : status;

/** Returns 'declined' or 'withdrawn' for an admission that has ended, else null. */
export function getAdmissionOutcome({ applicationStatus, enrollmentStatus }) {
  if (applicationStatus === 'declined') return 'declined';
  return [applicationStatus, enrollmentStatus].includes('withdrawn') ? 'withdrawn' : null;
}

/** The user may withdraw an application any time before the enrollment is confirmed. */
export const canWithdrawApplication = (statuses) =>
  Boolean(statuses.applicationStatus) &&
  canTransitionApplication(statuses.applicationStatus, 'withdrawn') &&
  !isEnrolled(statuses.enrollmentStatus) &&
  !getAdmissionOutcome(statuses);

/** Legal name and birth date are read-only from submission until the admission ends. */
export const isIdentityLocked = (statuses) =>
  isSubmitted(statuses.applicationStatus) && !getAdmissionOutcome(statuses);
