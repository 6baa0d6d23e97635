import { JPEG_TYPE } from '@larkway/domain/documentFiles';
import { MINUTE_MS } from '@larkway/domain/time';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { createNotFoundError, requireFound } from '../../platform/errors.js';
import { recordActivity } from '../activity/service.js';
import { activity } from '../activity/tables.js';
import { enqueuePhotoTask } from './decoding/decodeQueue.js';
import { renderPdfPage } from './decoding/pdfs.js';
import { scalePhoto } from './decoding/photos.js';
import { downloadLimit } from './limits.js';
import { getVisibleDocument } from './records.js';
import { DOCUMENT_FILE_NAME, getPageFileName, THUMBNAIL_FILE_NAME } from './storedFiles.js';

// FILES_DIR may lie below a dot directory.
const SEND_OPTIONS = { cacheControl: false, dotfiles: 'allow' };
const PAGE_EDGE_PIXELS = { small: 480, full: 1800 };

export const pageQuerySchema = z.strictObject({
  size: z.enum(Object.keys(PAGE_EDGE_PIXELS)).default('full'),
});

/** Records that staff looked at a document. Its pages and refetches within a minute are one view. */
export async function recordStaffView(context, viewer, { id, userId, requirementId }) {
  if (viewer.id === userId) return;
  const entry = {
    userId,
    actorId: viewer.id,
    action: 'document_viewed',
    detail: { documentId: id, requirementId },
  };
  const isSameView = and(
    ...Object.entries(entry).map(([column, value]) => eq(activity[column], value)),
    gt(activity.createdAt, new Date(context.clock.now() - MINUTE_MS))
  );
  if ((await context.db.$count(activity, isSameView)) === 0) await recordActivity(context, entry);
}

async function getStoredDocument(context, { user, params }) {
  await downloadLimit.consume(context, user.id);
  const document = await getVisibleDocument(context, user, params.id);
  return requireFound(document.fileKey && document);
}

export async function sendDocumentFile(context, req, res) {
  const document = await getStoredDocument(context, req);
  await recordStaffView(context, req.user, document);
  res.attachment(document.fileName).type(document.mimeType);
  res.sendFile(context.files.getPath(document.fileKey, DOCUMENT_FILE_NAME), SEND_OPTIONS);
}

export async function sendThumbnail(context, req, res) {
  const { fileKey } = await getStoredDocument(context, req);
  res.sendFile(context.files.getPath(fileKey, THUMBNAIL_FILE_NAME), SEND_OPTIONS);
}

/** Sends one page as a JPEG. A full-size photo is sent as stored; the rest is rendered on demand. */
export async function sendPage(context, req, res) {
  const document = await getStoredDocument(context, req);
  const pageNumber = Number(req.params.pageNumber);
  if (!Number.isInteger(pageNumber) || pageNumber < 1 || pageNumber > document.pageCount) {
    throw createNotFoundError();
  }
  await recordStaffView(context, req.user, document);

  const { fileKey, photos } = document;
  const name = photos ? getPageFileName(pageNumber) : DOCUMENT_FILE_NAME;
  const path = context.files.getPath(fileKey, name);
  if (photos && req.query.size === 'full') {
    res.sendFile(path, SEND_OPTIONS);
    return;
  }
  const edgePixels = PAGE_EDGE_PIXELS[req.query.size];
  const jpeg = photos
    ? await enqueuePhotoTask(() => scalePhoto(path, edgePixels))
    : await renderPdfPage(path, pageNumber, edgePixels);
  res.type(JPEG_TYPE).send(jpeg);
}
