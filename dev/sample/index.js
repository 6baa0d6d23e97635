import { getDayKey } from '@larkway/domain/time';
import { applyCollegeFile } from '../../server/features/college/file/apply.js';
import { parseCollegeFile } from '../../server/features/college/file/parse.js';
import { findCollege } from '../../server/features/college/service.js';
import { seedAdvising } from './advising.js';
import { seedCalendar } from './calendar.js';
import { buildSampleCollegeFile } from './collegeFile.js';
import { seedCourseDeadlines } from './deadlines.js';
import { seedDocuments } from './documents.js';
import { ensureJoinableSessions } from './live.js';
import { seedMessages } from './messages.js';
import { markOldNoticesRead } from './notices.js';
import { createSampleUsers } from './people.js';

const COLLEGE_TIME_ZONE = 'America/Chicago';

async function seedCollege(server) {
  const { context } = server;
  const today = getDayKey(context.clock.now(), COLLEGE_TIME_ZONE);
  await applyCollegeFile(context, parseCollegeFile(buildSampleCollegeFile(today)));
  const users = await createSampleUsers(server);
  await seedAdvising(server, users);
  await seedCourseDeadlines(server, users);
  await seedDocuments(server, users);
  await seedCalendar(server, users);
  await seedMessages(server, users);
  await markOldNoticesRead(server, users);
}

/** Fills an empty database with the sample college. `server` is `{ context, url }`. */
export async function loadSampleCollege(server) {
  if (!(await findCollege(server.context))) await seedCollege(server);
  await ensureJoinableSessions(server);
}
