import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFileName, checkFile, MAX_DOCUMENT_BYTES } from '@larkway/domain/documentFiles';
import { countFreeSlots, listCorrectionPages, mergePages } from '@larkway/domain/documentPages';
import { documentDecisionSchema, listHistoryEntries } from '@larkway/domain/documents';

const PDF_PAGE = { id: 'pdf', mimeType: 'application/pdf' };
const createPhoto = (id) => ({ id, mimeType: 'image/jpeg' });
const listIds = ({ pages }) => pages.map((page) => page.id);
const createRejection = (overrides) => ({
  status: 'rejected',
  rejectedPages: [2],
  photos: [{ sizeBytes: 1 }, { sizeBytes: 2 }, { sizeBytes: 3 }],
  ...overrides,
});

test('the size limit is inclusive', () => {
  const checkSize = (sizeBytes) => checkFile({ header: '%PDF-1.7', sizeBytes });
  assert.deepEqual(checkSize(MAX_DOCUMENT_BYTES), { mimeType: 'application/pdf' });
  assert.deepEqual(checkSize(MAX_DOCUMENT_BYTES + 1), { errorCode: 'file_too_large' });
});

test('a PDF signature may follow other bytes', () => {
  const header = `${' '.repeat(1023)}%PDF-`;
  assert.equal(checkFile({ header, sizeBytes: 2000 }).mimeType, 'application/pdf');
});

for (const [name, mimeType, expected] of [
  ['SCAN.JPEG', 'image/jpeg', 'SCAN.JPEG'],
  ['id.png', 'image/jpeg', 'id.jpg'],
  ['C:\\scans\\id', 'image/png', 'id.png'],
  ['two\r\nlines.pdf', 'application/pdf', 'twolines.pdf'],
  [null, 'application/pdf', 'document.pdf'],
]) {
  test(`the file name ${JSON.stringify(name)} becomes ${expected}`, () => {
    assert.equal(buildFileName(name, mimeType), expected);
  });
}

test('a new photo takes the place of the rejected page', () => {
  const merged = mergePages(listCorrectionPages(createRejection()), [createPhoto('new')]);
  assert.deepEqual(listIds(merged), ['carried-1', 'new', 'carried-3']);
});

test('nothing carries over when no page, or every page, was marked', () => {
  assert.deepEqual(listCorrectionPages(createRejection({ rejectedPages: [] })), []);
  assert.deepEqual(listCorrectionPages(createRejection({ rejectedPages: [1, 2, 3] })), []);
});

test('every page carries over when pages were missing', () => {
  const pages = listCorrectionPages(
    createRejection({ rejectedPages: [], rejectCode: 'pages_missing' })
  );
  assert.equal(countFreeSlots(pages), 7);
});

test('nothing carries over when pages were missing and there is no room for more', () => {
  const photos = Array(10).fill({ sizeBytes: 1 });
  const rejection = createRejection({ photos, rejectedPages: [], rejectCode: 'pages_missing' });
  assert.deepEqual(listCorrectionPages(rejection), []);
});

test('nothing carries over from an uploaded PDF', () => {
  assert.deepEqual(listCorrectionPages(createRejection({ photos: null })), []);
});

test('a PDF replaces carried pages', () => {
  assert.deepEqual(listIds(mergePages(listCorrectionPages(createRejection()), [PDF_PAGE])), [
    'pdf',
  ]);
});

test('a PDF never replaces unsent photos', () => {
  assert.deepEqual(mergePages([createPhoto('a')], [PDF_PAGE]), { errorCode: 'pdf_not_alone' });
});

test('an eleventh photo is refused', () => {
  const pages = Array.from({ length: 10 }, (_item, index) => createPhoto(String(index)));
  assert.deepEqual(mergePages(pages, [createPhoto('new')]), { errorCode: 'too_many_photos' });
});

test('the history lists every step of every version, newest first', () => {
  const entries = listHistoryEntries([
    { status: 'uploaded', uploadedAt: 4, removal: 'deleted', removedAt: 5 },
    {
      status: 'rejected',
      uploadedAt: 1,
      reviewStartedAt: 2,
      decidedAt: 3,
      removal: 'replaced',
      removedAt: 4,
    },
  ]);
  assert.deepEqual(
    entries.map((entry) => entry.kind),
    ['deleted', 'uploaded', 'rejected', 'under_review', 'uploaded']
  );
});

for (const [reason, expected] of [
  [{ rejectReason: '  ' }, false],
  [{ rejectCode: 'other' }, false],
  [{ rejectCode: 'expired' }, true],
]) {
  test(`a rejection with ${JSON.stringify(reason)} ${expected ? 'has' : 'lacks'} a reason`, () => {
    const { success } = documentDecisionSchema.safeParse({ status: 'rejected', ...reason });
    assert.equal(success, expected);
  });
}
