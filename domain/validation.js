import { z } from 'zod';

// A schema's error message is a snake_case code. The app translates it as `validation.<code>`.

const ERROR_CODE_PATTERN = /^[a-z]+(_[a-z]+)*$/;
// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

const hasSupportedYear = (isoString) => {
  const year = Number(isoString.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
};

/** Contact and mail apps add zero-width spaces and direction marks to copied text. */
export const removeInvisibleCharacters = (text) => text.replace(INVISIBLE_CHARACTER_PATTERN, '');

/** Trimmed text of at most `maxLength` characters, possibly empty. */
export const createTextSchema = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength, 'too_long')
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'invalid_character');

export const createRequiredTextSchema = (maxLength) =>
  createTextSchema(maxLength).min(1, 'required');

export const idSchema = z.uuid();

export const dayKeySchema = z.iso
  .date({ error: 'invalid_date', abort: true })
  .refine(hasSupportedYear, { error: 'invalid_date', abort: true });

/** An ISO 8601 timestamp with an offset, parsed to a Date. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'invalid_date' })
  .refine(hasSupportedYear, 'invalid_date')
  .transform((isoString) => new Date(isoString));

function getIssueCode(issue) {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  return ERROR_CODE_PATTERN.test(issue.message) ? issue.message : 'invalid';
}

function collectFieldErrors(issues) {
  const entries = issues.flatMap((issue) =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map((key) => [[...issue.path, key].join('.'), 'unknown_field'])
      : [[issue.path.join('.') || 'input', getIssueCode(issue)]]
  );
  // Reversed so that the first issue of each field wins.
  return Object.fromEntries(entries.reverse());
}

/** Returns `{ data }` when `input` matches `schema`, else `{ fields }` with an error code per path. */
export function validateInput(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  return result.success
    ? { data: result.data }
    : { fields: collectFieldErrors(result.error.issues) };
}
