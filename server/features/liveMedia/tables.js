import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../platform/database/columns.js';

/** Names the server that forwards each live room's media. */
export const mediaLeases = pgTable('media_leases', {
  liveRoomId: uuid().primaryKey(),
  serverId: uuid().notNull(),
  expiresAt: defineInstantColumn().notNull(),
});
