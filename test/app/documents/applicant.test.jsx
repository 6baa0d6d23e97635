import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '../support/device/documents.js';
import { Refusal } from '../support/fakeApi.js';
import { createDefaultRoutes, USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';
import { createDocument, REQUIREMENT } from './records.js';
import { createUploadRoutes, failNetwork, listFiles, waitForAbort } from './uploads.js';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
  await advanceTime(0);
}

async function openDocuments({ document, ...options } = {}) {
  const uploadRoutes = createUploadRoutes(document);
  const app = await renderApp({ link: 'documents', routes: uploadRoutes.routes, ...options });
  return { ...app, ...uploadRoutes };
}

async function sendPhoto() {
  await pressText('Photo ID');
  await pressText('Take a photo');
  await pressText(/^Send 1 page/);
}

test('after a decline, no document is said to be needed', async () => {
  const dashboard = createDefaultRoutes(USER)['GET /dashboard'];
  const journey = { ...dashboard.journey, outcome: 'declined' };
  await openDocuments({
    routes: { ...createUploadRoutes().routes, 'GET /dashboard': { ...dashboard, journey } },
  });
  expect(await screen.findByText(/^Your application has ended/)).toBeOnTheScreen();
  expect(screen.getByTestId('tab-documents')).toHaveAccessibleName('Documents');
  expect(screen.queryByText('Needs you')).toBeNull();
});

test('HEIC bytes named id.jpg are refused inline, with what to do instead', async () => {
  const { device } = await openDocuments();
  const file = createPickedFile({ name: 'id.jpg', header: '\0\0\0\x18ftypheic' });
  device.pickers.chooseFile.mockResolvedValue([file]);
  await pressText('Photo ID');
  await pressText('Choose a file');
  expect(screen.getByText(/HEIC format.*Take a new photo/)).toBeTruthy();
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

test('while the last needed document is sent, the list asks to keep the app open', async () => {
  const { handleUpload } = await openDocuments();
  handleUpload.mockImplementationOnce(waitForAbort);
  await sendPhoto();
  expect(await screen.findByText('Sending. Keep the app open.')).toBeOnTheScreen();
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
  await pressText('1 of 1');
  expect(await screen.findByTestId('pdf-view')).toHaveProp('aria-label', '성적표 100%.pdf');
});
