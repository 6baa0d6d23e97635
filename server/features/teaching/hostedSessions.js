import { idSchema, instantSchema } from '@larkway/domain/validation';
import { and, eq, gt, isNotNull, isNull, not, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { buildPage, createCursorSchema } from '../../platform/paging.js';
import { serializeEvent } from '../calendar/facts.js';
import { events } from '../calendar/tables.js';
import { courses } from '../college/tables.js';

const PAGE_SIZE = 20;

export const sessionQuerySchema = z.strictObject({
  cursor: createCursorSchema(instantSchema, idSchema),
});

const selectComingSessions = ({ db, clock }, host, condition) =>
  db
    .select({ event: events, courseCode: courses.code, courseTitle: courses.title })
    .from(events)
    .leftJoin(courses, eq(courses.id, events.courseId))
    .where(
      and(
        eq(events.hostId, host.id),
        not(events.isArchived),
        isNull(events.endedAt),
        or(gt(events.endAt, clock.now()), isNotNull(events.openedAt)),
        condition
      )
    )
    .orderBy(events.startAt, events.id);

const serializeSession = ({ event, ...course }, host) =>
  serializeEvent(
    { ...event, ...course, hostLegalName: host.legalName, hostPreferredName: host.preferredName },
    host.language
  );

/** Returns a page of the sessions that `host` has ahead, cancelled ones included. */
export async function listHostedSessions(context, host, cursor) {
  const isAfterCursor =
    cursor && sql`(${events.startAt}, ${events.id}) > (${cursor[0]}, ${cursor[1]})`;
  return buildPage(await selectComingSessions(context, host, isAfterCursor).limit(PAGE_SIZE + 1), {
    pageSize: PAGE_SIZE,
    getSortKey: ({ event }) => [event.startAt, event.id],
    serializeRow: (row) => serializeSession(row, host),
  });
}

/** Returns the first `count` uncancelled sessions that `host` has ahead. */
export async function listNextHostedSessions(context, host, count) {
  const rows = await selectComingSessions(context, host, isNull(events.cancelledAt)).limit(count);
  return rows.map((row) => serializeSession(row, host));
}
