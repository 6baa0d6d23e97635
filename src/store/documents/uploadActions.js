import { checkFile } from '@larkway/domain/documentFiles';
import { countFreeSlots, listCarriedPages, mergePages } from '@larkway/domain/documentPages';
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
 * starts from the usable pages of `correctedDocument`. Resolves with the id of the first new page, or
 * null on cancel. Rejects with `{ code }` if a file is refused; the other files are still added.
 */
export const pickPages =
  ({ type, pickerName, replacedPageId, correctedDocument }) =>
  async (dispatch, getState, { device, userId, flushStorage }) => {
    const getUpload = () =>
      selectUpload(getState(), type) ?? {
        pages: listCarriedPages(correctedDocument),
        carryFromId: correctedDocument?.id,
      };

    // Android may kill the app while the camera is open.
    await flushStorage().catch(() => Promise.reject({ code: 'file_unreadable' }));
    const maxCount = countFreeSlots(getUpload().pages, replacedPageId);
    if (maxCount === 0) throw { code: 'too_many_photos' };
    const pickedFiles = await device.pickers[pickerName](maxCount);

    const directory = device.openDirectory(userId, 'draft');
    const importedPages = await Promise.all(pickedFiles.map((file) => importPage(directory, file)));
    const validPages = importedPages.filter((page) => !page.errorCode);
    const upload = getUpload();
    const { pages, errorCode } = mergePages(upload.pages, validPages, replacedPageId);
    if (pages && validPages.length > 0) {
      dispatch(setPages({ type, pages, carryFromId: upload.carryFromId }));
    }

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
