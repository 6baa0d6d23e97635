import { MAX_PDF_PAGES } from '@larkway/domain/documentFiles';
import { MINUTE_MS, SECOND_MS } from '@larkway/domain/time';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { createDocumentError } from '../errors.js';
import { DECODE_TIMEOUT_SECONDS } from '../limits.js';
import { createTaskQueue } from './decodeQueue.js';

// PDFium's heap never shrinks, and one scanned page grows it to about 100 MB in each thread.
const THREAD_COUNT = 1;
const RGBA_CHANNEL_COUNT = 4;

const pool = new Piscina({
  filename: new URL('./pdfWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  idleTimeout: MINUTE_MS,
  // A small young generation is collected often, which frees each task's large buffers sooner.
  resourceLimits: { maxYoungGenerationSizeMb: 3 },
});

// Tasks wait here instead of in the pool, so that the timeout measures only their own work.
const enqueueWorkerTask = createTaskQueue(THREAD_COUNT);

async function runWorkerTask(name, input) {
  const result = await enqueueWorkerTask(() => {
    const signal = AbortSignal.timeout(DECODE_TIMEOUT_SECONDS * SECOND_MS);
    return pool.run(input, { name, signal }).catch((error) => {
      throw signal.aborted ? createDocumentError('file_too_complex') : error;
    });
  });
  if (result.errorCode) throw createDocumentError(result.errorCode);
  return result;
}

const encodeBitmap = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: RGBA_CHANNEL_COUNT } })
    .jpeg()
    .toBuffer();

/** Decodes every page of the PDF at `path`. Returns `pageCount`, and the first page as `thumbnail`. */
export async function inspectPdf(path, edgePixels) {
  const { pageCount, bitmap } = await runWorkerTask('inspectPdf', {
    path,
    edgePixels,
    maxPageCount: MAX_PDF_PAGES,
  });
  return { pageCount, thumbnail: await encodeBitmap(bitmap) };
}

/** Returns one page of the PDF at `path` as a JPEG. */
export const renderPdfPage = async (path, pageNumber, edgePixels) =>
  encodeBitmap(await runWorkerTask('renderPage', { path, pageNumber, edgePixels }));

/** Writes a PDF with one page per JPEG of `photoPaths`. */
export const bindPhotos = (photoPaths, outputPath) =>
  runWorkerTask('bindPhotos', { photoPaths, outputPath });
