import { getNextRotation } from '@larkway/domain/documentPages';
import { createSlice } from '@reduxjs/toolkit';

// Changed pages are another document, so they lose the idempotency key.
const EDITING_STATE = { status: 'editing', uploadKey: null, errorCode: null };

const createPageReducer =
  (editPages) =>
  (uploads, { payload }) => {
    const upload = uploads[payload.type];
    const index = upload?.pages.findIndex((page) => page.id === payload.pageId) ?? -1;
    if (index === -1) return;
    editPages(upload.pages, index, payload);
    Object.assign(upload, EDITING_STATE);
    if (upload.pages.length === 0) delete uploads[payload.type];
  };

/**
 * The unsent documents, by requirement type, which survives a change of program. `status` is
 * 'editing' (waits for the user), 'queued', or 'failed' (queued again when the connection returns).
 */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    setPages(uploads, { payload: { type, pages } }) {
      uploads[type] = { ...EDITING_STATE, type, pages };
    },
    rotatePage: createPageReducer((pages, index) => {
      pages[index].rotation = getNextRotation(pages[index].rotation);
    }),
    movePage: createPageReducer((pages, index, { toIndex }) => {
      pages.splice(toIndex, 0, ...pages.splice(index, 1));
    }),
    removePage: createPageReducer((pages, index) => {
      pages.splice(index, 1);
    }),
    updateUpload(uploads, { payload }) {
      if (uploads[payload.type]) Object.assign(uploads[payload.type], payload);
    },
    requeueFailedUploads(uploads) {
      for (const upload of Object.values(uploads)) {
        if (upload.status === 'failed') upload.status = 'queued';
      }
    },
    removeUpload(uploads, { payload: type }) {
      delete uploads[type];
    },
  },
  selectors: {
    selectUploads: (uploads) => uploads,
    selectUpload: (uploads, type) => uploads[type],
  },
});

/** Kept apart from `uploads`, so that progress events write nothing to storage. */
export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState: {},
  reducers: { setUploadProgress: (_progress, { payload }) => payload },
  selectors: {
    selectUploadFraction: (progress, type) => (progress.type === type ? progress.fraction : 0),
  },
});

export const {
  setPages,
  rotatePage,
  movePage,
  removePage,
  updateUpload,
  requeueFailedUploads,
  removeUpload,
} = uploadsSlice.actions;
export const { selectUploads, selectUpload } = uploadsSlice.selectors;
export const { setUploadProgress } = uploadProgressSlice.actions;
export const { selectUploadFraction } = uploadProgressSlice.selectors;
