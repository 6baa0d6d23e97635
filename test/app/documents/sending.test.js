import { DAY_MS } from '@larkway/domain/time';
import { createSession } from '../../../src/network/session.js';
import { createAccountStore } from '../../../src/store/createAccountStore.js';
import { updateAccount } from '../../../src/store/account.js';
import { pickPages, queueUpload } from '../../../src/store/documents/uploadActions.js';
import { selectUpload } from '../../../src/store/documents/uploads.js';
import { createPickedFile } from '../support/device/documents.js';
import { createTestDevice } from '../support/device/index.jsx';
import { createFakeApi, Refusal } from '../support/fakeApi.js';
import { createFakeSocket } from '../support/fakeSocket.js';
import { createAuthResponse, createDefaultRoutes, USER } from '../support/records.js';
import { createChecklist, createDocument, REQUIREMENT } from './records.js';
import { createUploadRoutes, failNetwork, listFiles, waitForAbort } from './uploads.js';

const { type } = REQUIREMENT;

beforeEach(() => jest.useFakeTimers());

/** Starts the account's store without any screen, as sending needs none. */
async function startAccount(device = createTestDevice()) {
  const uploadRoutes = createUploadRoutes();
  const api = createFakeApi({ ...createDefaultRoutes(USER), ...uploadRoutes.routes });
  const session = createSession(device.keychain, () => {});
  await session.start(createAuthResponse(USER));
  const { store, start, stop } = await createAccountStore({
    device: { ...device, httpAdapter: api.adapter, createSocket: () => createFakeSocket() },
    serverUrl: 'https://college.test',
    session,
    userId: USER.id,
  });
  store.dispatch(updateAccount({ user: USER }));
  start();

  const pickFile = () =>
    store.dispatch(pickPages({ type, pickerName: 'chooseFile', carriedPages: [] }));
  async function sendFile() {
    await pickFile();
    store.dispatch(queueUpload(type));
    await jest.advanceTimersByTimeAsync(0);
  }
  const getStatus = () => selectUpload(store.getState(), type)?.status ?? 'none';
  return { ...uploadRoutes, api, device, stop, pickFile, sendFile, getStatus };
}

test('a sent page leaves the phone', async () => {
  const { device, handleUpload, sendFile } = await startAccount();
  await sendFile();
  expect(handleUpload).toHaveBeenCalledTimes(1);
  expect(await listFiles(device, 'draft')).toEqual([]);
});

test("a picked file without a name is sent under the requirement's", async () => {
  const { handleUpload, sendFile } = await startAccount();
  await sendFile();
  expect(handleUpload.mock.calls[0][0].body.get('fileName')).toBe(REQUIREMENT.label);
});

test('a nameless file of 12 MB is refused and not kept', async () => {
  const { device, pickFile } = await startAccount();
  device.pickers.chooseFile.mockResolvedValue([createPickedFile({ sizeBytes: 12_000_000 })]);
  await expect(pickFile()).rejects.toEqual({ code: 'file_too_large' });
  expect(await listFiles(device, 'draft')).toEqual([]);
});

test('9 MB at 50 kB/s completes in one attempt', async () => {
  const { handleUpload, storeUpload, sendFile, getStatus } = await startAccount();
  const durationSeconds = 9_000_000 / 50_000;
  handleUpload.mockImplementationOnce(async (request) => {
    for (let second = 1; second <= durationSeconds; second += 1) {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      request.config.onUploadProgress({ progress: second / durationSeconds });
    }
    return storeUpload(request);
  });
  await sendFile();
  await jest.advanceTimersByTimeAsync(durationSeconds * 1000);
  expect(handleUpload).toHaveBeenCalledTimes(1);
  expect(getStatus()).toBe('none');
});

test('going offline fails the transfer at once, and reconnecting sends it', async () => {
  const { device, handleUpload, sendFile, getStatus } = await startAccount();
  handleUpload.mockImplementationOnce(waitForAbort);
  await sendFile();
  device.connectivity.emit(false);
  expect(getStatus()).toBe('failed');

  device.connectivity.emit(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(getStatus()).toBe('none');
});

test('after a lost response, the retry does not send the pages again', async () => {
  const { handleUpload, storeUpload, sendFile, getStatus } = await startAccount();
  handleUpload.mockImplementationOnce((request) => storeUpload(request) && failNetwork());
  await sendFile();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getStatus()).toBe('none');
  expect(handleUpload).toHaveBeenCalledTimes(1);
});

test("a captive portal's 200 does not count as sent", async () => {
  const { handleUpload, sendFile, getStatus } = await startAccount();
  handleUpload.mockReturnValueOnce('<html>Accept the terms of use</html>');
  await sendFile();
  expect(getStatus()).toBe('failed');
});

test('a token that expires during the upload is refreshed once, and the file is sent again', async () => {
  const { api, handleUpload, sendFile, getStatus } = await startAccount();
  api.routes['POST /auth/refresh'] = createAuthResponse(USER, 2);
  handleUpload.mockRejectedValueOnce(new Refusal(401, 'unauthorized'));
  await sendFile();
  expect(getStatus()).toBe('none');
  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a full files volume is retried three times, and the pages stay', async () => {
  const { device, handleUpload, sendFile } = await startAccount();
  handleUpload.mockRejectedValue(new Refusal(507, 'storage_full'));
  await sendFile();
  await jest.advanceTimersByTimeAsync(1_000_000);
  expect(handleUpload).toHaveBeenCalledTimes(4);
  expect(await listFiles(device, 'draft')).toHaveLength(1);
});

test('a refused file waits for the user instead of being retried', async () => {
  const { handleUpload, sendFile, getStatus } = await startAccount();
  handleUpload.mockRejectedValue(new Refusal(422, 'pdf_needs_password'));
  await sendFile();
  expect(getStatus()).toBe('editing');
});

test("a failed upload is sent from the app's own copy after a restart", async () => {
  const { device, handleUpload, sendFile, stop } = await startAccount();
  handleUpload.mockImplementation(failNetwork);
  await sendFile();
  await stop();

  const restarted = await startAccount(device);
  await jest.advanceTimersByTimeAsync(0);
  expect(restarted.handleUpload).toHaveBeenCalledTimes(1);
  expect(restarted.getStatus()).toBe('none');
});

test.each([
  [0, 1],
  [8, 0],
])(
  '%i days after another version was accepted, %i unsent pages remain',
  async (dayCount, expectedCount) => {
    const { api, device, handleUpload, sendFile } = await startAccount();
    const decidedAt = new Date(Date.now() - dayCount * DAY_MS).toISOString();
    api.routes['GET /documents'] = createChecklist(
      createDocument({ status: 'accepted', decidedAt })
    );
    await sendFile();
    expect(handleUpload).not.toHaveBeenCalled();
    expect(await listFiles(device, 'draft')).toHaveLength(expectedCount);
  }
);
