import { checkFile } from '@larkway/domain/documentFiles';
import { countFreeSlots, mergePages } from '@larkway/domain/documentPages';
import { nanoid } from '@reduxjs/toolkit';
import { selectUpload, setPages, updateUpload } from './uploads.js';

async function importPage(directory, { uri, name }) {
  // iOS appends ".png" to an image path that has no extension.
  const id = `${nanoid()}.bin`;
  try {
    const file = await directory.importFile(id, uri);
    return { id, name, sizeBytes: file.sizeBytes, rotation: 0, ...checkFile(file) };
  } catch {
    return { id, errorCode: 'file_unreadable' };
  }
}

/**
 * Opens `device.pickers[pickerName]` and merges the result into the unsent document of `type`, which
 * starts from `carriedPages`. Resolves with the id of the first new page, or null on cancel.
 * Rejects with `{ code }` if a file is refused; the other files are still added.
 */
export const pickPages =
  ({ type, pickerName, replacedPageId, carriedPages }) =>
  async (dispatch, getState, { device, userId, flushStorage }) => {
    const getPages = () => selectUpload(getState(), type)?.pages ?? carriedPages;

    // Android may kill the app while the camera is open.
    await flushStorage().catch(() => Promise.reject({ code: 'file_unreadable' }));
    const maxCount = countFreeSlots(getPages(), replacedPageId);
    if (maxCount === 0) throw { code: 'too_many_photos' };
    const pickedFiles = await device.pickers[pickerName](maxCount);

    const directory = device.openDirectory(userId, 'draft');
    const importedPages = await Promise.all(pickedFiles.map((file) => importPage(directory, file)));
    const validPages = importedPages.filter((page) => !page.errorCode);
    const { pages, errorCode } = mergePages(getPages(), validPages, replacedPageId);
    if (pages && validPages.length > 0) dispatch(setPages({ type, pages }));

    const refusedPages = importedPages.filter((page) => page.errorCode || errorCode);
    await Promise.all(refusedPages.map((page) => directory.removeFile(page.id)));
    if (refusedPages.length > 0) throw { code: refusedPages[0].errorCode ?? errorCode };
    return validPages[0]?.id ?? null;
  };

export const queueUpload = (type) => (dispatch, getState) => {
  const uploadKey = selectUpload(getState(), type)?.uploadKey ?? nanoid();
  dispatch(updateUpload({ type, uploadKey, status: 'queued', errorCode: null }));
};

/** Stops sending and keeps the pages. */
export const cancelUpload = (type) => updateUpload({ type, status: 'editing', errorCode: null });
