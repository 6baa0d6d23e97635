import {
  checkFile,
  JPEG_TYPE,
  MAX_DOCUMENT_BYTES,
  PDF_TYPE,
  sumSizeBytes,
} from '@larkway/domain/documentFiles';
import { createValidationError } from '../../platform/errors.js';
import { createDocumentError } from './errors.js';
import { getPageFileName } from './storedFiles.js';

function createUploadedSource(part) {
  const { mimeType, errorCode } = checkFile(part);
  if (errorCode) throw createDocumentError(errorCode);
  return { path: part.path, sizeBytes: part.sizeBytes, mimeType };
}

function createCarriedSource(files, version, pageNumber) {
  const photo = version?.fileKey && version.photos?.[pageNumber - 1];
  if (!photo) throw createDocumentError('carried_pages_missing');
  const path = files.getPath(version.fileKey, getPageFileName(pageNumber));
  return { path, sizeBytes: photo.sizeBytes, mimeType: JPEG_TYPE, isCarried: true };
}

/**
 * Returns the `{ path, sizeBytes, mimeType, rotation, isCarried }` of each file of an upload, in page
 * order. `versions` are the user's own versions of the requirement.
 */
export function listSources({ files }, { parts, pages, carryFromId, versions }) {
  const layout = pages ?? parts.map(() => ({ rotation: 0 }));
  if (layout.length === 0) throw createValidationError({ file: 'required' });
  if (layout.filter((page) => !page.carriedPage).length !== parts.length) {
    throw createValidationError({ pages: 'invalid' });
  }

  const carriedVersion = versions.find((version) => version.id === carryFromId);
  const uploadedSources = parts.map(createUploadedSource);
  const sources = layout.map(({ carriedPage, rotation }) => ({
    ...(carriedPage
      ? createCarriedSource(files, carriedVersion, carriedPage)
      : uploadedSources.shift()),
    rotation,
  }));

  if (sources.length > 1 && sources.some((source) => source.mimeType === PDF_TYPE)) {
    throw createDocumentError('pdf_not_alone');
  }
  if (sumSizeBytes(sources) > MAX_DOCUMENT_BYTES) throw createDocumentError('file_too_large');
  return sources;
}
