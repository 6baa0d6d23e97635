import { emailSchema } from '@larkway/domain/accounts';
import { parseTypedDollars } from '@larkway/domain/aid';
import { dollarsSchema } from '@larkway/domain/money';
import { isValidTimeZone } from '@larkway/domain/time';
import { createRequiredTextSchema, dayKeySchema } from '@larkway/domain/validation';
import { z } from 'zod';

// The YAML parser yields every scalar as a string, so that "007", "No" and "1.10" stay as typed.

const MAX_TEXT_LENGTH = 1000;
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' '
  );
const BOOLEANS = new Map(Object.entries({ true: true, yes: true, false: false, no: false }));

const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<monthName>[a-z]+)\.? (?<day>\d\d?),? (?<year>\d{4})$/i,
  /^(?<day>\d\d?)[ -](?<monthName>[a-z]+)\.?[ -](?<year>\d{4})$/i,
];
const TIME_24_HOUR_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d)(?::00)?$/;
const TIME_12_HOUR_PATTERN = /^(0?[1-9]|1[0-2])(?::([0-5]\d)(?::00)?)?\s*([ap])\.?\s?m\.?$/i;

/** `parseValue(text)` returns undefined for text that does not match `description`. */
const defineScalar = (description, parseValue) =>
  z.string(`must be ${description}`).transform((text, refinement) => {
    const value = parseValue(text.trim().normalize());
    if (value === undefined) refinement.addIssue(`must be ${description}`);
    return value;
  });

/** Accepts a name of `names` or an abbreviation of at least three letters, in any case. */
function findNameIndex(names, text) {
  const index = names.findIndex((name) => name.startsWith(text.toLowerCase()));
  return text.length >= 3 && index >= 0 ? index : undefined;
}

function parseDate(text) {
  const match = DATE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return undefined;
  const { year, monthName, month = findNameIndex(MONTHS, monthName) + 1, day } = match.groups;
  const dayKey = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return dayKeySchema.safeParse(dayKey).data;
}

function parseTime(text) {
  const match = TIME_24_HOUR_PATTERN.exec(text) ?? TIME_12_HOUR_PATTERN.exec(text);
  if (!match) return undefined;
  const [, hour, minute = 0, period] = match;
  const periodOffset = period?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = period ? (Number(hour) % 12) + periodOffset : Number(hour);
  return hourOfDay * 60 + Number(minute);
}

// Intl also accepts abbreviations such as EST, which ignore daylight saving.
function parseTimeZone(text) {
  if (!/\/|^UTC$/i.test(text) || !isValidTimeZone(text)) return undefined;
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: text }).resolvedOptions();
  return timeZone.toLowerCase() === text.toLowerCase() ? timeZone : text;
}

export const keySchema = defineScalar(
  '1 to 60 letters, digits, - or _',
  (text) => text.match(/^[\p{L}\d_-]{1,60}$/u)?.[0]
);

const storableTextSchema = createRequiredTextSchema(MAX_TEXT_LENGTH);
export const textSchema = defineScalar(
  `text of 1 to ${MAX_TEXT_LENGTH} characters`,
  (text) => storableTextSchema.safeParse(text).data
);

export const addressSchema = defineScalar(
  'an email address',
  (text) => emailSchema.safeParse(text).data
);

export const urlSchema = defineScalar(
  'a URL that starts with https://',
  (text) => z.url({ protocol: /^https?$/ }).safeParse(text).data
);

export const booleanSchema = defineScalar('true or false', (text) =>
  BOOLEANS.get(text.toLowerCase())
);

export const createChoiceSchema = (choices) =>
  defineScalar(`one of ${choices.join(', ')}`, (text) =>
    choices.find((choice) => choice === text.toLowerCase())
  );

/** Parsed to a day key. 01/02/2030 is refused, because it can mean either month. */
export const dateSchema = defineScalar(
  'a date in year-month-day order, like 2030-01-31',
  parseDate
);

/** Parsed to the minute of the day. */
export const timeSchema = defineScalar('a time like 18:30 or 6:30 PM', parseTime);

/** Parsed to 0 for Sunday to 6 for Saturday. */
export const weekdaySchema = defineScalar('a weekday like mon or Monday', (text) =>
  findNameIndex(WEEKDAYS, text)
);

export const tuitionSchema = defineScalar(
  'dollars up to 1,000,000, like 4000 or $4,000.50',
  (text) => dollarsSchema.safeParse(parseTypedDollars(text)).data
);

export const timeZoneSchema = defineScalar('an IANA time zone like America/Chicago', parseTimeZone);
