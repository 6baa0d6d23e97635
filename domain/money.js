import { z } from 'zod';

// Amounts are integer cents in storage and arithmetic, and dollars only in the API and on screen.

const MAX_DOLLARS = 1_000_000;

export const convertDollarsToCents = (dollars) => Math.round(dollars * 100);
export const convertCentsToDollars = (cents) => cents / 100;

export const dollarsSchema = z
  .number('invalid_amount')
  .min(0, 'invalid_amount')
  .max(MAX_DOLLARS, 'invalid_amount')
  .refine(
    (dollars) => convertCentsToDollars(convertDollarsToCents(dollars)) === dollars,
    'invalid_amount'
  );
