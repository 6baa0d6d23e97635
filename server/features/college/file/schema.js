import { END_OF_DAY_MINUTE } from '@larkway/domain/deadlines';
import { z } from 'zod';
import {
  addressSchema,
  booleanSchema,
  createChoiceSchema,
  dateSchema,
  keySchema,
  textSchema,
  timeSchema,
  timeZoneSchema,
  tuitionSchema,
  urlSchema,
  weekdaySchema,
} from './values.js';

/** A field that is written without a value counts as absent. */
function createRecordSchema(shape) {
  const fields = Object.entries(shape).map(([name, schema]) => [
    name,
    z.preprocess((value) => value || undefined, schema),
  ]);
  const fieldNames = Object.keys(shape).join(', ');
  return z.strictObject(Object.fromEntries(fields), {
    error: ({ code }) =>
      code === 'unrecognized_keys'
        ? `is not one of the fields ${fieldNames}`
        : `must have the fields ${fieldNames}`,
  });
}

const createListSchema = (maxLength, shape) =>
  z
    .array(createRecordSchema(shape), 'must be a list, with "- " before each entry')
    .max(maxLength, `must have at most ${maxLength} entries`);

/** Plain text or `{ en, es }`, parsed to `{ en, es? }`. */
const translationsSchema = z
  .preprocess(
    (value) => (typeof value === 'string' ? { en: value } : value),
    createRecordSchema({ en: textSchema, es: textSchema.optional() })
  )
  .transform(({ en, es }) => (es ? { en, es } : { en }));

/** A YAML list or comma-separated text. */
const weekdaysSchema = z
  .preprocess(
    (value) => (typeof value === 'string' ? value.split(',') : value),
    z.array(weekdaySchema, 'must be a list of weekdays').min(1, 'must have at least one weekday')
  )
  .refine((days) => new Set(days).size === days.length, 'must name each weekday once');

const courseShape = {
  code: textSchema,
  title: translationsSchema,
  term: keySchema,
  instructor: addressSchema,
  meetings: createListSchema(7, {
    days: weekdaysSchema,
    start: timeSchema,
    end: timeSchema,
  }).default([]),
};

const programShape = {
  key: keySchema,
  name: translationsSchema,
  degree: translationsSchema,
  description: translationsSchema.optional(),
  tuition: tuitionSchema,
  documents: createListSchema(30, {
    type: keySchema,
    label: translationsSchema,
    guidance: translationsSchema,
    required: booleanSchema.default(true),
  }).default([]),
  courses: createListSchema(500, courseShape).default([]),
};

export const collegeFileSchema = createRecordSchema({
  name: textSchema,
  timeZone: timeZoneSchema,
  support: createRecordSchema({ email: addressSchema, phone: textSchema.optional() }),
  privacyUrl: urlSchema,
  terms: createListSchema(100, {
    key: keySchema,
    name: translationsSchema,
    start: dateSchema,
    end: dateSchema,
    applyBy: dateSchema.optional(),
  }),
  holidays: createListSchema(500, {
    name: translationsSchema,
    date: dateSchema,
    until: dateSchema.optional(),
  }).default([]),
  programs: createListSchema(200, programShape),
  aidChecklist: createListSchema(30, {
    key: keySchema,
    title: translationsSchema,
    document: keySchema.optional(),
  }).default([]),
  sessions: createListSchema(1000, {
    key: keySchema,
    kind: createChoiceSchema(['orientation', 'live']),
    title: translationsSchema,
    note: translationsSchema.optional(),
    term: keySchema,
    host: addressSchema,
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
  }).default([]),
  deadlines: createListSchema(5000, {
    key: keySchema,
    title: translationsSchema,
    term: keySchema,
    program: keySchema.optional(),
    task: createChoiceSchema(['application', 'document', 'aid', 'enrollment', 'course']),
    // The document type, aid checklist key or course code, according to `task`.
    item: textSchema.optional(),
    date: dateSchema,
    time: timeSchema.default(END_OF_DAY_MINUTE),
  }).default([]),
});
