import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_LANGUAGE } from '@larkway/domain/languages';
import { canChangeSession, MAX_ADDED_SESSIONS_PER_COURSE } from '@larkway/domain/teaching';
import { and, eq, isNull, not } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/errors.js';
import { runHooks } from '../../platform/hooks.js';
import { emitInvalidation, getUserRoom } from '../../platform/realtime/emit.js';
import { listAudienceIds } from '../calendar/audience.js';
import { events } from '../calendar/tables.js';
import { courses } from '../college/tables.js';
import { createNotices } from '../notices/service.js';
import { matchTaughtCourses } from './courses.js';

/** Notifies the audience of `event`, and refreshes their calendars and the host's. */
async function announceSession(transaction, event, kind) {
  const audienceIds = await listAudienceIds(transaction, event);
  const recipientIds = audienceIds.filter((userId) => userId !== event.hostId);
  await createNotices(transaction, recipientIds, {
    kind,
    link: `events/${event.id}`,
    params: { title: event.title, startAt: event.startAt },
    // A closed app still holds the reminder for the previous time.
    mailDelayMs: kind === 'session_added' ? undefined : 0,
  });
  await runHooks(transaction, 'onSessionChanged', { event, audienceIds });
  emitInvalidation(transaction, audienceIds.map(getUserRoom), [
    'Calendar',
    'Dashboard',
    'LiveRoom',
  ]);
}

export async function addSession(transaction, instructor, { title, ...fields }) {
  const { db } = transaction;
  const [course] = await db
    .select()
    .from(courses)
    .where(matchTaughtCourses(instructor, fields.courseId))
    .for('no key update');
  const isAddedSession = and(eq(events.courseId, requireFound(course).id), isNull(events.key));
  if ((await db.$count(events, isAddedSession)) >= MAX_ADDED_SESSIONS_PER_COURSE) {
    const message = `A course holds at most ${MAX_ADDED_SESSIONS_PER_COURSE} added sessions.`;
    throw new ApiError(409, 'too_many_sessions', message);
  }
  const [event] = await db
    .insert(events)
    .values({
      ...fields,
      kind: 'live',
      title: { [DEFAULT_LANGUAGE]: title },
      hostId: instructor.id,
      liveRoomId: randomUUID(),
    })
    .returning();
  await announceSession(transaction, event, 'session_added');
  return { eventId: event.id };
}

async function lockHostedSession({ db }, host, eventId) {
  const [event] = await db
    .select()
    .from(events)
    .where(and(eq(events.id, eventId), eq(events.hostId, host.id), not(events.isArchived)))
    .for('no key update');
  return requireFound(event);
}

async function updateSession(transaction, event, changes, noticeKind) {
  if (!canChangeSession(event, transaction.clock.now())) {
    throw new ApiError(409, 'session_locked', 'The session has started, ended or been cancelled.');
  }
  await transaction.db.update(events).set(changes).where(eq(events.id, event.id));
  await announceSession(transaction, { ...event, ...changes }, noticeKind);
}

// Repeating a move or a cancellation changes nothing and notifies nobody, so a retry is harmless.

export function moveSession(context, host, eventId, { startAt, endAt }) {
  return runTransaction(context, async (transaction) => {
    const event = await lockHostedSession(transaction, host, eventId);
    if (isDeepStrictEqual([event.startAt, event.endAt], [startAt, endAt])) return;
    await updateSession(transaction, event, { startAt, endAt }, 'session_moved');
  });
}

export function cancelSession(context, host, eventId) {
  return runTransaction(context, async (transaction) => {
    const event = await lockHostedSession(transaction, host, eventId);
    if (event.cancelledAt) return;
    await updateSession(
      transaction,
      event,
      { cancelledAt: transaction.clock.now() },
      'session_cancelled'
    );
  });
}
