import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@larkway/domain/time';
import { and, count, desc, eq, gt, isNull, lte } from 'drizzle-orm';
import { users } from '../../server/features/accounts/tables.js';
import { findAccountByEmail } from '../../server/features/accounts/users.js';
import { applications } from '../../server/features/admissions/tables.js';
import { events } from '../../server/features/calendar/tables.js';
import { courseMembers, courses } from '../../server/features/college/tables.js';

const START_STEP_MS = 5 * MINUTE_MS;
const DURATION_MS = 2 * HOUR_MS;
const MIN_REMAINING_MS = 30 * MINUTE_MS;

const selectLargestCourse = (db, host) =>
  db
    .select({ courseId: courses.id })
    .from(courses)
    .innerJoin(courseMembers, eq(courseMembers.courseId, courses.id))
    .where(eq(courses.instructorId, host.id))
    .groupBy(courses.id)
    .orderBy(desc(count()), desc(courses.code));

const selectApplicantsTerm = (db) =>
  db
    .select({ termId: applications.termId })
    .from(applications)
    .innerJoin(users, eq(users.id, applications.userId))
    .where(eq(users.role, 'applicant'))
    .groupBy(applications.termId)
    .orderBy(desc(count()));

const SESSIONS = [
  {
    title: { en: 'Algebra office hours', es: 'Asesoría de álgebra' },
    hostEmail: 'astrid@riverbend.example',
    selectAudience: selectLargestCourse,
  },
  {
    title: { en: 'Ask an advisor', es: 'Pregunta a admisiones' },
    hostEmail: 'dana@riverbend.example',
    selectAudience: selectApplicantsTerm,
  },
];

async function ensureSession(context, { title, hostEmail, selectAudience }) {
  const { db, clock } = context;
  const host = await findAccountByEmail(context, hostEmail);
  if (!host) return;
  const startMs = Math.ceil(clock.now() / START_STEP_MS) * START_STEP_MS + START_STEP_MS;
  const joinableCount = await db.$count(
    events,
    and(
      eq(events.hostId, host.id),
      eq(events.title, title),
      lte(events.startAt, new Date(startMs)),
      gt(events.endAt, new Date(startMs + MIN_REMAINING_MS)),
      isNull(events.endedAt),
      isNull(events.cancelledAt)
    )
  );
  if (joinableCount > 0) return;
  const [audience] = await selectAudience(db, host);
  await db.insert(events).values({
    ...audience,
    kind: 'live',
    title,
    hostId: host.id,
    liveRoomId: randomUUID(),
    startAt: new Date(startMs),
    endAt: new Date(startMs + DURATION_MS),
  });
}

/** Runs at every start, so that students and applicants each have a session that they can join. */
export async function ensureJoinableSessions({ context }) {
  for (const session of SESSIONS) await ensureSession(context, session);
}
