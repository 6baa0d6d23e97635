import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const defineIdColumn = () => uuid().primaryKey().defaultRandom();

/** Has no default: every instant comes from the injected clock. */
export const defineInstantColumn = () => timestamp({ withTimezone: true, precision: 3 });
