import { toEpochMs } from '@larkway/domain/time';
import { useIsOverdue } from '../Deadlines/useIsOverdue.js';
import { DEADLINE_TONE } from './eventPresentation.js';
import { useClockSelector } from './useClockSelector.js';

const STATUSES = {
  due: { name: 'due', tone: DEADLINE_TONE, icon: 'timer-sand' },
  overdue: { name: 'overdue', tone: 'danger', icon: 'alert-circle-outline' },
  done: { name: 'done', tone: 'success', icon: 'check-circle-outline' },
};

/** Returns the `{ name, tone, icon }` of a deadline's current status. */
export function useDeadlineStatus(deadline) {
  const dueAtMs = toEpochMs(deadline.dueAt);
  // Only which side of `dueAt` the clock is on matters, so the row renders once, as it passes.
  const roundedNow = useClockSelector((now) => (now > dueAtMs ? dueAtMs + 1 : dueAtMs));
  const isOverdue = useIsOverdue(deadline, roundedNow);
  if (deadline.done) return STATUSES.done;
  return isOverdue ? STATUSES.overdue : STATUSES.due;
}
