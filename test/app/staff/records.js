import { JOURNEY_STEPS } from '@larkway/domain/journey';
import { PROGRAM, USER } from '../support/records.js';

const STAFF_ID = '00000000-0000-4000-8000-000000000010';

export const ADVISOR = { ...USER, id: STAFF_ID, role: 'advisor', legalName: 'Dana Okafor' };
export const INSTRUCTOR = {
  ...USER,
  id: STAFF_ID,
  role: 'instructor',
  legalName: 'Astrid Lindqvist',
};

export const ADVISING_OVERVIEW = {
  reviews: { waitingCount: 41, oldestUploadedAt: '2027-01-06T12:00:00.000Z' },
  nextSession: null,
  undecidedCount: 3,
  termNames: ['Spring 2027'],
  funnel: JOURNEY_STEPS.map((step) => ({ step, count: 10 })),
  overdue: { count: 12, largestGroup: { value: 'Proof of residency', count: 9 } },
  idle: { count: 27, largestGroup: { value: 'application', count: 19 } },
};

export const APPLICANT_PATH = `applicants/${USER.id}`;

const PROGRESS = { status: 'submitted', step: 'documents', isOverdue: true, isIdle: false };

export const APPLICANT_ROW = {
  ...PROGRESS,
  userId: USER.id,
  legalName: USER.legalName,
  preferredName: null,
  avatarUrl: null,
  programName: PROGRAM.name,
};

export const createApplicantPage = (status) => ({
  userId: USER.id,
  profile: USER,
  progress: { ...PROGRESS, status, isUndecided: status !== 'offered', lastMovedAt: USER.createdAt },
  journey: {
    steps: JOURNEY_STEPS.map((name) => ({ name, isComplete: name === 'application' })),
    currentStep: 'documents',
    outcome: null,
  },
  application: {
    status,
    program: PROGRAM,
    highestEducation: 'ged',
    schoolName: 'Eastside Adult Learning',
    gradYear: 2015,
    submittedAt: USER.createdAt,
  },
});

export const COURSE = {
  id: '00000000-0000-4000-8000-000000000011',
  code: 'MAT 110',
  title: 'College Algebra',
  programName: PROGRAM.name,
  term: 'Winter 2027',
  termStart: '2027-01-04',
  termEnd: '2027-02-26',
  studentCount: 1,
};

/** Its room opens ten seconds after the tests' start time. */
export const SESSION = {
  id: '00000000-0000-4000-8000-000000000012',
  kind: 'class',
  title: COURSE.title,
  courseCode: COURSE.code,
  startAt: '2027-01-08T15:10:10.000Z',
  endAt: '2027-01-08T16:00:00.000Z',
  liveRoomId: '00000000-0000-4000-8000-000000000013',
  cancelledAt: null,
  openedAt: null,
  endedAt: null,
};
