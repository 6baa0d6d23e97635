import { z } from 'zod';
import { createTextSchema, idSchema } from './validation.js';

export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PDF_PAGES = 200;
export const MAX_FILE_NAME_LENGTH = 255;
export const PDF_TYPE = 'application/pdf';
export const JPEG_TYPE = 'image/jpeg';
export const PNG_TYPE = 'image/png';

const PDF_SIGNATURE = '%PDF-';
/** A PDF's signature may start anywhere in the first 1,024 bytes. */
export const FILE_HEADER_BYTES = 1023 + PDF_SIGNATURE.length;

const HEIC_PATTERN = /^.{4}ftyp(hei|hev|mif1|msf1)/s;
const EXTENSIONS = { [PDF_TYPE]: ['pdf'], [JPEG_TYPE]: ['jpg', 'jpeg'], [PNG_TYPE]: ['png'] };

function detectMimeType(header) {
  if (header.startsWith('\xff\xd8\xff')) return JPEG_TYPE;
  if (header.startsWith('\x89PNG\r\n\x1a\n')) return PNG_TYPE;
  return header.includes(PDF_SIGNATURE) ? PDF_TYPE : null;
}

/**
 * Returns `{ mimeType }` for an allowed file, else `{ errorCode }`.
 * `header` holds the first FILE_HEADER_BYTES of the file, one character per byte.
 */
export function checkFile({ header, sizeBytes }) {
  if (sizeBytes === 0) return { errorCode: 'file_empty' };
  if (sizeBytes > MAX_DOCUMENT_BYTES) return { errorCode: 'file_too_large' };
  if (HEIC_PATTERN.test(header)) return { errorCode: 'file_heic' };
  const mimeType = detectMimeType(header);
  return mimeType ? { mimeType } : { errorCode: 'file_type_unsupported' };
}

export const sumSizeBytes = (files) =>
  files.reduce((total, file) => total + (file.sizeBytes ?? 0), 0);

/** Returns `name` on one line, without directories, and with an extension that matches `mimeType`. */
export function buildFileName(name, mimeType) {
  const baseName = (name ?? '').split(/[/\\]/).at(-1);
  const cleanName = baseName.replace(/[^ -~\xa0-\uffff]|[\u202a-\u202e\u2066-\u2069]/g, '').trim();
  const [, stem, extension] = cleanName.match(/^(.*?)(?:\.(pdf|jpe?g|png))?$/is);
  const allowedExtensions = EXTENSIONS[mimeType];
  const isCorrect = allowedExtensions.includes(extension?.toLowerCase());
  return `${stem || 'document'}.${isCorrect ? extension : allowedExtensions[0]}`;
}

function parseJsonField(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

const pageSchema = z.strictObject({
  rotation: z.literal([0, 90, 180, 270]).default(0),
  carriedPage: z.int().min(1).max(MAX_PHOTO_COUNT).optional(),
});

/**
 * The text fields of an upload. `pages` is JSON that lists the photos in order: an entry takes page
 * `carriedPage` of the version `carryFromId`, or else the next `file` part, turned clockwise.
 */
export const uploadFieldsSchema = z.strictObject({
  requirementId: idSchema,
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH).optional(),
  carryFromId: idSchema.optional(),
  pages: z.preprocess(parseJsonField, z.array(pageSchema).min(1).max(MAX_PHOTO_COUNT)).optional(),
});
