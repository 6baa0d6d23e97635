import { DAY_MS, toEpochMs } from '@larkway/domain/time';
import { isTransientError } from '../../network/errors.js';
import { combineCleanups } from '../../utils/cleanup.js';
import { api } from '../api.js';
import { selectIsForeground, selectIsOnline } from '../connection.js';
import { watchState } from '../watchState.js';
import { cacheChecklist, DOCUMENT_TAGS, selectChecklist } from './checklist.js';
import { transferUpload } from './transfer.js';
import { cancelUpload } from './uploadActions.js';
import {
  removeUpload,
  requeueFailedUploads,
  selectUpload,
  selectUploads,
  setUploadProgress,
  updateUpload,
} from './uploads.js';

// Each attempt costs mobile data, so after these only a reconnection or the user starts another.
const RETRY_DELAYS_MS = [10_000, 60_000, 300_000];
// Unsent pages outlast the acceptance of another version, which an advisor may take back.
const RETENTION_AFTER_ACCEPTANCE_MS = 7 * DAY_MS;

const isStored = ({ uploadKey }, { document }) =>
  Boolean(uploadKey) && uploadKey === document?.uploadKey;

const isPastRetention = ({ status, document }) =>
  status === 'accepted' &&
  Date.now() - toEpochMs(document.decidedAt) > RETENTION_AFTER_ACCEPTANCE_MS;

async function sendUpload({ dispatch }, services, upload, controller) {
  // This small request renews an expired token and finds a lost response before any page is sent.
  const { items } = await services.http.request({ url: '/documents', signal: controller.signal });
  const targetItem = items.find((item) => item.requirement.type === upload.type);
  if (!targetItem) throw { code: 'not_found' };

  const needsTransfer = targetItem.status !== 'accepted' && !isStored(upload, targetItem);
  const document = needsTransfer
    ? await transferUpload(services, {
        upload,
        requirement: targetItem.requirement,
        controller,
        onProgress: (fraction) => dispatch(setUploadProgress({ type: upload.type, fraction })),
      })
    : targetItem.document;
  const sentItem = { ...targetItem, status: document.status, document };
  dispatch(cacheChecklist(items.map((item) => (item === targetItem ? sentItem : item))));
  dispatch(isStored(upload, sentItem) ? removeUpload(upload.type) : cancelUpload(upload.type));
  dispatch(api.util.invalidateTags(DOCUMENT_TAGS));
}

/** Sends queued uploads one at a time, whichever screen is open. Returns the stop function. */
export function startSender(store, services) {
  const { dispatch, getState } = store;
  let activeTransfer = null;
  let retryTimer = null;
  let failureCount = 0;
  let isStopped = false;

  const requeueUploads = () => dispatch(requeueFailedUploads());

  function handleFailure(type, error) {
    const status = isTransientError(error) ? 'failed' : 'editing';
    dispatch(updateUpload({ type, status, errorCode: error.code }));
    if (status === 'failed' && failureCount < RETRY_DELAYS_MS.length) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(requeueUploads, RETRY_DELAYS_MS[failureCount]);
      failureCount += 1;
    }
  }

  function handleReconnection() {
    failureCount = 0;
    requeueUploads();
  }

  // Without a network, a request in progress would hang until its stall timeout.
  function handleConnectivity(isOnline) {
    if (isOnline) handleReconnection();
    else if (activeTransfer) handleFailure(activeTransfer.type, { code: 'network' });
  }

  async function sendNextUpload() {
    const upload = Object.values(selectUploads(getState())).find(
      ({ status }) => status === 'queued'
    );
    if (!upload || isStopped) return;
    const controller = new AbortController();
    const transfer = { type: upload.type, controller, isCancelled: false };
    activeTransfer = transfer;
    try {
      await sendUpload(store, services, upload, controller);
      failureCount = 0;
    } catch (error) {
      // A captive portal's page in place of the checklist throws an error without a code.
      if (!transfer.isCancelled) handleFailure(upload.type, { code: 'unavailable', ...error });
    }
    dispatch(setUploadProgress({}));
    activeTransfer = null;
    sendNextUpload();
  }

  function cancelTransfer() {
    activeTransfer.isCancelled = true;
    activeTransfer.controller.abort();
  }

  function handleUploadsChange(uploads) {
    if (!activeTransfer) sendNextUpload();
    else if (uploads[activeTransfer.type]?.status !== 'queued') cancelTransfer();
  }

  function removeObsoleteUploads(checklist) {
    for (const item of checklist?.items ?? []) {
      const upload = selectUpload(getState(), item.requirement.type);
      if (upload && (isStored(upload, item) || isPastRetention(item))) {
        dispatch(removeUpload(upload.type));
      }
    }
  }

  requeueUploads();
  sendNextUpload();
  return combineCleanups([
    watchState(store, selectUploads, handleUploadsChange),
    watchState(store, selectChecklist, removeObsoleteUploads),
    watchState(store, selectIsOnline, handleConnectivity),
    watchState(store, selectIsForeground, (isForeground) => isForeground && handleReconnection()),
    services.socket.subscribe('connect', handleReconnection),
    () => {
      isStopped = true;
      clearTimeout(retryTimer);
      if (activeTransfer) cancelTransfer();
    },
  ]);
}
