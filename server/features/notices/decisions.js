import { UNDO_WINDOW_MS } from '@larkway/domain/documents';
import { and, eq, max, sql } from 'drizzle-orm';
import { getUserRoom } from '../../platform/realtime/emit.js';
import { documentRequirements } from '../college/tables.js';
import { createNotices, invalidateNotices } from './service.js';
import { notices } from './tables.js';

const APPLICATION_LINKS = {
  application_offered: 'enrollment',
  application_declined: 'application',
};

const DOCUMENT_KINDS = {
  document_accepted: 'document_accepted',
  document_received: 'document_accepted',
  document_rejected: 'document_rejected',
  document_reopened: 'document_reopened',
};

/** Deletes the notice of an undone decision, and with it the pending mail. */
async function retractDocumentNotice(transaction, userId, documentId) {
  const { db } = transaction;
  const latestId = db
    .select({ id: max(notices.id) })
    .from(notices)
    .where(and(eq(notices.userId, userId), sql`${notices.params}->>'documentId' = ${documentId}`));
  await db.delete(notices).where(eq(notices.id, latestId));
  invalidateNotices(transaction, [getUserRoom(userId)]);
}

async function createDocumentNotice(transaction, userId, kind, { documentId, requirementId }) {
  const [{ label }] = await transaction.db
    .select({ label: documentRequirements.label })
    .from(documentRequirements)
    .where(eq(documentRequirements.id, requirementId));
  await createNotices(transaction, [userId], {
    kind,
    link: `documents/${requirementId}`,
    params: { documentId, title: label },
    mailDelayMs: UNDO_WINDOW_MS,
  });
}

export async function notifyOfDecision(transaction, { userId, action, detail }) {
  if (action in APPLICATION_LINKS) {
    const notice = { kind: action, link: APPLICATION_LINKS[action], mailDelayMs: 0 };
    await createNotices(transaction, [userId], notice);
  } else if (detail.isUndo) {
    await retractDocumentNotice(transaction, userId, detail.documentId);
  } else if (action in DOCUMENT_KINDS) {
    await createDocumentNotice(transaction, userId, DOCUMENT_KINDS[action], detail);
  }
}
