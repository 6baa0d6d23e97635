import { emailSchema } from '@larkway/domain/accounts';
import { dollarsSchema } from '@larkway/domain/money';
import { isValidTimeZone } from '@larkway/domain/time';
import { z } from 'zod';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const LAST_MINUTE_OF_DAY = 23 * 60 + 59;

const keySchema = z.string().regex(/^[\w-]{1,60}$/, 'must be 1 to 60 letters, digits, - or _');
const textSchema = z.string().trim().min(1).max(1000);
const dateSchema = z.iso.date('must be a date such as 2030-01-31');

/** Plain text or `{ en, es }`, parsed to `{ en, es? }`. */
const translationsSchema = z.preprocess(
  (value) => (typeof value === 'string' ? { en: value } : value),
  z.strictObject({ en: textSchema, es: textSchema.optional() })
);

/** A wall time, parsed to the minute of the day. */
const timeSchema = z
  .string()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'must be a time such as 18:30')
  .transform((time) => {
    const [hour, minute] = time.split(':').map(Number);
    return hour * 60 + minute;
  });

/** A weekday name, parsed to 0 for Sunday to 6 for Saturday. */
const weekdaySchema = z.enum(WEEKDAYS).transform((name) => WEEKDAYS.indexOf(name));

const createListSchema = (shape) => z.array(z.strictObject(shape)).default([]);

const programShape = {
  key: keySchema,
  name: translationsSchema,
  degree: translationsSchema,
  description: translationsSchema.optional(),
  tuition: dollarsSchema,
  documents: createListSchema({
    type: keySchema,
    label: translationsSchema,
    guidance: translationsSchema,
    required: z.boolean().default(true),
  }),
  courses: createListSchema({
    code: textSchema,
    title: translationsSchema,
    term: keySchema,
    instructor: emailSchema,
    meetings: createListSchema({
      days: z.array(weekdaySchema),
      start: timeSchema,
      end: timeSchema,
    }),
  }),
};

export const collegeFileSchema = z.strictObject({
  name: textSchema,
  timeZone: z.string().refine(isValidTimeZone, 'must be an IANA zone such as America/Chicago'),
  support: z.strictObject({ email: emailSchema, phone: textSchema.optional() }),
  privacyUrl: z.url({ protocol: /^https?$/ }),
  terms: createListSchema({
    key: keySchema,
    name: translationsSchema,
    start: dateSchema,
    end: dateSchema,
    applyBy: dateSchema.optional(),
  }),
  holidays: createListSchema({
    name: translationsSchema,
    date: dateSchema,
    until: dateSchema.optional(),
  }),
  programs: createListSchema(programShape),
  aidChecklist: createListSchema({
    key: keySchema,
    title: translationsSchema,
    document: keySchema.optional(),
  }),
  sessions: createListSchema({
    key: keySchema,
    kind: z.enum(['orientation', 'live']),
    title: translationsSchema,
    note: translationsSchema.optional(),
    term: keySchema,
    host: emailSchema,
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
  }),
  deadlines: createListSchema({
    key: keySchema,
    title: translationsSchema,
    term: keySchema,
    program: keySchema.optional(),
    task: z.enum(['application', 'document', 'aid', 'enrollment', 'course']),
    // The document type, aid checklist key or course code, according to `task`.
    item: textSchema.optional(),
    date: dateSchema,
    time: timeSchema.default(LAST_MINUTE_OF_DAY),
  }),
});
