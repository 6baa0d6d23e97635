import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { runTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/errors.js';
import { buildPage } from '../../platform/paging.js';
import { defineRateLimit } from '../../platform/rateLimits/limits.js';
import { users } from '../accounts/tables.js';
import { isOwnConversation } from './access.js';
import { deleteMessage, invalidateReports } from './deletion.js';
import { getPersonFields, messageFields, serializeMessage, serializePerson } from './records.js';
import { conversations, messages, reports } from './tables.js';

const PAGE_SIZE = 30;

const reportLimit = defineRateLimit({ name: 'message_report', maxCount: 30, windowSeconds: 3600 });
const senders = alias(users, 'senders');
const reporters = alias(users, 'reporters');
const isOpen = eq(reports.status, 'open');

/** Advisors neither see nor decide reports of their own messages. */
const isDecidableBy = (advisorId) => sql`${messages.senderId} is distinct from ${advisorId}`;

/** Reports someone else's message. Reporting it again returns the same report. */
export async function reportMessage(context, userId, { messageId, reason }) {
  const { db, clock } = context;
  await reportLimit.consume(context, userId);
  const [message] = await db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(
      and(
        eq(messages.id, messageId),
        ne(messages.senderId, userId),
        isNull(messages.deletedAt),
        isOwnConversation(db)
      )
    )
    .execute({ userId });
  requireFound(message);
  const [report] = await db
    .insert(reports)
    .values({ messageId, reporterId: userId, reason, createdAt: clock.now() })
    .onConflictDoUpdate({ target: [reports.messageId, reports.reporterId], set: { reason } })
    .returning({ id: reports.id, messageId: reports.messageId, reason: reports.reason });
  invalidateReports(context);
  return report;
}

const serializeReport = ({ message, sender, reporter, ...report }) => ({
  ...report,
  message: serializeMessage(message),
  sender: sender && serializePerson(sender),
  reporter: reporter && serializePerson(reporter),
});

/** Lists the open reports, the oldest first, each with its one message and none around it. */
export async function listReports({ db }, advisorId, { cursor }) {
  const followsCursor = cursor && sql`(${reports.createdAt}, ${reports.id}) > ${cursor}`;
  const rows = await db
    .select({
      id: reports.id,
      reason: reports.reason,
      createdAt: reports.createdAt,
      message: messageFields,
      sender: getPersonFields(senders),
      reporter: getPersonFields(reporters),
    })
    .from(reports)
    .innerJoin(messages, eq(messages.id, reports.messageId))
    .leftJoin(senders, eq(senders.id, messages.senderId))
    .leftJoin(reporters, eq(reporters.id, reports.reporterId))
    .where(and(isOpen, isDecidableBy(advisorId), followsCursor))
    .orderBy(reports.createdAt, reports.id)
    .limit(PAGE_SIZE + 1);
  return buildPage(rows, {
    pageSize: PAGE_SIZE,
    getSortKey: ({ createdAt, id }) => [createdAt, id],
    serializeRow: serializeReport,
  });
}

/** `status` is 'dismissed' or 'removed'. It applies to every open report of the same message. */
export function decideReport(context, advisorId, reportId, status) {
  return runTransaction(context, async (transaction) => {
    const [message] = await transaction.db
      .select(messageFields)
      .from(reports)
      .innerJoin(messages, eq(messages.id, reports.messageId))
      .where(and(eq(reports.id, reportId), isDecidableBy(advisorId)));
    const { rowCount } = await transaction.db
      .update(reports)
      .set({ status, decidedBy: advisorId })
      .where(and(eq(reports.messageId, requireFound(message).id), isOpen));
    if (rowCount === 0) throw new ApiError(409, 'report_decided', 'The report is already decided.');
    if (status === 'removed') await deleteMessage(transaction, message);
    invalidateReports(transaction);
  });
}
