import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@larkway/domain/time';
import { eq, inArray, lte } from 'drizzle-orm';
import { runAfterCommit, runTransaction } from '../../platform/database/transaction.js';
import { createDocumentError } from './errors.js';
import { unreferencedFiles } from './tables.js';

// A file key is always in `documents` or in `unreferenced_files`, and moves between them inside a
// transaction. Only keys in the second are ever erased, so no crash or race loses a document's bytes.

const RESERVATION_MS = HOUR_MS;
const ERASE_BATCH_SIZE = 500;

export const DOCUMENT_FILE_NAME = 'document';
export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';
export const getPageFileName = (pageNumber) => `page-${pageNumber}.jpg`;

/** Creates a directory for an upload and returns its key. It is swept unless `keepFiles` commits. */
export async function reserveFiles({ db, files, clock }) {
  const fileKey = randomUUID();
  const eraseAt = new Date(clock.now().getTime() + RESERVATION_MS);
  await db.insert(unreferencedFiles).values({ fileKey, eraseAt });
  await files.createDirectory(fileKey);
  return fileKey;
}

export async function keepFiles({ db }, fileKey) {
  const { rowCount } = await db
    .delete(unreferencedFiles)
    .where(eq(unreferencedFiles.fileKey, fileKey));
  if (rowCount === 0) throw createDocumentError('upload_expired');
}

function eraseUnreferencedFiles(context, condition) {
  return runTransaction(context, async ({ db, files }) => {
    const rows = await db
      .select()
      .from(unreferencedFiles)
      .where(condition)
      .limit(ERASE_BATCH_SIZE)
      .for('update', { skipLocked: true });
    for (const { fileKey } of rows) {
      await files.removeDirectory(fileKey);
      await db.delete(unreferencedFiles).where(eq(unreferencedFiles.fileKey, fileKey));
    }
  });
}

/** Erases those of `fileKeys` that no document refers to. After a failure, the sweep does it. */
export const discardFiles = (context, fileKeys) =>
  eraseUnreferencedFiles(context, inArray(unreferencedFiles.fileKey, fileKeys)).catch((error) =>
    context.logger.warn({ error }, 'Erasing files failed and will be retried')
  );

/** Erases the bytes of `documents` once the transaction that drops their references has committed. */
export async function releaseFiles(transaction, documents) {
  const fileKeys = documents.map((document) => document.fileKey).filter(Boolean);
  if (fileKeys.length === 0) return;
  const eraseAt = transaction.clock.now();
  await transaction.db
    .insert(unreferencedFiles)
    .values(fileKeys.map((fileKey) => ({ fileKey, eraseAt })));
  runAfterCommit(transaction, (context) => discardFiles(context, fileKeys));
}

export const sweepUnreferencedFiles = (context) =>
  eraseUnreferencedFiles(context, lte(unreferencedFiles.eraseAt, context.clock.now()));
