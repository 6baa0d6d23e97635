import * as fileSystem from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { openDirectory } from '../../../src/device/phone/documents/directory.js';
import { pickers } from '../../../src/device/phone/documents/pickers.js';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'com.adobe.pdf', images: 'public.image' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/files',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(async () => '%PDF-'),
  stat: jest.fn(async () => ({ size: 5 })),
}));

const UNLABELLED_FILE = { uri: 'content://drive/1', name: null, size: null, type: null };
const downloadPreview = () =>
  openDirectory('user', 'cache').downloadFile('page', 'https://college.test', {});

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test('the camera is not launched without its permission', async () => {
  request.mockResolvedValueOnce('blocked');
  await expect(pickers.takePhoto()).rejects.toEqual({ code: 'camera_denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a cancelled photo picker gives no files', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickers.choosePhotos(3)).toEqual([]);
});

test('a photo picker that resolves with a permission error rejects', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
  await expect(pickers.choosePhotos(3)).rejects.toEqual({ code: 'photos_denied' });
});

test('on iOS, chosen photos are returned only after the picker has had time to close', async () => {
  jest.useFakeTimers();
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  const onPicked = jest.fn();
  pickers.choosePhotos(3).then(onPicked);
  await jest.advanceTimersByTimeAsync(500);
  expect(onPicked).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onPicked).toHaveBeenCalledWith([{ uri: 'file:///photo.jpg', name: null }]);
});

test('a cancelled file picker gives no files', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickers.chooseFile()).toEqual([]);
});

test('a virtual file without name, size or type is copied at once as a PDF', async () => {
  pick.mockResolvedValue([{ ...UNLABELLED_FILE, isVirtual: true }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///caches/1/picked' }]);
  expect(await pickers.chooseFile()).toEqual([{ uri: 'file:///caches/1/picked', name: null }]);
  expect(keepLocalCopy.mock.calls[0][0].files[0].convertVirtualFileToType).toBe('application/pdf');
});

test('a copy that resolves with an error status rejects', async () => {
  pick.mockResolvedValue([UNLABELLED_FILE]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
  await expect(pickers.chooseFile()).rejects.toEqual({ code: 'file_unreadable' });
});

test('an imported file is moved out of the cache by its decoded path, and measured', async () => {
  const file = await openDirectory('user', 'draft').importFile('page', 'file:///caches/a%20b');
  expect(fileSystem.moveFile).toHaveBeenCalledWith(
    'file:///caches/a b',
    '/files/documents/user/page'
  );
  expect(file).toEqual({ sizeBytes: 5, header: '%PDF-' });
});

test('a download that resolves with an HTTP error stores nothing', async () => {
  fileSystem.downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 401 }) });
  expect(await downloadPreview()).toBe(401);
  expect(fileSystem.moveFile).not.toHaveBeenCalled();
});

test('an interrupted iOS download, which never settles, rejects', async () => {
  fileSystem.downloadFile.mockImplementation(({ resumable }) => {
    resumable();
    return { promise: new Promise(() => {}) };
  });
  await expect(downloadPreview()).rejects.toEqual({ code: 'network' });
});
