import { readFileSync } from 'node:fs';
import { createSignedInUser } from '../users.js';

const [{ password }] = JSON.parse(
  readFileSync(new URL('../accounts.json', import.meta.url), 'utf8')
);

const STAFF = {
  dana: { role: 'advisor', legalName: 'Dana Okafor' },
  omar: { role: 'advisor', legalName: 'Omar Haddad' },
  astrid: { role: 'instructor', legalName: 'Astrid Lindqvist' },
  marcus: { role: 'instructor', legalName: 'Marcus Bell' },
};

/** `stage` is how far each one has come; 'studying' means enrolled in the term that is under way. */
export const LEARNERS = {
  theo: { stage: 'studying', legalName: 'Theo Brandt' },
  imani: { stage: 'studying', legalName: 'Imani Keller' },
  jun: { stage: 'studying', legalName: 'Jun Park' },
  rosa: { stage: 'studying', legalName: 'Rosa Núñez' },
  declan: { stage: 'studying', legalName: "Declan O'Neill" },
  amara: { stage: 'studying', legalName: 'Amara Diallo' },
  noah: { stage: 'registered', legalName: 'Noah Whitefeather' },
  lucia: { stage: 'draft', legalName: 'Lucía Fernández' },
  tyler: { stage: 'draft', legalName: 'Tyler Brooks', programIndex: 1 },
  marisol: { stage: 'submitted', legalName: 'Marisol Vega Ruiz' },
  linh: { stage: 'submitted', legalName: 'Nguyễn Thị Linh', programIndex: 1 },
  samuel: { stage: 'submitted', legalName: 'Samuel Adeyemi' },
  fatima: { stage: 'under_review', legalName: 'Fatima Rahman', programIndex: 1 },
  andre: { stage: 'offered', legalName: 'André Baptiste' },
  keisha: { stage: 'confirmed', legalName: 'Keisha Thompson' },
};

/** Returns the signed-in sample users by first name, as in `users.marisol.api`. */
export async function createSampleUsers(server) {
  const users = {};
  const entries = Object.entries({ ...STAFF, ...LEARNERS });
  for (const [index, [name, { role = 'applicant', legalName }]] of entries.entries()) {
    users[name] = await createSignedInUser(server, {
      role,
      email: `${name}@${role === 'applicant' ? 'example.com' : 'riverbend.example'}`,
      password,
      legalName,
      dob: `${1979 + index}-0${(index % 9) + 1}-${10 + index}`,
      phone: `(312) 555-01${10 + index}`,
    });
  }
  return users;
}
