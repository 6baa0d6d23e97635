import { z } from 'zod';
import { LANGUAGES } from './languages.js';
import { removeInvisibleCharacters } from './validation.js';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .overwrite(removeInvisibleCharacters)
  .trim()
  .toLowerCase()
  .max(254, 'too_long')
  .check(z.email('invalid_email'));

// Keyboards encode accented letters differently; NFC makes the same password hash the same.
const passwordSchema = z.string().normalize().max(MAX_PASSWORD_LENGTH, 'password_too_long');
const currentPasswordSchema = passwordSchema.min(1, 'required');
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, 'password_too_short');

const codeSchema = z
  .string()
  .overwrite((code) => removeInvisibleCharacters(code).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'invalid_code_format');

export const registrationSchema = z.strictObject({
  email: emailSchema,
  password: newPasswordSchema,
  language: z.enum(LANGUAGES).optional(),
});
export const loginSchema = z.strictObject({ email: emailSchema, password: currentPasswordSchema });
export const refreshSchema = z.strictObject({ refreshToken: z.string().min(1).max(1000) });
export const emailConfirmationSchema = z.strictObject({ code: codeSchema });
export const resetRequestSchema = z.strictObject({ email: emailSchema });
export const passwordResetSchema = z.strictObject({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
  dob: z.iso.date('invalid_date').optional(),
});
export const invitationSchema = registrationSchema.extend({ code: codeSchema });
export const emailChangeSchema = z.strictObject({
  email: emailSchema,
  password: currentPasswordSchema,
});
export const passwordChangeSchema = z.strictObject({
  password: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export const accountDeletionSchema = z.strictObject({ password: currentPasswordSchema });
