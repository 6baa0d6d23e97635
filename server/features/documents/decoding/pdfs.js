import { MAX_PDF_PAGES } from '@larkway/domain/documentFiles';
import { MINUTE_MS, SECOND_MS } from '@larkway/domain/time';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { createDocumentError } from '../errors.js';
import { DECODE_CONCURRENCY, DECODE_TIMEOUT_SECONDS } from '../limits.js';

const RGBA_CHANNEL_COUNT = 4;

let pool;

// Callers hold a decode slot, so a task never waits for a thread and the timeout measures only work.
async function runWorkerTask(name, input) {
  pool ??= new Piscina({
    filename: new URL('./pdfWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: DECODE_CONCURRENCY,
    idleTimeout: MINUTE_MS,
  });
  const signal = AbortSignal.timeout(DECODE_TIMEOUT_SECONDS * SECOND_MS);
  const result = await pool.run(input, { name, signal }).catch((error) => {
    throw signal.aborted ? createDocumentError('file_too_complex') : error;
  });
  if (result.errorCode) throw createDocumentError(result.errorCode);
  return result;
}

/** Decodes every page of the PDF at `path` and returns `{ pageCount }`. */
export const inspectPdf = (path) =>
  runWorkerTask('inspectPdf', { path, maxPageCount: MAX_PDF_PAGES });

/** Returns one page of the PDF at `path` as a JPEG. */
export async function renderPdfPage(path, pageNumber, edgePixels) {
  const { data, width, height } = await runWorkerTask('renderPage', {
    path,
    pageNumber,
    edgePixels,
  });
  return sharp(data, { raw: { width, height, channels: RGBA_CHANNEL_COUNT } })
    .jpeg()
    .toBuffer();
}

/** Writes a PDF with one page per JPEG of `photoPaths`. */
export const bindPhotos = (photoPaths, outputPath) =>
  runWorkerTask('bindPhotos', { photoPaths, outputPath });
