import { isShortNotice, listDueReminders } from '@larkway/domain/reminders';
import { toEpochMs } from '@larkway/domain/time';
import { createNotices } from '../notices/service.js';

/** Lists the announcements and reminders of `undoneDeadlines` for the period from `after` to `now`. */
export function listDueNotices(userId, undoneDeadlines, after, now) {
  const buildNotice = ({ id, title, dueAt, link }, fields) => ({
    ...fields,
    userId,
    link,
    params: { deadlineId: id, title, dueAt },
  });
  const isRescheduled = ({ scheduledAt }) =>
    scheduledAt && toEpochMs(scheduledAt) > toEpochMs(after);

  const announcements = undoneDeadlines.filter(isRescheduled).map((deadline) =>
    buildNotice(deadline, {
      kind: 'deadline_set',
      key: `deadline/${deadline.id}/set/${toEpochMs(deadline.scheduledAt)}`,
      mailDelayMs: isShortNotice(deadline, now) ? 0 : undefined,
    })
  );
  const unchangedDeadlines = undoneDeadlines.filter((deadline) => !isRescheduled(deadline));
  const reminders = listDueReminders(unchangedDeadlines, after, now).map(({ deadline, key }) =>
    buildNotice(deadline, { kind: 'deadline_reminder', key, mailDelayMs: 0 })
  );
  return [...announcements, ...reminders];
}

/** Users who are due the same notice share one insert and one socket event. */
export async function createDueNotices(transaction, dueNotices) {
  const groups = new Map();
  for (const { userId, ...notice } of dueNotices) {
    const groupKey = `${notice.key}/${notice.params.dueAt}`;
    if (!groups.has(groupKey)) groups.set(groupKey, { notice, userIds: [] });
    groups.get(groupKey).userIds.push(userId);
  }
  for (const { notice, userIds } of groups.values()) {
    await createNotices(transaction, userIds, notice);
  }
}
