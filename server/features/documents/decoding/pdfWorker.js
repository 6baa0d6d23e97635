import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { move, transferableSymbol, valueSymbol } from 'piscina';

const PAGE_EDGE_POINTS = 792;
const PROBE_EDGE_PIXELS = 32;

let libraryPromise;
let sharedBuffer = Buffer.alloc(0);

/**
 * Returns the contents of `paths`, valid until the next call. They share one buffer, because a
 * buffer per file adds tens of megabytes before it is collected.
 */
function readFiles(paths) {
  const totalBytes = paths.reduce((total, path) => total + statSync(path).size, 0);
  if (totalBytes > sharedBuffer.length) sharedBuffer = Buffer.alloc(totalBytes);
  let offset = 0;
  return paths.map((path) => {
    const descriptor = openSync(path);
    try {
      const start = offset;
      offset += readSync(descriptor, sharedBuffer.subarray(start));
      return sharedBuffer.subarray(start, offset);
    } finally {
      closeSync(descriptor);
    }
  });
}

/** Returns the result of `readDocument(document)`, or `{ errorCode }` if PDFium cannot decode it. */
async function openPdf(path, readDocument) {
  const library = await (libraryPromise ??= PDFiumLibrary.init());
  const [bytes] = readFiles([path]);
  let document;
  try {
    document = await library.loadDocument(bytes);
    return await readDocument(document);
  } catch (error) {
    return { errorCode: /password/i.test(error.message) ? 'pdf_needs_password' : 'file_damaged' };
  } finally {
    document?.destroy();
  }
}

function renderBitmap(page, edgePixels) {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  if (!(originalWidth > 0 && originalHeight > 0)) throw new Error('The page failed to load.');
  const scale = edgePixels / Math.max(originalWidth, originalHeight);
  return page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    render: 'bitmap',
    renderFormFields: true,
  });
}

export const inspectPdf = ({ path, edgePixels, maxPageCount }) =>
  openPdf(path, async (document) => {
    const pageCount = document.getPageCount();
    if (pageCount === 0) return { errorCode: 'file_damaged' };
    if (pageCount > maxPageCount) return { errorCode: 'pdf_too_many_pages' };
    for (let index = 1; index < pageCount; index += 1) {
      await renderBitmap(document.getPage(index), PROBE_EDGE_PIXELS);
    }
    return { pageCount, bitmap: await renderBitmap(document.getPage(0), edgePixels) };
  });

export const renderPage = ({ path, pageNumber, edgePixels }) =>
  openPdf(path, async (document) => {
    const bitmap = await renderBitmap(document.getPage(pageNumber - 1), edgePixels);
    return move({
      [transferableSymbol]: [bitmap.data.buffer],
      [valueSymbol]: bitmap,
    });
  });

export async function bindPhotos({ photoPaths, outputPath }) {
  // Loaded on first use, because it costs each thread about 20 MB.
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const jpeg of readFiles(photoPaths)) {
    const image = await document.embedJpg(jpeg);
    const { width, height } = image.scaleToFit(PAGE_EDGE_POINTS, PAGE_EDGE_POINTS);
    document.addPage([width, height]).drawImage(image, { width, height });
  }
  await writeFile(outputPath, await document.save(), { mode: 0o600 });
  return {};
}
