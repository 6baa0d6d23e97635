import { MAX_PDF_PAGES } from '@larkway/domain/documentFiles';
import sharp from 'sharp';
import { runPdfTask } from './pdfThreads.js';

const RGBA_CHANNEL_COUNT = 4;

const encodeBitmap = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: RGBA_CHANNEL_COUNT } })
    .jpeg()
    .toBuffer();

/** Decodes every page of the PDF at `path`. Returns `pageCount`, and the first page as `thumbnail`. */
export async function inspectPdf(path, edgePixels) {
  const { pageCount, bitmap } = await runPdfTask('inspectPdf', {
    path,
    edgePixels,
    maxPageCount: MAX_PDF_PAGES,
  });
  return { pageCount, thumbnail: await encodeBitmap(bitmap) };
}

/** Returns one page of the PDF at `path` as a JPEG. */
export const renderPdfPage = async (path, pageNumber, edgePixels) =>
  encodeBitmap(await runPdfTask('renderPage', { path, pageNumber, edgePixels }));

/** Writes a PDF with one page per JPEG of `photoPaths`. */
export const bindPhotos = (photoPaths, outputPath) =>
  runPdfTask('bindPhotos', { photoPaths, outputPath });
