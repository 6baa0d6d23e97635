import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@larkway/domain/time';
import { and, eq, isNull } from 'drizzle-orm';
import { requireFound } from '../../platform/errors.js';
import { defineRateLimit } from '../../platform/rateLimits/limits.js';
import { users } from '../accounts/tables.js';
import { userColumns } from '../accounts/users.js';
import { getCollege } from '../college/service.js';
import { loadCalendar } from './calendar.js';
import { formatICalendar } from './icalendar.js';
import { calendarFeeds } from './tables.js';

const TOKEN_BYTES = 24;
const TOKEN_PATTERN = /^[\w-]{32}$/;
const PAST_RANGE_MS = 90 * DAY_MS;
const FUTURE_RANGE_MS = 365 * DAY_MS;

const feedLimit = defineRateLimit({ name: 'calendar_feed', maxCount: 60, windowSeconds: 3600 });

/** Returns `{ url }`, which is null while the user has no feed. */
export async function getFeed({ db, config }, userId) {
  const [feed] = await db.select().from(calendarFeeds).where(eq(calendarFeeds.userId, userId));
  return { url: feed ? `${config.publicUrl}/calendar/feeds/${feed.token}/larkway.ics` : null };
}

/** Keeps an existing address, so that a repeated request breaks no subscription. */
export async function createFeed(context, userId) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await context.db.insert(calendarFeeds).values({ userId, token }).onConflictDoNothing();
  return getFeed(context, userId);
}

export const revokeFeed = ({ db }, userId) =>
  db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));

async function findFeedUser({ db }, token) {
  if (!TOKEN_PATTERN.test(token)) return undefined;
  const [user] = await db
    .select(userColumns)
    .from(calendarFeeds)
    .innerJoin(users, eq(users.id, calendarFeeds.userId))
    .where(and(eq(calendarFeeds.token, token), isNull(users.deactivatedAt)));
  return user;
}

/** Returns the iCalendar text of the feed with `token`, or throws a 404. */
export async function renderFeed(context, token) {
  const user = requireFound(await findFeedUser(context, token));
  await feedLimit.consume(context, token);
  const now = context.clock.now();
  const calendar = await loadCalendar(context, user, {
    from: new Date(now.getTime() - PAST_RANGE_MS),
    to: new Date(now.getTime() + FUTURE_RANGE_MS),
  });
  const { name } = await getCollege(context);
  return formatICalendar(calendar, { name, language: user.language, now });
}
