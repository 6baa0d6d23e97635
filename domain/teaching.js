import { z } from 'zod';
import { getJoinState, getPeriodError, JOIN_WINDOW_MS, MAX_EVENT_TITLE_LENGTH } from './events.js';
import { DAY_MS, HOUR_MS, toEpochMs } from './time.js';
import { createRequiredTextSchema, idSchema, instantSchema } from './validation.js';

export const MAX_ADDED_SESSIONS_PER_COURSE = 200;
const MAX_SESSION_MS = 8 * HOUR_MS;
const MAX_LEAD_MS = 366 * DAY_MS;

/** A session can be moved or cancelled until it ends or someone enters its room. */
export const canChangeSession = (event, now) =>
  !event.openedAt && ['upcoming', 'open'].includes(getJoinState(event, now));

function getStartError({ startAt }, now) {
  const leadMs = toEpochMs(startAt) - toEpochMs(now);
  // The allowance lets an instructor start a session "now".
  if (leadMs < -JOIN_WINDOW_MS) return 'session_in_past';
  return leadMs > MAX_LEAD_MS ? 'session_too_far_ahead' : null;
}

const getEndError = (period) =>
  toEpochMs(period.endAt) - toEpochMs(period.startAt) > MAX_SESSION_MS
    ? 'session_too_long'
    : getPeriodError(period);

const createPeriodSchema = (fields, now) =>
  z
    .strictObject({ ...fields, startAt: instantSchema, endAt: instantSchema })
    .superRefine((period, refinement) => {
      const errors = { startAt: getStartError(period, now), endAt: getEndError(period) };
      for (const [name, message] of Object.entries(errors)) {
        if (message) refinement.addIssue({ code: 'custom', path: [name], message });
      }
    });

export const createSessionMoveSchema = (now) => createPeriodSchema({}, now);

export const createSessionSchema = (now) =>
  createPeriodSchema(
    { courseId: idSchema, title: createRequiredTextSchema(MAX_EVENT_TITLE_LENGTH) },
    now
  );
