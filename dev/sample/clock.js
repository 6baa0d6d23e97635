import { END_OF_DAY_MINUTE } from '@larkway/domain/deadlines';
import { addDaysToKey, DAY_MS, getDayKey, resolveWallClock } from '@larkway/domain/time';
import { getCollege } from '../../server/features/college/service.js';

/** Returns 23:59 in the college's zone, `dayOffset` days from today. */
export async function getEndOfDay({ context }, dayOffset) {
  const { timeZone } = await getCollege(context);
  const dayKey = addDaysToKey(getDayKey(context.clock.now(), timeZone), dayOffset);
  return resolveWallClock(dayKey, END_OF_DAY_MINUTE, timeZone);
}

/** Runs `action` with the server's clock `dayCount` days behind, so that its records are dated then. */
export async function runInPast({ context }, dayCount, action) {
  const { clock } = context;
  context.clock = { now: () => new Date(clock.now() - dayCount * DAY_MS) };
  try {
    return await action();
  } finally {
    context.clock = clock;
  }
}
