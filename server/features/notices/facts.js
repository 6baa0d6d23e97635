import { and, eq, isNull, sql } from 'drizzle-orm';
import { notices } from './tables.js';

export const noticeFacts = {
  unreadNoticeCount: (db) =>
    db
      .select({ value: sql`count(*)::int` })
      .from(notices)
      .where(and(eq(notices.userId, sql.placeholder('userId')), isNull(notices.readAt))),
};
