import { isStaff } from '@larkway/domain/roles';
import { selectUser } from '../account.js';
import { api } from '../api.js';
import { watchState } from '../watchState.js';
import { selectUploads } from './uploads.js';

// A file source is `{ pageId }` for an unsent page, or `{ documentId, resource }` for a download.

/** `size` is 'full', or 'small' for a preview that costs little mobile data. */
export const getPageSource = (documentId, pageNumber, size = 'full') => ({
  documentId,
  resource: `pages/${pageNumber}?size=${size}`,
});

export const getUnsentPageSource = (page, size) =>
  page.carriedPage ? getPageSource(page.carryFromId, page.carriedPage, size) : { pageId: page.id };

async function downloadPreview({ device, http, serverUrl, userId }, { documentId, resource }) {
  const directory = device.openDirectory(userId, 'cache');
  const name = `${documentId}-${resource.replace(/\W/g, '-')}.bin`;
  // A version's bytes never change, so a stored copy is always valid.
  const storedUri = await directory.findUri(name);
  if (storedUri) return storedUri;

  await http.runAuthorized(async (accessToken) => {
    const url = `${serverUrl}/documents/${documentId}/${resource}`;
    const status = await directory.downloadFile(name, url, {
      Authorization: `Bearer ${accessToken}`,
    });
    if (status !== 200) throw { status, code: status === 404 ? 'not_found' : 'unavailable' };
  });
  return directory.findUri(name);
}

async function resolveFileUri(source, { extra: services }) {
  try {
    const uri = await (source.pageId
      ? services.device.openDirectory(services.userId, 'draft').findUri(source.pageId)
      : downloadPreview(services, source));
    return uri ? { data: uri } : { error: { code: 'not_found' } };
  } catch ({ code }) {
    return { error: { code } };
  }
}

export const { useGetFileUriQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getFileUri: build.query({
      queryFn: resolveFileUri,
      // A failed download is tried again on reconnecting.
      providesTags: (uri) => (uri ? [] : ['Documents']),
    }),
  }),
});

export const removeDirectory = ({ device, userId }, retention) =>
  device.openDirectory(userId, retention).removeAll();

async function removeFiles({ device, userId }, retention, shouldRemove) {
  const directory = device.openDirectory(userId, retention);
  const names = (await directory.listNames()).filter(shouldRemove);
  await Promise.all(names.map((name) => directory.removeFile(name)));
}

export const removePreviews = (services, documentId) =>
  removeFiles(services, 'cache', (name) => name.startsWith(documentId));

const hasPage = (uploads, pageId) =>
  Object.values(uploads).some(({ pages }) => pages.some((page) => page.id === pageId));

/** Erases each page's file once no stored upload refers to it. After a failure, the next start does. */
export function startFileCleanup(store, services) {
  const initialUploads = selectUploads(store.getState());
  removeFiles(services, 'draft', (name) => !hasPage(initialUploads, name)).catch(() => {});
  // Other people's documents must not pile up on an advisor's phone.
  if (isStaff(selectUser(store.getState()))) removeDirectory(services, 'cache').catch(() => {});

  return watchState(store, selectUploads, (uploads, previousUploads) => {
    const isDropped = (name) => hasPage(previousUploads, name) && !hasPage(uploads, name);
    services
      .flushStorage()
      .then(() => removeFiles(services, 'draft', isDropped))
      .catch(() => {});
  });
}
