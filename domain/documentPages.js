import { MAX_DOCUMENT_BYTES, MAX_PHOTO_COUNT, PDF_TYPE, sumSizeBytes } from './documentFiles.js';
import { listRetakePageNumbers } from './documents.js';

// A page of an unsent document is `{ id, sizeBytes, rotation }`, with `mimeType` and `name` if it is
// a file on the phone, or `carryFromId`, `carriedPage` and `needsRetake` if it is in an earlier version.

export const isPdfPage = (page) => page.mimeType === PDF_TYPE;

export const getNextRotation = (rotation) => (rotation + 90) % 360;

export const canAddPhotos = ({ photos }) => Boolean(photos) && photos.length < MAX_PHOTO_COUNT;

/** Returns every photo of `document` as a page of its next version. */
export const listCarriedPages = (document, retakeNumbers = []) =>
  document.photos.map(({ sizeBytes }, index) => ({
    id: `carried-${index + 1}`,
    carryFromId: document.id,
    carriedPage: index + 1,
    needsRetake: retakeNumbers.includes(index + 1),
    sizeBytes,
    rotation: 0,
  }));

/** Returns the pages that a correction of `document` starts with. Empty means start afresh. */
export function listCorrectionPages(document) {
  const retakeNumbers = listRetakePageNumbers(document);
  const isPartlyUsable =
    retakeNumbers.length > 0
      ? retakeNumbers.length < document.photos.length
      : document?.rejectCode === 'pages_missing' && canAddPhotos(document);
  return isPartlyUsable ? listCarriedPages(document, retakeNumbers) : [];
}

/** Returns the pages whose bytes are on the phone, and so have to be transferred. */
export const listLocalPages = (pages) => pages.filter((page) => !page.carriedPage);

const isReplaced = (page, replacedPageId) =>
  replacedPageId ? page.id === replacedPageId : page.needsRetake;

/** Returns how many photos `mergePages` can take. */
export const countFreeSlots = (pages, replacedPageId) =>
  replacedPageId ? 1 : MAX_PHOTO_COUNT - pages.filter((page) => !page.needsRetake).length;

/**
 * Puts `newPages` in place of the page `replacedPageId`, or else of the pages that need a retake, and
 * appends the rest. A PDF replaces carried pages, but never unsent ones. Returns `{ pages }` or
 * `{ errorCode }`.
 */
export function mergePages(pages, newPages, replacedPageId) {
  const remainingPages = [...newPages];
  const keptPages = pages
    .map((page) => (isReplaced(page, replacedPageId) && remainingPages.shift()) || page)
    .filter((page) => !(page.carriedPage && newPages.some(isPdfPage)));
  const mergedPages = [...keptPages, ...remainingPages];
  if (mergedPages.length > 1 && mergedPages.some(isPdfPage)) return { errorCode: 'pdf_not_alone' };
  if (mergedPages.length > MAX_PHOTO_COUNT) return { errorCode: 'too_many_photos' };
  return { pages: mergedPages };
}

export const exceedsSizeLimit = (pages) => sumSizeBytes(pages) > MAX_DOCUMENT_BYTES;
