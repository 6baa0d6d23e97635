import { readFile, writeFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { move, transferableSymbol, valueSymbol } from 'piscina';

const PAGE_EDGE_POINTS = 792;
const PROBE_EDGE_PIXELS = 32;

let libraryPromise;

/** Returns the result of `readDocument(document)`, or `{ errorCode }` if PDFium cannot decode it. */
async function openPdf(path, readDocument) {
  const library = await (libraryPromise ??= PDFiumLibrary.init());
  const bytes = await readFile(path);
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

function renderBitmap(page, edgePixels, options) {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  if (!(originalWidth > 0 && originalHeight > 0)) throw new Error('The page failed to load.');
  const scale = edgePixels / Math.max(originalWidth, originalHeight);
  return page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    render: 'bitmap',
    ...options,
  });
}

export const inspectPdf = ({ path, maxPageCount }) =>
  openPdf(path, async (document) => {
    const pageCount = document.getPageCount();
    if (pageCount === 0) return { errorCode: 'file_damaged' };
    if (pageCount > maxPageCount) return { errorCode: 'pdf_too_many_pages' };
    for (const page of document.pages()) await renderBitmap(page, PROBE_EDGE_PIXELS);
    return { pageCount };
  });

export const renderPage = ({ path, pageNumber, edgePixels }) =>
  openPdf(path, async (document) => {
    const page = document.getPage(pageNumber - 1);
    const bitmap = await renderBitmap(page, edgePixels, { renderFormFields: true });
    return move({
      [transferableSymbol]: [bitmap.data.buffer],
      [valueSymbol]: bitmap,
    });
  });

export async function bindPhotos({ photoPaths, outputPath }) {
  // Loaded on first use, because it costs each thread about 20 MB.
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const path of photoPaths) {
    const image = await document.embedJpg(new Uint8Array(await readFile(path)));
    const { width, height } = image.scaleToFit(PAGE_EDGE_POINTS, PAGE_EDGE_POINTS);
    document.addPage([width, height]).drawImage(image, { width, height });
  }
  await writeFile(outputPath, await document.save(), { mode: 0o600 });
  return {};
}
