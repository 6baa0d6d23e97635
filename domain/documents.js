import { z } from 'zod';
import { MAX_PDF_PAGES } from './documentFiles.js';
import { MINUTE_MS, SECOND_MS, toEpochMs } from './time.js';
import { createTextSchema, idSchema } from './validation.js';

export const DOCUMENT_STATUSES = ['uploaded', 'under_review', 'accepted', 'rejected'];
export const REJECT_CODES = [
  'cut_off',
  'hard_to_read',
  'expired',
  'pages_missing',
  'name_differs',
  'wrong_document',
  'other',
];
export const MAX_REJECT_REASON_LENGTH = 500;
export const UNDO_WINDOW_MS = 30 * SECOND_MS;
export const LEASE_DURATION_MS = 15 * MINUTE_MS;

// A checklist item is `{ requirement, status, document }`; its status is 'missing' without a document.

export const needsUpload = (item) => ['missing', 'rejected'].includes(item.status);

export const isDecided = (document) => ['accepted', 'rejected'].includes(document.status);

/** Returns the required checklist items that are not accepted, which block enrollment. */
export const listBlockingItems = (items) =>
  items.filter((item) => item.requirement.required && item.status !== 'accepted');

/** Returns the id of the advisor whose lease on `document` has not expired, or null. */
export const getLeaseHolderId = ({ holderId, leaseExpiresAt }, now) =>
  holderId && toEpochMs(leaseExpiresAt) > toEpochMs(now) ? holderId : null;

/** Reopening is an Undo when the advisor who decided does it within UNDO_WINDOW_MS. */
export const isUndo = (document, advisorId, now) =>
  document.deciderId === advisorId &&
  toEpochMs(now) - toEpochMs(document.decidedAt) <= UNDO_WINDOW_MS;

/** Returns `{ pageNumber, advice }` for each doubtful photo of a document that awaits a decision. */
export function listPhotoAdvice(document) {
  if (!document?.photos || isDecided(document)) return [];
  return document.photos
    .map(({ advice }, index) => ({ pageNumber: index + 1, advice }))
    .filter(({ advice }) => advice);
}

/** Returns the page numbers to retake while the other photos carry over. Empty means start afresh. */
export function listRetakePageNumbers(document) {
  if (!document?.photos) return [];
  return document.status === 'rejected'
    ? document.rejectedPages
    : listPhotoAdvice(document).map(({ pageNumber }) => pageNumber);
}

/** Returns `{ kind, at, document }` entries, newest first, for `versions` in that order. */
export const listHistoryEntries = (versions) =>
  versions.flatMap((document) =>
    [
      { kind: document.removal, at: document.removedAt },
      { kind: document.isReceived ? 'received' : document.status, at: document.decidedAt },
      { kind: 'under_review', at: document.reviewStartedAt },
      { kind: 'uploaded', at: !document.isReceived && document.uploadedAt },
    ]
      .filter(({ kind, at }) => at && kind !== 'replaced')
      .map((entry) => ({ ...entry, document }))
  );

const hasRejectReason = ({ rejectCode, rejectReason }) =>
  Boolean(rejectReason) || (Boolean(rejectCode) && rejectCode !== 'other');

/** `rejectCode` is a preset that the app translates; `rejectReason` is the advisor's own text. */
export const documentDecisionSchema = z
  .strictObject({
    status: z.enum(['accepted', 'rejected']),
    rejectCode: z.enum(REJECT_CODES).nullish(),
    rejectReason: createTextSchema(MAX_REJECT_REASON_LENGTH).nullish(),
    rejectedPages: z.array(z.int().min(1).max(MAX_PDF_PAGES)).max(MAX_PDF_PAGES).optional(),
  })
  .refine((decision) => decision.status === 'accepted' || hasRejectReason(decision), {
    path: ['rejectReason'],
    error: 'required',
  });

export const queueFilterSchema = z.strictObject({
  q: createTextSchema(100).optional(),
  type: createTextSchema(100).optional(),
  programId: idSchema.optional(),
  resent: z.literal('true').optional(),
});
