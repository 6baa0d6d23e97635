import { isOverdue } from '@larkway/domain/deadlines';
import { DAY_MS, toEpochMs } from '@larkway/domain/time';

export const URGENCIES = ['overdue', 'soon', 'later'];

const SOON_MS = 7 * DAY_MS;

function getGroupName(deadline, now) {
  if (deadline.done) return 'done';
  if (isOverdue(deadline, now)) return 'overdue';
  return toEpochMs(deadline.dueAt) - now <= SOON_MS ? 'soon' : 'later';
}

export function groupDeadlines(deadlines, now) {
  const groups = { overdue: [], soon: [], later: [], done: [] };
  for (const deadline of deadlines) groups[getGroupName(deadline, now)].push(deadline);
  return groups;
}
