import { z } from 'zod';
import { needsUpload } from './documents.js';
import { dollarsSchema } from './money.js';

export const AID_STATUSES = ['not_started', 'in_progress', 'awarded', 'denied'];

const TYPED_DOLLARS_PATTERN = /^\$?\s*(\d+|\d{1,3}(,\d{3})+)(\.\d{0,2})?$/;

export const isAidDecided = (status) => ['awarded', 'denied'].includes(status);

/** Returns null until an advisor has entered `aidCents`. */
export const calculateOutOfPocketCents = (tuitionCents, aidCents) =>
  aidCents === null ? null : Math.max(0, tuitionCents - aidCents);

/**
 * Returns the checklist in order, each item with `done` and, if it is a document, its `requirement`.
 * An item whose document is not among the program's `requirements` is left out.
 */
export const resolveAidItems = (items, requirements) =>
  items
    .flatMap((item) => {
      if (!item.documentType) return { ...item, requirement: null, done: Boolean(item.doneAt) };
      const requirement = requirements.find(({ type }) => type === item.documentType);
      return requirement ? { ...item, requirement, done: !needsUpload(requirement) } : [];
    })
    .sort((a, b) => a.sortIndex - b.sortIndex);

/** Aid is in progress from the first finished checklist item, or from the first estimate. */
export function resolveAidStatus({ status, aidCents }, items) {
  if (status && status !== 'not_started') return status;
  return aidCents !== null || items.some((item) => item.done) ? 'in_progress' : 'not_started';
}

/** Returns the validation code of an amount that contradicts `status`, else null. */
export function findAidAmountError(status, amount) {
  if (status === 'awarded' && amount === null) return 'award_needs_amount';
  return status === 'denied' && amount > 0 ? 'denied_with_amount' : null;
}

export const aidUpdateSchema = z
  .strictObject({
    status: z.enum(AID_STATUSES),
    tuitionCost: dollarsSchema,
    aidAmount: dollarsSchema.nullable(),
  })
  .partial();

/** Returns null for blank `text`, and NaN if it is not an amount such as "$4,500.50". */
export function parseTypedDollars(text) {
  if (text.trim() === '') return null;
  return TYPED_DOLLARS_PATTERN.test(text.trim()) ? Number(text.replace(/[$,\s]/g, '')) : NaN;
}

/** The advisor's form, whose amounts are text. */
export const aidFormSchema = aidUpdateSchema.extend({
  tuitionCost: z.preprocess(parseTypedDollars, aidUpdateSchema.shape.tuitionCost),
  aidAmount: z.preprocess(parseTypedDollars, aidUpdateSchema.shape.aidAmount),
});
