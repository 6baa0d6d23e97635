import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '../support/device/documents.js';
import { Refusal } from '../support/fakeApi.js';
import { createAuthResponse, USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';
import { createChecklist, createDocument, REQUIREMENT } from './records.js';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const listFiles = (device, retention) => device.openDirectory(USER.id, retention).listNames();
const failNetwork = () => Promise.reject(new Error('Network Error'));
const waitForAbort = ({ config }) =>
  new Promise((_resolve, reject) => config.signal.addEventListener('abort', reject));

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
  await advanceTime(0);
}

async function openDocuments({ document, ...options } = {}) {
  let storedDocument = document;
  function storeUpload({ headers }, overrides) {
    storedDocument = createDocument({ ...overrides, uploadKey: headers['Idempotency-Key'] });
    return storedDocument;
  }
  const routes = {
    'GET /documents': () => createChecklist(storedDocument),
    'POST /documents': jest.fn(storeUpload),
  };
  const app = await renderApp({ link: 'documents', routes, ...options });
  return { ...app, storeUpload, handleUpload: routes['POST /documents'] };
}

async function sendPhoto() {
  await pressText('Photo ID');
  await pressText('Take a photo');
  await pressText(/^Send 1 page/);
}

test('a sent photo shows as uploaded and leaves the phone', async () => {
  const { device } = await openDocuments();
  await sendPhoto();
  await screen.findByText('Uploaded');
  expect(await listFiles(device, 'draft')).toEqual([]);
});

test.each([
  [{ name: 'id.jpg', header: '\0\0\0\x18ftypheic' }, /HEIC format.*Take a new photo/],
  [{ name: null, header: '%PDF-1.7', sizeBytes: 12_000_000 }, /over 10 MB/],
])('the picked file %j is refused inline and not kept', async (file, expectedMessage) => {
  const { device } = await openDocuments();
  device.pickers.chooseFile.mockResolvedValue([createPickedFile(file)]);
  await pressText('Photo ID');
  await pressText('Choose a file');
  expect(screen.getByText(expectedMessage)).toBeTruthy();
  expect(await listFiles(device, 'draft')).toEqual([]);
});

test('with the camera denied, the sheet explains it and a nameless PDF still works', async () => {
  const { device } = await openDocuments();
  device.pickers.takePhoto.mockRejectedValue({ code: 'camera_denied' });
  device.pickers.chooseFile.mockResolvedValue([createPickedFile({ header: '%PDF-1.7' })]);
  await pressText('Photo ID');
  await pressText('Take a photo');
  expect(screen.getByText(/Allow it in Settings/)).toBeTruthy();
  await pressText('Choose a file');
  expect(await screen.findByText(/^Send PDF/)).toBeTruthy();
});

test('a transfer of three minutes completes, as long as it progresses', async () => {
  const { handleUpload, storeUpload } = await openDocuments();
  handleUpload.mockImplementationOnce(async (request) => {
    for (let step = 1; step <= 13; step += 1) {
      await new Promise((resolve) => setTimeout(resolve, 14_000));
      request.config.onUploadProgress({ progress: step / 13 });
    }
    return storeUpload(request);
  });
  await sendPhoto();
  await advanceTime(13 * 14_000);
  await screen.findByText('Uploaded');
  expect(handleUpload).toHaveBeenCalledTimes(1);
});

test('a transfer without progress for 15 s offers Retry', async () => {
  const { handleUpload } = await openDocuments();
  handleUpload.mockImplementationOnce(waitForAbort);
  await sendPhoto();
  const [{ config }] = handleUpload.mock.calls[0];
  act(() => config.onUploadProgress({ progress: 0.6 }));
  await advanceTime(14_000);
  expect(screen.getByText('60%')).toBeTruthy();

  await advanceTime(1000);
  expect(screen.getByText('Not sent yet')).toBeTruthy();
  await pressText('Retry');
  expect(await screen.findByText('Uploaded')).toBeTruthy();
});

test('cancelling aborts the request and keeps the page', async () => {
  const { handleUpload, device } = await openDocuments();
  handleUpload.mockImplementationOnce(waitForAbort);
  await sendPhoto();
  fireEvent.press(await screen.findByLabelText('Cancel sending'));
  await screen.findByText('Not sent yet');
  expect(handleUpload.mock.calls[0][0].config.signal.aborted).toBe(true);
  expect(await listFiles(device, 'draft')).toHaveLength(1);
});

test("a captive portal's 200 does not count as sent", async () => {
  const { handleUpload, device } = await openDocuments();
  handleUpload.mockReturnValueOnce('<html>Accept the terms of use</html>');
  await sendPhoto();
  await screen.findByText('Not sent yet');
  expect(await listFiles(device, 'draft')).toHaveLength(1);
});

test('unsent pages survive an acceptance that is undone', async () => {
  const { handleUpload, api, device } = await openDocuments();
  async function reconnectWith(document) {
    api.routes['GET /documents'] = createChecklist(document);
    act(() => device.connectivity.emit(false));
    act(() => device.connectivity.emit(true));
    await advanceTime(0);
  }
  handleUpload.mockImplementation(failNetwork);
  await sendPhoto();
  await reconnectWith(createDocument({ status: 'accepted', decidedAt: new Date().toISOString() }));
  await screen.findByText('Accepted');

  await reconnectWith(createDocument({ status: 'under_review' }));
  await screen.findByText('Not sent yet');
  expect(await listFiles(device, 'draft')).toHaveLength(1);
});

test('pages that are being changed are not sent by an automatic retry', async () => {
  const { handleUpload } = await openDocuments();
  handleUpload.mockImplementationOnce(failNetwork);
  await sendPhoto();
  await pressText('Not sent yet');
  await pressText('Change the pages');
  await advanceTime(10_000);
  expect(handleUpload).toHaveBeenCalledTimes(1);
});

test('offline, the list is read from the cache', async () => {
  const { device } = await openDocuments({ document: createDocument() });
  await screen.findByText('Uploaded');
  screen.unmount();
  device.connectivity.emit(false);
  await renderApp({ device, link: 'documents', routes: { 'GET /documents': failNetwork } });
  expect(await screen.findByText('Uploaded')).toBeTruthy();
});

test('after a lost response, Retry does not send the pages again', async () => {
  const { handleUpload, storeUpload } = await openDocuments();
  handleUpload.mockImplementationOnce((request) => storeUpload(request) && failNetwork());
  await sendPhoto();
  await pressText('Retry');
  await screen.findByText('Uploaded');
  expect(handleUpload).toHaveBeenCalledTimes(1);
});

test('a token that expires during the upload is refreshed once', async () => {
  const { handleUpload, api } = await openDocuments();
  api.routes['POST /auth/refresh'] = createAuthResponse(USER, 2);
  handleUpload.mockRejectedValueOnce(new Refusal(401, 'unauthorized'));
  await sendPhoto();
  await screen.findByText('Uploaded');
  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a full files volume is retried without a tap', async () => {
  const { handleUpload } = await openDocuments();
  handleUpload.mockRejectedValueOnce(new Refusal(507, 'storage_full'));
  await sendPhoto();
  await screen.findByText(/can't store files right now/);
  await advanceTime(10_000);
  expect(await screen.findByText('Uploaded')).toBeTruthy();
});

test("a failed upload is sent from the app's own copy after a restart", async () => {
  const { handleUpload, device } = await openDocuments();
  handleUpload.mockImplementation(failNetwork);
  await sendPhoto();
  screen.unmount();
  await openDocuments({ device });
  expect(await screen.findByText('Uploaded')).toBeTruthy();
});

test('an ended session clears previews, and unsent pages wait for the same account', async () => {
  const { handleUpload, api, device } = await openDocuments();
  const refuseToken = () => Promise.reject(new Refusal(401, 'unauthorized'));
  await device.openDirectory(USER.id, 'cache').downloadFile('preview');
  api.routes['POST /auth/refresh'] = refuseToken;
  handleUpload.mockImplementation(refuseToken);
  await sendPhoto();
  await screen.findByTestId('sign-in-submit');
  expect(await listFiles(device, 'cache')).toEqual([]);

  screen.unmount();
  const otherAccount = await openDocuments({ device, user: { ...USER, id: 'other-user' } });
  await screen.findByText('Missing');
  expect(otherAccount.handleUpload).not.toHaveBeenCalled();

  screen.unmount();
  await openDocuments({ device });
  expect(await screen.findByText('Uploaded')).toBeTruthy();
});

test('advice about one photo leads to retaking only that page', async () => {
  const photos = [null, 'too_dark'].map((advice) => ({ sizeBytes: 1, advice }));
  await openDocuments({ document: createDocument({ pageCount: 2, photos }) });
  await screen.findByText('Page 2 looks too dark.');
  await pressText('Retake');
  expect(screen.getByText(/^Retake page 2/)).toBeTruthy();
});

test('advice is announced as soon as the upload completes', async () => {
  const { handleUpload, storeUpload } = await openDocuments();
  const photos = [{ sizeBytes: 1, advice: 'blurred' }];
  handleUpload.mockImplementationOnce((request) => storeUpload(request, { photos }));
  await sendPhoto();
  expect(await screen.findByText('Photo ID: Page 1 looks blurry.')).toBeTruthy();
});

test('a page added to a sent document follows the pages that carry over', async () => {
  const document = createDocument();
  const { handleUpload } = await openDocuments({ document, link: `documents/${REQUIREMENT.id}` });
  for (const text of ['Add page', 'Take a photo', /^Send 2 pages/]) await pressText(text);
  const [{ body }] = handleUpload.mock.calls[0];
  expect(body.get('carryFromId')).toBe(document.id);
  expect(JSON.parse(body.get('pages'))).toEqual([{ rotation: 0, carriedPage: 1 }, { rotation: 0 }]);
});

test('pages are sent with their rotations, in the chosen order', async () => {
  const { handleUpload, device } = await openDocuments();
  device.pickers.choosePhotos.mockResolvedValue([createPickedFile(), createPickedFile()]);
  for (const text of ['Photo ID', 'Choose from your photos', 'Rotate', 'Move', 'Position 2']) {
    await pressText(text);
  }
  await pressText(/^Send 2 pages/);
  const [{ body }] = handleUpload.mock.calls[0];
  expect(JSON.parse(body.get('pages'))).toEqual([{ rotation: 0 }, { rotation: 90 }]);
});

test("an uploaded PDF opens in the phone's viewer under its own name", async () => {
  const document = createDocument({ photos: null, fileName: '성적표 100%.pdf' });
  await openDocuments({ document, link: `documents/${REQUIREMENT.id}` });
  await pressText('Page 1 of 1');
  expect(await screen.findByTestId('pdf-view')).toHaveProp('aria-label', '성적표 100%.pdf');
});
