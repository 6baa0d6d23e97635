import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isOverdue } from '@larkway/domain/deadlines';
import { listDeadlineReminders, listDueReminders } from '@larkway/domain/reminders';
import { HOUR_MS } from '@larkway/domain/time';
import fc from 'fast-check';

const DUE_AT = Date.parse('2027-03-16T12:00:00Z');
const DEADLINE = { id: 'essay', dueAt: DUE_AT, done: false };

test('a deadline is overdue only after its due time', () => {
  assert.deepEqual([isOverdue(DEADLINE, DUE_AT), isOverdue(DEADLINE, DUE_AT + 1)], [false, true]);
});

test('a done deadline is never overdue', () => {
  assert.equal(isOverdue({ ...DEADLINE, done: true }, DUE_AT + 1), false);
});

test('no reminder falls on the start of a grace period', () => {
  const reminders = listDeadlineReminders([{ ...DEADLINE, openedAt: DUE_AT - 72 * HOUR_MS }], 0);
  assert.deepEqual(
    reminders.map(({ leadHours }) => leadHours),
    [24]
  );
});

test('sweeps at any intervals under a day yield each reminder exactly once', () => {
  const intervalHours = fc.array(fc.integer({ min: 1, max: 23 }), {
    minLength: 100,
    maxLength: 100,
  });
  const property = fc.property(intervalHours, (intervals) => {
    let now = DUE_AT - 100 * HOUR_MS;
    const reminders = intervals.flatMap((hours) => {
      const after = now;
      now += hours * HOUR_MS;
      return listDueReminders([DEADLINE], after, now);
    });
    assert.deepEqual(
      reminders.map(({ leadHours }) => leadHours),
      [72, 24]
    );
  });
  fc.assert(property, { seed: 1 });
});
