import { MAX_FILE_NAME_LENGTH } from '@larkway/domain/documentFiles';
import { listLocalPages } from '@larkway/domain/documentPages';
import { REQUEST_TIMEOUT_MS } from '../../network/http.js';

// Progress counts bytes handed to the system, which may still have to send them; then the server decodes.
const RESPONSE_TIMEOUT_MS = 90_000;

async function buildUploadForm(directory, { pages }, requirement) {
  const form = new FormData();
  const fileName = (pages.length === 1 && pages[0].name) || requirement.label;
  const layout = pages.map(({ rotation, carriedPage }) => ({ rotation, carriedPage }));
  const carryFromId = pages.find((page) => page.carriedPage)?.carryFromId;
  form.append('requirementId', requirement.id);
  // React Native percent-encodes a part's own file name.
  form.append('fileName', fileName.slice(0, MAX_FILE_NAME_LENGTH));
  form.append('pages', JSON.stringify(layout));
  if (carryFromId) form.append('carryFromId', carryFromId);
  for (const { id, mimeType } of listLocalPages(pages)) {
    const part = await directory.findFormPart(id, mimeType);
    if (!part) throw { code: 'file_unreadable' };
    form.append('file', part);
  }
  return form;
}

/** Posts `upload` and returns the Document. It times out after REQUEST_TIMEOUT_MS without progress. */
export async function transferUpload(services, { upload, requirement, controller, onProgress }) {
  const directory = services.device.openDirectory(services.userId, 'draft');
  const form = await buildUploadForm(directory, upload, requirement);
  let stallTimer = null;
  let hasStalled = false;

  function restartStallTimer(timeoutMs) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => {
      hasStalled = true;
      controller.abort();
    }, timeoutMs);
  }

  restartStallTimer(REQUEST_TIMEOUT_MS);
  try {
    const document = await services.http.request({
      method: 'POST',
      url: '/documents',
      data: form,
      headers: { 'Idempotency-Key': upload.uploadKey },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        restartStallTimer(progress < 1 ? REQUEST_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
        onProgress(progress);
      },
    });
    // A captive portal responds with 200 too.
    if (document.uploadKey !== upload.uploadKey) throw { code: 'unavailable' };
    return document;
  } catch (error) {
    throw hasStalled ? { code: 'timeout' } : error;
  } finally {
    clearTimeout(stallTimer);
  }
}
