import { z } from 'zod';
import { dayKeySchema, instantSchema } from './validation.js';

export const MAX_CALENDAR_RANGE_DAYS = 400;

const boundSchema = z
  .string()
  // A query string decodes the unescaped plus sign of an offset as a space.
  .transform((text) => text.replace(/ (\d\d:\d\d)$/, '+$1'))
  .pipe(z.union([instantSchema, dayKeySchema], 'invalid_date'));

/** Each bound is parsed to a Date if it is an instant, and stays a day key if it is a plain date. */
export const calendarRangeSchema = z.strictObject({ from: boundSchema, to: boundSchema });
