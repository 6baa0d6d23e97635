import { z } from 'zod';
import { LANGUAGES } from './languages.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  dayKeySchema,
  removeInvisibleCharacters,
} from './validation.js';

const MIN_AGE = 16;
const MIN_PHONE_DIGITS = 7;
const MAX_PHONE_DIGITS = 15;
const MAX_NAME_LENGTH = 120;
// Contact apps put Unicode dashes in a copied number.
const PHONE_PATTERN = /^[\d\s().+\-\u2010-\u2015]*$/;

/** Returns completed years between two day keys. A 29 February birthday counts from 1 March. */
function calculateAge(dob, today) {
  const yearDifference = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  return today.slice(5) < dob.slice(5) ? yearDifference - 1 : yearDifference;
}

function isValidPhone(phone) {
  const digitCount = phone.replace(/\D/g, '').length;
  return (
    PHONE_PATTERN.test(phone) && digitCount >= MIN_PHONE_DIGITS && digitCount <= MAX_PHONE_DIGITS
  );
}

const normalizeName = (name) => name.normalize().replace(/\s+/g, ' ');

/** `today` is the day key against which the minimum age is checked. */
export const createProfileSchema = (today) =>
  z.strictObject({
    legalName: createRequiredTextSchema(MAX_NAME_LENGTH).overwrite(normalizeName),
    dob: dayKeySchema.refine((dob) => calculateAge(dob, today) >= MIN_AGE, 'too_young'),
    phone: createTextSchema(40)
      .overwrite(removeInvisibleCharacters)
      .refine(isValidPhone, 'invalid_phone'),
    preferredName: createTextSchema(MAX_NAME_LENGTH).overwrite(normalizeName).nullish(),
  });

export const createUserUpdateSchema = (today) =>
  createProfileSchema(today)
    .extend({
      language: z.enum(LANGUAGES),
      notifyDeadlines: z.boolean(),
      notifyMessages: z.boolean(),
      notifyLiveSessions: z.boolean(),
    })
    .partial();

export const hasCompleteProfile = (user) => Boolean(user.legalName && user.dob && user.phone);
