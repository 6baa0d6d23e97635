import { localizeText } from '@larkway/domain/languages';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { requireFound } from '../../platform/errors.js';
import { documents } from './tables.js';

/** Returns the Document record of a row: all but the columns that only staff may see. */
export function serializeDocument({ holderId, leaseExpiresAt, deciderId, isRequested, ...record }) {
  return record;
}

export const documentColumns = serializeDocument(getTableColumns(documents));

export const serializeRequirement = (
  { id, programId, type, label, guidance, required },
  language
) => ({
  id,
  programId,
  type,
  label: localizeText(label, language),
  guidance: localizeText(guidance, language),
  required,
});

export async function getDocument({ db }, documentId) {
  const [document] = await db.select().from(documents).where(eq(documents.id, documentId));
  return requireFound(document);
}

/** Returns the row if `user` is its owner or an advisor, and throws a 404 otherwise. */
export async function getVisibleDocument(context, user, documentId) {
  const document = await getDocument(context, documentId);
  return requireFound((user.role === 'advisor' || user.id === document.userId) && document);
}

/** Returns the user's rows for a requirement, newest first. */
export const listVersions = ({ db }, userId, requirementId) =>
  db
    .select()
    .from(documents)
    .where(and(eq(documents.userId, userId), eq(documents.requirementId, requirementId)))
    .orderBy(desc(documents.version));
