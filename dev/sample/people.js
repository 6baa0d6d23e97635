import { readFileSync } from 'node:fs';
import { addDaysToKey } from '@larkway/domain/time';
import { advanceApplicant } from '../admissions.js';
import { createSignedInUser } from '../users.js';
import { runInPast } from './clock.js';
import { seedAcceptedDocuments } from './documents.js';

const [{ password }] = JSON.parse(
  readFileSync(new URL('../accounts.json', import.meta.url), 'utf8')
);

const STAFF_DAYS_AGO = 60;
const STAFF = {
  dana: { role: 'advisor', legalName: 'Dana Okafor' },
  omar: { role: 'advisor', legalName: 'Omar Haddad' },
  astrid: { role: 'instructor', legalName: 'Astrid Lindqvist' },
  marcus: { role: 'instructor', legalName: 'Marcus Bell' },
};

/**
 * Each reached `stage`, and was awarded `aidAmount`, `daysAgo`. The term that is under way began 31
 * days ago, so the first six are its students.
 */
const LEARNERS = {
  theo: { legalName: 'Theo Brandt', stage: 'confirmed', daysAgo: 52, aidAmount: 4000 },
  imani: { legalName: 'Imani Keller', stage: 'confirmed', daysAgo: 50, aidAmount: 4250 },
  jun: { legalName: 'Jun Park', stage: 'confirmed', daysAgo: 47, aidAmount: 4000 },
  rosa: { legalName: 'Rosa Núñez', stage: 'confirmed', daysAgo: 45, aidAmount: 4500 },
  declan: { legalName: "Declan O'Neill", stage: 'confirmed', daysAgo: 41, aidAmount: 0 },
  amara: { legalName: 'Amara Diallo', stage: 'confirmed', daysAgo: 38, aidAmount: 4000 },
  grace: { legalName: 'Grace Mwangi', stage: 'confirmed', daysAgo: 16, aidAmount: 4000 },
  tyler: { legalName: 'Tyler Brooks', stage: 'draft', daysAgo: 12, programIndex: 1 },
  hector: { legalName: 'Héctor Salazar', stage: 'offered', daysAgo: 10 },
  jasmine: { legalName: 'Jasmine Carter', stage: 'draft', daysAgo: 9 },
  noah: { legalName: 'Noah Whitefeather', stage: 'registered', daysAgo: 8 },
  marisol: { legalName: 'Marisol Vega Ruiz', stage: 'submitted', daysAgo: 6.5, aidAmount: 4500 },
  fatima: { legalName: 'Fatima Rahman', stage: 'under_review', daysAgo: 6.4, programIndex: 1 },
  linh: { legalName: 'Nguyễn Thị Linh', stage: 'submitted', daysAgo: 6.3, programIndex: 1 },
  lucia: { legalName: 'Lucía Fernández', stage: 'draft', daysAgo: 6.2 },
  samuel: { legalName: 'Samuel Adeyemi', stage: 'submitted', daysAgo: 6.1 },
  wei: { legalName: 'Wei Chen', stage: 'confirmed', daysAgo: 5, aidAmount: 4200, programIndex: 1 },
  darnell: { legalName: 'Darnell Hayes', stage: 'under_review', daysAgo: 4 },
  priya: { legalName: 'Priya Nair', stage: 'offered', daysAgo: 3, programIndex: 1 },
  oksana: { legalName: 'Oksana Melnyk', stage: 'offered', daysAgo: 3, aidAmount: 4000 },
  keisha: { legalName: 'Keisha Thompson', stage: 'confirmed', daysAgo: 2, aidAmount: 4000 },
  yusuf: { legalName: 'Yusuf Warsame', stage: 'offered', daysAgo: 2 },
  brianna: { legalName: 'Brianna Tate', stage: 'submitted', daysAgo: 1 },
  cody: { legalName: 'Cody Yazzie', stage: 'draft', daysAgo: 1 },
  andre: { legalName: 'André Baptiste', stage: 'offered', daysAgo: 0.2, aidAmount: 3697.5 },
};

const createSampleUser = (server, name, { role = 'applicant', legalName }, index) =>
  createSignedInUser(server, {
    role,
    email: `${name}@${role === 'applicant' ? 'example.com' : 'riverbend.example'}`,
    password,
    legalName,
    dob: addDaysToKey('1979-01-10', index * 331),
    phone: `(312) 555-01${10 + index}`,
  });

async function decideAid(applicant, advisor, aidAmount) {
  const [aidApplication] = (await applicant.api.get('/aid')).items;
  await applicant.api.patch(`/aid/items/${aidApplication.id}`, { done: true });
  const status = aidAmount > 0 ? 'awarded' : 'denied';
  await advisor.api.patch(`/applicants/${applicant.id}/aid`, { status, aidAmount });
}

/** Returns the signed-in sample users by first name, as in `users.marisol.api`. */
export async function createSampleUsers(server) {
  const users = {};
  async function addUser(name, person) {
    users[name] = await createSampleUser(server, name, person, Object.keys(users).length);
    return users[name];
  }

  for (const [name, person] of Object.entries(STAFF)) {
    await runInPast(server, STAFF_DAYS_AGO, () => addUser(name, person));
  }
  for (const [name, person] of Object.entries(LEARNERS)) {
    const { stage, programIndex, daysAgo, aidAmount } = person;
    await runInPast(server, daysAgo, async () => {
      const applicant = await addUser(name, person);
      await advanceApplicant({
        applicant,
        advisor: users.dana,
        stage,
        programIndex,
        provideDocuments: () => seedAcceptedDocuments(users, name),
      });
      if (aidAmount !== undefined) await decideAid(applicant, users.dana, aidAmount);
    });
  }
  return users;
}
