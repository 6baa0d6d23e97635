import { z } from 'zod';
import { findGif } from './gifs.js';
import { createRequiredTextSchema, idSchema } from './validation.js';

export const MESSAGE_KINDS = ['text', 'gif'];
export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGE_PAGE_SIZE = 40;
export const REPORT_REASONS = ['harassment', 'inappropriate', 'spam', 'safety', 'other'];

const MAX_CLIENT_ID_LENGTH = 100;

export const sequenceSchema = z.int32().min(0);

/** The `body` of a GIF message is the id of a GIF in the catalog. */
export const newMessageSchema = z
  .strictObject({
    conversationId: idSchema,
    clientId: createRequiredTextSchema(MAX_CLIENT_ID_LENGTH),
    kind: z.enum(MESSAGE_KINDS),
    body: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
  })
  .refine(({ kind, body }) => kind !== 'gif' || findGif(body), {
    path: ['body'],
    error: 'unknown_gif',
  });

export const messageDeletionSchema = z.strictObject({ messageId: idSchema });

/** A receipt covers every message of the conversation up to `sequence`. */
export const receiptSchema = z.strictObject({ conversationId: idSchema, sequence: sequenceSchema });

export const newReportSchema = z.strictObject({
  messageId: idSchema,
  reason: z.enum(REPORT_REASONS),
});
export const reportDecisionSchema = z.strictObject({ status: z.enum(['dismissed', 'removed']) });

/** Returns `{ status, readCount }`, where `status` is 'sent', 'delivered' or 'read'. */
export function getReceiptStatus(message, members) {
  const recipients = members.filter((member) => member.id !== message.senderId);
  const readCount = recipients.filter((member) => member.readSequence >= message.sequence).length;
  if (readCount > 0) return { status: 'read', readCount };

  const currentRecipients = recipients.filter((member) => !member.hasLeft);
  const isDelivered =
    currentRecipients.length > 0 &&
    currentRecipients.every((member) => member.deliveredSequence >= message.sequence);
  return { status: isDelivered ? 'delivered' : 'sent', readCount };
}
