import { MAX_DOCUMENT_BYTES, MAX_PDF_PAGES, MAX_PHOTO_COUNT } from '@larkway/domain/documentFiles';
import { ApiError } from '../../platform/errors.js';
import { DECODE_TIMEOUT_SECONDS, MAX_IMAGE_PIXELS, MAX_PROGRESSIVE_PIXELS } from './limits.js';

const RETRY_AFTER_SECONDS = 60;

const REFUSALS = {
  file_empty: [422, 'The file is empty.'],
  file_too_large: [413, `The document exceeds 10 MB (${MAX_DOCUMENT_BYTES} bytes).`],
  file_heic: [415, 'The file is a HEIC image. Send a PDF, JPG or PNG.'],
  file_type_unsupported: [415, 'The file is not a PDF, JPG or PNG.'],
  file_damaged: [422, 'The file is damaged or incomplete and cannot be decoded.'],
  file_too_complex: [422, `Decoding the file exceeded ${DECODE_TIMEOUT_SECONDS} s.`],
  image_too_large: [
    422,
    `The image exceeds ${MAX_IMAGE_PIXELS} pixels, or ${MAX_PROGRESSIVE_PIXELS} if progressive.`,
  ],
  pdf_needs_password: [422, 'The PDF needs a password to open.'],
  pdf_too_many_pages: [422, `The PDF exceeds ${MAX_PDF_PAGES} pages.`],
  pdf_not_alone: [422, 'A PDF cannot be combined with other files.'],
  too_many_photos: [422, `The document exceeds ${MAX_PHOTO_COUNT} photos.`],
  carried_pages_missing: [409, 'The version carryFromId has no such page to carry over.'],
  upload_malformed: [400, 'The request body is not complete multipart form data.'],
  upload_expired: [503, 'The upload took too long. Send it again.'],
  decoder_busy: [503, 'Too many files are waiting to be decoded. Retry later.'],
  storage_full: [507, 'The files volume is full. Nothing was stored. Retry later.'],
  document_accepted: [409, 'The document was already accepted.'],
  document_rejected: [409, 'The document was already rejected.'],
  document_replaced: [409, 'The document was replaced by a newer version.'],
  document_deleted: [409, 'The document was deleted.'],
  document_held: [409, 'Another advisor holds the document.'],
  document_undecided: [409, 'The document has no decision to reopen.'],
};

export function createDocumentError(code) {
  const [status, message] = REFUSALS[code];
  const error = new ApiError(status, code, message);
  if (status >= 500) error.retryAfterSeconds = RETRY_AFTER_SECONDS;
  return error;
}
