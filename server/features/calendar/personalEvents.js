import { getPeriodError, MAX_PERSONAL_EVENTS } from '@larkway/domain/events';
import { DEFAULT_LANGUAGE } from '@larkway/domain/languages';
import { and, eq, inArray } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import {
  ApiError,
  createNotFoundError,
  createValidationError,
  requireFound,
} from '../../platform/errors.js';
import { emitInvalidation, getUserRoom } from '../../platform/realtime/emit.js';
import { lockUser } from '../accounts/users.js';
import { events } from './tables.js';

// Every language falls back to the default one, so the owner reads what they typed.
const toTranslations = (text) => (text ? { [DEFAULT_LANGUAGE]: text } : null);

function toColumns({ title, note, ...period }) {
  return {
    ...period,
    ...(title !== undefined && { title: toTranslations(title) }),
    ...(note !== undefined && { note: toTranslations(note) }),
  };
}

const matchOwnEvents = (userId, eventIds) =>
  and(eq(events.ownerId, userId), inArray(events.id, eventIds));

const emitCalendarChange = (context, userId) =>
  emitInvalidation(context, [getUserRoom(userId)], ['Calendar', 'Dashboard']);

export const listOwnEvents = ({ db }, userId, eventIds) =>
  db.select().from(events).where(matchOwnEvents(userId, eventIds));

async function insertEvents(transaction, userId, rows) {
  const { db } = transaction;
  await lockUser(transaction, userId);
  const eventCount = await db.$count(events, eq(events.ownerId, userId));
  if (eventCount + rows.length > MAX_PERSONAL_EVENTS) {
    const message = `An account holds at most ${MAX_PERSONAL_EVENTS} personal events.`;
    throw new ApiError(409, 'too_many_events', message);
  }
  const insertedRows = await db
    .insert(events)
    .values(rows.map((row) => ({ ...row, kind: 'personal', ownerId: userId })))
    .returning({ id: events.id });
  emitCalendarChange(transaction, userId);
  return { eventIds: insertedRows.map(({ id }) => id) };
}

export const createEvent = (transaction, userId, fields) =>
  insertEvents(transaction, userId, [toColumns(fields)]);

const getPeriodKey = ({ startAt, endAt }) => `${startAt.getTime()}/${endAt.getTime()}`;

/** Skips a period that already has an event of this title, so that copying twice adds no duplicate. */
export async function copyEvent(transaction, userId, eventId, periods) {
  await lockUser(transaction, userId);
  const [event] = await listOwnEvents(transaction, userId, [eventId]);
  const { title, note } = requireFound(event);
  const existingCopies = await transaction.db
    .select()
    .from(events)
    .where(and(eq(events.ownerId, userId), eq(events.title, title)));
  const rowsByPeriod = new Map(
    periods.map((period) => [getPeriodKey(period), { ...period, title, note }])
  );
  for (const copy of existingCopies) rowsByPeriod.delete(getPeriodKey(copy));
  if (rowsByPeriod.size === 0) return { eventIds: [] };
  return insertEvents(transaction, userId, [...rowsByPeriod.values()]);
}

export function updateEvent(context, userId, eventId, changes) {
  return runTransaction(context, async (transaction) => {
    const [storedEvent] = await listOwnEvents(transaction, userId, [eventId]).for('no key update');
    const event = { ...requireFound(storedEvent), ...toColumns(changes) };
    const periodError = getPeriodError(event);
    if (periodError) throw createValidationError({ endAt: periodError });

    await transaction.db.update(events).set(event).where(eq(events.id, eventId));
    emitCalendarChange(transaction, userId);
    return event;
  });
}

export async function deleteEvent(context, userId, eventId) {
  const { rowCount } = await context.db.delete(events).where(matchOwnEvents(userId, [eventId]));
  if (rowCount === 0) throw createNotFoundError();
  emitCalendarChange(context, userId);
}
