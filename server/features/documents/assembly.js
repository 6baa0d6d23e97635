import { copyFile, rename, rm, stat } from 'node:fs/promises';
import {
  JPEG_TYPE,
  MAX_DOCUMENT_BYTES,
  PDF_TYPE,
  PNG_TYPE,
  sumSizeBytes,
} from '@larkway/domain/documentFiles';
import { enqueuePhotoTask } from './decoding/decodeQueue.js';
import { bindPhotos, inspectPdf } from './decoding/pdfs.js';
import { assessPhoto, convertPhoto, encodePage, scalePhoto } from './decoding/photos.js';
import { DOCUMENT_FILE_NAME, getPageFileName, THUMBNAIL_FILE_NAME } from './storedFiles.js';

const THUMBNAIL_EDGE_PIXELS = 240;
// Leaves room for the PDF structure around the photos.
const MAX_PHOTO_BYTES = MAX_DOCUMENT_BYTES - 32 * 1024;

async function assemblePdf(files, fileKey, { path }) {
  const { pageCount, thumbnail } = await inspectPdf(path, THUMBNAIL_EDGE_PIXELS);
  await rename(path, files.getPath(fileKey, DOCUMENT_FILE_NAME));
  return { mimeType: PDF_TYPE, pageCount, photos: null, thumbnail };
}

/** Writes the document file and returns its type. Several photos become a PDF; one keeps its type. */
async function combinePhotos(files, fileKey, sources, pagePaths) {
  const documentPath = files.getPath(fileKey, DOCUMENT_FILE_NAME);
  if (sources.length > 1) {
    await bindPhotos(pagePaths, documentPath);
    return PDF_TYPE;
  }
  const png = sources[0].mimeType === PNG_TYPE && (await convertPhoto(sources[0], 'png'));
  if (png && png.length <= MAX_DOCUMENT_BYTES) {
    await files.writeFile(fileKey, DOCUMENT_FILE_NAME, png);
    return PNG_TYPE;
  }
  await copyFile(pagePaths[0], documentPath);
  return JPEG_TYPE;
}

async function assemblePhotos(files, fileKey, sources) {
  const maxGrowthRatio = MAX_PHOTO_BYTES / sumSizeBytes(sources);
  const photos = [];
  const pagePaths = [];
  for (const [index, source] of sources.entries()) {
    const jpeg = await encodePage(source, source.sizeBytes * maxGrowthRatio);
    const name = getPageFileName(index + 1);
    await files.writeFile(fileKey, name, jpeg);
    pagePaths.push(files.getPath(fileKey, name));
    photos.push({
      sizeBytes: jpeg.length,
      advice: source.isCarried ? null : await assessPhoto(pagePaths.at(-1)),
    });
  }
  return {
    mimeType: await combinePhotos(files, fileKey, sources, pagePaths),
    pageCount: photos.length,
    photos,
    thumbnail: await scalePhoto(pagePaths[0], THUMBNAIL_EDGE_PIXELS),
  };
}

/**
 * Decodes `sources`, which are one PDF or some photos, and durably stores the document file and its
 * previews in the directory `fileKey`. Returns `{ mimeType, sizeBytes, pageCount, photos }`.
 */
export async function assembleDocument({ files }, fileKey, sources) {
  const { thumbnail, ...fileColumns } =
    sources[0].mimeType === PDF_TYPE
      ? await assemblePdf(files, fileKey, sources[0])
      : await enqueuePhotoTask(() => assemblePhotos(files, fileKey, sources));
  await files.writeFile(fileKey, THUMBNAIL_FILE_NAME, thumbnail);

  // The uploaded photos still hold location data.
  const uploadedSources = sources.filter((source) => !source.isCarried);
  await Promise.all(uploadedSources.map(({ path }) => rm(path, { force: true })));

  const pageNames = (fileColumns.photos ?? []).map((_photo, index) => getPageFileName(index + 1));
  await files.syncFiles(fileKey, [DOCUMENT_FILE_NAME, THUMBNAIL_FILE_NAME, ...pageNames]);
  const { size } = await stat(files.getPath(fileKey, DOCUMENT_FILE_NAME));
  return { ...fileColumns, sizeBytes: size };
}
