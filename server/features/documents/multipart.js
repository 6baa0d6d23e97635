import { randomUUID } from 'node:crypto';
import {
  FILE_HEADER_BYTES,
  MAX_DOCUMENT_BYTES,
  MAX_PHOTO_COUNT,
} from '@larkway/domain/documentFiles';
import multer from 'multer';
import { ApiError, createValidationError } from '../../platform/errors.js';
import { createDocumentError } from './errors.js';

const MAX_BODY_BYTES = MAX_DOCUMENT_BYTES + 64 * 1024;
const LIMITS = { files: MAX_PHOTO_COUNT, fields: 10, fieldSize: 4096, fieldNestingDepth: 0 };
const DRAIN_TIMEOUT_MS = 5000;

function convertParserError(error) {
  if (error instanceof ApiError || error.syscall) return error;
  if (error.code === 'LIMIT_FILE_COUNT') return createDocumentError('too_many_photos');
  return error.field
    ? createValidationError({ [error.field]: 'invalid' })
    : createDocumentError('upload_malformed');
}

/** A multer storage engine that enforces MAX_DOCUMENT_BYTES across all parts as they stream. */
function createStorageEngine(files, fileKey, onError) {
  let totalBytes = 0;

  async function storePart(stream) {
    const name = `part-${randomUUID()}`;
    const part = { path: files.getPath(fileKey, name), sizeBytes: 0, header: '' };
    async function* measureChunks() {
      for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
        totalBytes += chunk.length;
        if (totalBytes > MAX_DOCUMENT_BYTES) throw createDocumentError('file_too_large');
        part.sizeBytes += chunk.length;
        part.header += chunk.toString('latin1', 0, FILE_HEADER_BYTES - part.header.length);
        yield chunk;
      }
    }
    await files.writeFile(fileKey, name, measureChunks());
    return part;
  }

  return {
    _handleFile(req, file, callback) {
      storePart(file.stream).then(
        (part) => callback(null, part),
        (error) => {
          // multer reports an error only after the whole body has arrived.
          onError(error);
          callback(error);
        }
      );
    },
    // The caller discards the whole directory.
    _removeFile: (req, file, callback) => callback(null),
  };
}

// Closing at once would reset the connection before the client has read the refusal.
function drainRequest(req) {
  req.resume();
  setTimeout(() => req.complete || req.destroy(), DRAIN_TIMEOUT_MS).unref();
}

/**
 * Streams the request's `file` parts into the directory `fileKey`.
 * Returns `{ fields, parts }`, where a part is `{ path, sizeBytes, header, originalname }`.
 */
export async function receiveMultipart({ files }, req, fileKey) {
  // multer would wait forever for the events of a request that is already closed.
  if (req.destroyed) throw createDocumentError('upload_malformed');
  try {
    if (Number(req.get('content-length')) > MAX_BODY_BYTES) {
      throw createDocumentError('file_too_large');
    }
    await new Promise((resolve, reject) => {
      const storage = createStorageEngine(files, fileKey, reject);
      const parseBody = multer({ storage, limits: LIMITS, defParamCharset: 'utf8' }).array('file');
      parseBody(req, req.res, (error) => (error ? reject(error) : resolve()));
    });
  } catch (error) {
    drainRequest(req);
    throw convertParserError(error);
  }
  // The wait for a decode slot must not count as an inactive connection.
  req.setTimeout(0);
  return { fields: { ...req.body }, parts: req.files ?? [] };
}
