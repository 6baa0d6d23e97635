import { addDaysToKey, getDayKey } from '@larkway/domain/time';
import { applyCollegeFile } from '../../server/features/college/file/apply.js';
import { parseCollegeFile } from '../../server/features/college/file/parse.js';
import { findCollege } from '../../server/features/college/service.js';
import { advanceApplicant } from '../admissions.js';
import { buildSampleCollegeFile } from './collegeFile.js';
import { createSampleUsers, LEARNERS } from './people.js';
import { seedDocuments } from './documents.js';
import { seedAidAndDeadlines } from './deadlines.js';
import { seedCalendar } from './calendar.js';
import { seedMessages } from './messages.js';
import { ensureJoinableSessions } from './live.js';

const COLLEGE_TIME_ZONE = 'America/Chicago';

async function advanceLearners(users, learners) {
  for (const [name, { stage, programIndex }] of learners) {
    await advanceApplicant({
      applicant: users[name],
      advisor: users.dana,
      stage: stage === 'studying' ? 'confirmed' : stage,
      programIndex,
    });
  }
}

async function seedCollege(server) {
  const { context } = server;
  const today = getDayKey(context.clock.now(), COLLEGE_TIME_ZONE);
  const file = parseCollegeFile(buildSampleCollegeFile(today));
  const [currentTerm, ...laterTerms] = file.terms;
  const learners = Object.entries(LEARNERS);

  // The current term takes applications until its students have enrolled.
  await applyCollegeFile(context, {
    ...file,
    terms: [{ ...currentTerm, applyBy: addDaysToKey(today, 1) }, ...laterTerms],
  });
  const users = await createSampleUsers(server);
  await advanceLearners(
    users,
    learners.filter(([, { stage }]) => stage === 'studying')
  );
  await applyCollegeFile(context, file);
  await advanceLearners(
    users,
    learners.filter(([, { stage }]) => stage !== 'studying')
  );
  await seedDocuments(server, users);
  await seedAidAndDeadlines(server, users);
  await seedCalendar(server, users);
  await seedMessages(server, users);
}

/** Fills an empty database with the sample college. `server` is `{ context, url }`. */
export async function loadSampleCollege(server) {
  if (!(await findCollege(server.context))) await seedCollege(server);
  await ensureJoinableSessions(server);
}
