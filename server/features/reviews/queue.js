import { queueFilterSchema } from '@larkway/domain/documents';
import { localizeText } from '@larkway/domain/languages';
import { idSchema, instantSchema } from '@larkway/domain/validation';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { ApiError } from '../../platform/errors.js';
import { buildPage, createCursorSchema } from '../../platform/paging.js';
import { users } from '../accounts/tables.js';
import { matchUserName } from '../accounts/users.js';
import { documentRequirements } from '../college/tables.js';
import { documents, isWaiting } from '../documents/tables.js';
import { claimDocument } from './decisions.js';
import { holderColumns, holders, matchLeaseHolder, serializeHolder } from './holders.js';

const PAGE_SIZE = 20;

export const queueQuerySchema = queueFilterSchema.extend({
  cursor: createCursorSchema(instantSchema, idSchema),
});

const matchQueue = ({ q, type, programId, resent, cursor }) =>
  and(
    isWaiting,
    q ? matchUserName(q) : undefined,
    type ? eq(documentRequirements.type, type) : undefined,
    programId && eq(documentRequirements.programId, programId),
    resent && documents.isResent,
    cursor && sql`(${documents.uploadedAt}, ${documents.id}) > (${cursor[0]}, ${cursor[1]})`
  );

const buildQueueQuery = (db, condition, now, limit) =>
  db
    .select({
      id: documents.id,
      userId: documents.userId,
      status: documents.status,
      pageCount: documents.pageCount,
      isResent: documents.isResent,
      uploadedAt: documents.uploadedAt,
      legalName: users.legalName,
      label: documentRequirements.label,
      holder: holderColumns,
    })
    .from(documents)
    .innerJoin(users, eq(users.id, documents.userId))
    .innerJoin(documentRequirements, eq(documentRequirements.id, documents.requirementId))
    .leftJoin(holders, matchLeaseHolder(now))
    .where(condition)
    .orderBy(documents.uploadedAt, documents.id)
    .limit(limit);

// With the limit as a parameter, PostgreSQL would plan the statement again on every call.
const selectFirstPage = definePreparedQuery('review_queue', (db) =>
  buildQueueQuery(db, isWaiting, sql.placeholder('now'), sql.raw(String(PAGE_SIZE + 1)))
);

/** Returns a page of the waiting documents that match `query`, longest wait first. */
export async function listQueue(context, query, language) {
  const now = context.clock.now();
  const rows = await (Object.values(query).some(Boolean)
    ? buildQueueQuery(context.db, matchQueue(query), now, PAGE_SIZE + 1)
    : selectFirstPage(context, { now }));
  return buildPage(rows, {
    pageSize: PAGE_SIZE,
    getSortKey: (row) => [row.uploadedAt, row.id],
    serializeRow: (row) => ({
      ...row,
      label: localizeText(row.label, language),
      holder: serializeHolder(row.holder),
    }),
  });
}

/** Claims the longest-waiting match of `filters` that no other advisor holds. Returns it, or null. */
export async function claimNextDocument(context, advisor, filters) {
  for (;;) {
    const now = context.clock.now();
    const isAvailable = or(
      isNull(documents.holderId),
      eq(documents.holderId, advisor.id),
      lte(documents.leaseExpiresAt, now)
    );
    const condition = and(matchQueue(filters), isAvailable);
    const [candidate] = await buildQueueQuery(context.db, condition, now, 1);
    if (!candidate) return null;
    try {
      return await claimDocument(context, advisor, candidate.id);
    } catch (error) {
      // A refusal means that the candidate was taken or removed since the query.
      if (!(error instanceof ApiError)) throw error;
    }
  }
}
