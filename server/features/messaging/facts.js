import { sql } from 'drizzle-orm';
import { isOwnMembership } from './access.js';
import { selectUnreadCount } from './records.js';
import { conversationMembers } from './tables.js';

/** Takes the parameter `userId`. */
export const messageFacts = {
  unreadCount: (db) =>
    db
      .select({ value: sql`coalesce(sum(${selectUnreadCount(db)}), 0)::integer` })
      .from(conversationMembers)
      .where(isOwnMembership),
};
