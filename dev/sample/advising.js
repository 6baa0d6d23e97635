import { DAY_MS, toEpochMs } from '@larkway/domain/time';
import { eq } from 'drizzle-orm';
import { users as usersTable } from '../../server/features/accounts/tables.js';
import { activity } from '../../server/features/activity/tables.js';
import { applications } from '../../server/features/admissions/tables.js';
import { refreshProgress } from '../../server/features/advising/progress.js';
import { renewUserSchedule } from '../../server/features/deadlines/schedules.js';
import { deadlines } from '../../server/features/deadlines/tables.js';
import { runTransaction } from '../../server/platform/database/transaction.js';

const IDLE_DAYS_BY_NAME = { noah: 8, tyler: 12 };

/** Makes two applicants idle and one of them overdue. The API has no way to backdate either. */
export async function seedStuckApplicants({ context }, users) {
  const getInstant = (dayOffset) => new Date(toEpochMs(context.clock.now()) + dayOffset * DAY_MS);
  const deadline = await users.dana.api.post(`/applicants/${users.tyler.id}/deadlines`, {
    title: 'Finish your draft',
    linkType: 'application',
    dueAt: getInstant(1),
  });

  await runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await db
      .update(deadlines)
      .set({ dueAt: getInstant(-2) })
      .where(eq(deadlines.id, deadline.id));
    for (const [name, dayCount] of Object.entries(IDLE_DAYS_BY_NAME)) {
      const { id } = users[name];
      const createdAt = getInstant(-dayCount);
      await db.update(usersTable).set({ createdAt }).where(eq(usersTable.id, id));
      await db
        .update(applications)
        .set({ updatedAt: createdAt })
        .where(eq(applications.userId, id));
      await db.update(activity).set({ createdAt }).where(eq(activity.userId, id));
      await renewUserSchedule(transaction, id);
      await refreshProgress(transaction, [id]);
    }
  });
}
