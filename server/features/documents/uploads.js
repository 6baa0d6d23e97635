import { buildFileName, uploadFieldsSchema } from '@larkway/domain/documentFiles';
import { isVolumeFullError } from '../../platform/files.js';
import { parseInput } from '../../platform/http/input.js';
import { runIdempotently } from '../idempotency/service.js';
import { assembleDocument } from './assembly.js';
import { getChecklistItem } from './checklist.js';
import { createDocumentError } from './errors.js';
import { uploadLimit } from './limits.js';
import { receiveMultipart } from './multipart.js';
import { getDocument, listVersions } from './records.js';
import { listSources } from './sources.js';
import { discardFiles, keepFiles, reserveFiles } from './storedFiles.js';
import { addVersion, modifyUserDocuments, recordDocumentChange } from './versions.js';

function insertUpload(context, { user, idempotencyKey }, columns) {
  return modifyUserDocuments(context, user.id, (transaction) =>
    runIdempotently(transaction, user.id, idempotencyKey, async () => {
      await keepFiles(transaction, columns.fileKey);
      const document = await addVersion(transaction, { ...columns, userId: user.id });
      await recordDocumentChange(transaction, user, 'document_uploaded', document);
      return { documentId: document.id };
    })
  );
}

async function storeUpload(context, req, fileKey) {
  const { fields, parts } = await receiveMultipart(context, req, fileKey);
  const { requirementId, fileName, ...layout } = parseInput(uploadFieldsSchema, fields);
  const { requirement } = await getChecklistItem(context, req.user.id, requirementId);
  const versions = await listVersions(context, req.user.id, requirementId);

  // A retry cannot be assembled again: the first attempt may have erased the pages that it carried.
  const uploadKey = req.get('idempotency-key');
  const storedVersion = versions.find((version) => version.uploadKey === uploadKey);
  if (storedVersion) return storedVersion;

  const sources = listSources(context, { ...layout, parts, versions });
  const fileColumns = await assembleDocument(context, fileKey, sources);
  const partName = sources.length === 1 && parts[0]?.originalname;
  const { documentId } = await insertUpload(context, req, {
    ...fileColumns,
    requirementId,
    uploadKey,
    fileKey,
    fileName: buildFileName(fileName || partName || requirement.type, fileColumns.mimeType),
    status: 'uploaded',
  });
  return getDocument(context, documentId);
}

/** Stores the multipart request `req` as a new version and returns its row. */
export async function uploadDocument(context, req) {
  await uploadLimit.consume(context, req.user.id);
  let fileKey;
  try {
    fileKey = await reserveFiles(context);
    return await storeUpload(context, req, fileKey);
  } catch (error) {
    if (!isVolumeFullError(error)) throw error;
    context.logger.error('Upload refused: the files volume is full');
    throw createDocumentError('storage_full');
  } finally {
    if (fileKey) await discardFiles(context, [fileKey]);
  }
}
