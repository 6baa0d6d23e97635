import { localizeText } from '@larkway/domain/languages';
import { and, gt, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import { selectJsonRecord } from '../../platform/database/facts.js';
import { matchVisibleEvents } from '../calendar/audience.js';
import { events } from '../calendar/tables.js';

const selectNextSession = (db) =>
  db
    .select()
    .from(events)
    .where(
      and(
        matchVisibleEvents(db, sql.placeholder('userId')),
        // Unlike the `or` below, this bound lets the indexes skip past events.
        gt(events.endAt, sql.placeholder('from')),
        or(gt(events.endAt, sql.placeholder('now')), isNotNull(events.openedAt)),
        // Every other kind has a room. A test of `liveRoomId` would scan that column's whole index.
        ne(events.kind, 'personal'),
        isNull(events.cancelledAt),
        isNull(events.endedAt)
      )
    )
    .orderBy(events.startAt)
    .limit(1)
    .as('next_session');

/** Parameters: `userId`, `now`, and `from`, the earliest `endAt` of a session that is still open. */
export const nextSessionFacts = {
  nextSession(db) {
    const session = selectNextSession(db);
    const { id, kind, title, startAt, endAt, liveRoomId, openedAt } = session;
    return db
      .select(selectJsonRecord({ id, kind, title, startAt, endAt, liveRoomId, openedAt }))
      .from(session);
  },
};

export const serializeNextSession = (session, language) => ({
  ...session,
  title: localizeText(session.title, language),
  startAt: new Date(session.startAt),
  endAt: new Date(session.endAt),
  openedAt: session.openedAt && new Date(session.openedAt),
});
