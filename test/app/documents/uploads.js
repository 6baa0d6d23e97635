import { USER } from '../support/records.js';
import { createChecklist, createDocument } from './records.js';

export const listFiles = (device, retention) =>
  device.openDirectory(USER.id, retention).listNames();

export const failNetwork = () => Promise.reject(new Error('Network Error'));

export const waitForAbort = ({ config }) =>
  new Promise((_resolve, reject) => config.signal.addEventListener('abort', reject));

/** Returns `routes` that list the latest upload. The mock `handleUpload` defaults to `storeUpload`. */
export function createUploadRoutes(initialDocument) {
  let storedDocument = initialDocument;
  function storeUpload({ headers }, overrides) {
    storedDocument = createDocument({ ...overrides, uploadKey: headers['Idempotency-Key'] });
    return storedDocument;
  }
  const handleUpload = jest.fn(storeUpload);
  const routes = {
    'GET /documents': () => createChecklist(storedDocument),
    'POST /documents': handleUpload,
  };
  return { routes, storeUpload, handleUpload };
}
