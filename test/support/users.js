import { randomUUID } from 'node:crypto';
import { advanceApplicant } from '../../dev/admissions.js';
import { createSignedInUser } from '../../dev/users.js';
import { ADVISOR_EMAIL, INSTRUCTOR_EMAIL } from './college.js';

export const TEST_PASSWORD = randomUUID();

export const createEmail = () => `${randomUUID()}@college.test`;

/** Returns a User record with `password`, `api` and `getAccessToken()`. The default role is applicant. */
export const createUser = (server, overrides) =>
  createSignedInUser(server, {
    role: 'applicant',
    email: createEmail(),
    password: TEST_PASSWORD,
    legalName: 'Marisol Vega',
    dob: '1992-03-04',
    phone: '202-555-0143',
    ...overrides,
  });

/** Returns the advisor who hosts the test college's orientation, created on first use. */
export const getAdvisor = (server) =>
  (server.advisor ??= createUser(server, {
    role: 'advisor',
    email: ADVISOR_EMAIL,
    legalName: 'Dana Okafor',
  }));

/** Returns the instructor of the test college's course, created on first use. */
export const getInstructor = (server) =>
  (server.instructor ??= createUser(server, {
    role: 'instructor',
    email: INSTRUCTOR_EMAIL,
    legalName: 'Astrid Lindqvist',
  }));

/**
 * `stage` is 'registered', 'draft', 'submitted', 'under_review', 'offered' or 'confirmed'.
 * From 'offered' on, the required documents are accepted.
 */
export async function createApplicant(
  server,
  { stage = 'draft', programIndex, ...overrides } = {}
) {
  const applicant = await createUser(server, overrides);
  await advanceApplicant({
    applicant,
    advisor: await getAdvisor(server),
    stage,
    programIndex,
  });
  return { ...applicant, ...(await applicant.api.get('/me')) };
}

export const createStudent = (server, overrides) =>
  createApplicant(server, { ...overrides, stage: 'confirmed' });
