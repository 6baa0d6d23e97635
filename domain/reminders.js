import { HOUR_MS, toEpochMs } from './time.js';

const REMINDER_LEAD_HOURS = [72, 24];

/** A date that is set this late has already missed a reminder. */
export const isShortNotice = ({ dueAt }, now) =>
  toEpochMs(dueAt) - toEpochMs(now) <= REMINDER_LEAD_HOURS[0] * HOUR_MS;

/**
 * Returns the reminders of the undone `deadlines` that are later than `after`, earliest first, as
 * `{ key, deadline, leadHours, remindAt }`. `key` changes when the deadline moves. A grace period is
 * as long as the first lead time, so a reminder at a deadline's `openedAt` is omitted.
 */
export const listDeadlineReminders = (deadlines, after) =>
  deadlines
    .filter((deadline) => !deadline.done)
    .flatMap((deadline) =>
      REMINDER_LEAD_HOURS.map((leadHours) => {
        const remindAt = toEpochMs(deadline.dueAt) - leadHours * HOUR_MS;
        const key = `deadline/${deadline.id}/${leadHours}/${remindAt}`;
        return { key, deadline, leadHours, remindAt };
      })
    )
    .filter(({ remindAt }) => remindAt > toEpochMs(after))
    .filter(({ remindAt, deadline }) => remindAt > toEpochMs(deadline.openedAt ?? 0))
    .sort((a, b) => a.remindAt - b.remindAt);

/**
 * Returns the reminders to send for the period from `after` to `now`. After an outage that is only
 * the latest one of each deadline, and none for a deadline that has passed.
 */
export const listDueReminders = (deadlines, after, now) =>
  deadlines
    .filter(({ dueAt }) => toEpochMs(dueAt) > toEpochMs(now))
    .flatMap((deadline) =>
      listDeadlineReminders([deadline], after)
        .filter(({ remindAt }) => remindAt <= toEpochMs(now))
        .slice(-1)
    );
