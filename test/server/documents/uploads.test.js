import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_DOCUMENT_BYTES, MAX_PDF_PAGES } from '@larkway/domain/documentFiles';
import sharp from 'sharp';
import { renderIdCardJpegs } from '../../../dev/sample/documentFiles.js';
import { assertRefusal } from '../../support/assertions.js';
import {
  createHeicHeader,
  createPageJpeg,
  createPdf,
  createPdfOfSize,
  getChecklistItem,
  rejectDocument,
  requestUpload,
  uploadDocument,
} from '../../support/documents.js';
import { startTestServer } from '../../support/server.js';
import { createApplicant, getAdvisor } from '../../support/users.js';

const PAGE_JPEG = await createPageJpeg();
const PDF = await createPdf({ pageCount: 2 });

let server;
let applicant;
before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  applicant = await createApplicant(server);
});
after(() => server.close());

const createBlankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
const createBlankJpeg = (width, height) => createBlankImage(width, height).jpeg().toBuffer();
const padFile = (file, sizeBytes) => Buffer.concat([file], sizeBytes);
const download = ({ id }, resource = 'file') => applicant.api.get(`/documents/${id}/${resource}`);

async function encryptPdf(options) {
  const document = await PDFDocument.load(PDF);
  document.encrypt({ ownerPassword: 'registrar', ...options });
  return Buffer.from(await document.save());
}

/** Returns a small JPEG whose frame header claims `edgePixels` squared. */
async function createJpegClaiming(edgePixels, { progressive }) {
  const jpeg = await createBlankImage(8, 8).jpeg({ progressive }).toBuffer();
  const frameIndex = jpeg.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  jpeg.writeUInt16BE(edgePixels, frameIndex + 5);
  jpeg.writeUInt16BE(edgePixels, frameIndex + 7);
  return jpeg;
}

async function listPageSizes(document, size = 'full') {
  const sizes = [];
  for (let pageNumber = 1; pageNumber <= document.pageCount; pageNumber += 1) {
    const { width, height } = await sharp(
      await download(document, `pages/${pageNumber}?size=${size}`)
    ).metadata();
    sizes.push(`${width}x${height}`);
  }
  return sizes;
}

const REFUSALS = [
  ['HEIC bytes named id.jpg', () => [new File([createHeicHeader()], 'id.jpg')], 415, 'file_heic'],
  ['a text file', () => [Buffer.from('My transcript')], 415, 'file_type_unsupported'],
  ['an empty file', () => [Buffer.alloc(0)], 422, 'file_empty'],
  ['no file', () => [], 400, 'invalid_input'],
  ['half a JPEG', () => [PAGE_JPEG.subarray(0, PAGE_JPEG.length / 2)], 422, 'file_damaged'],
  ['half a PDF', () => [PDF.subarray(0, PDF.length / 2)], 422, 'file_damaged'],
  [
    'a PDF that needs a password',
    () => [encryptPdf({ userPassword: 'secret' })],
    422,
    'pdf_needs_password',
  ],
  [
    'a PDF of too many pages',
    () => [createPdf({ pageCount: MAX_PDF_PAGES + 1 })],
    422,
    'pdf_too_many_pages',
  ],
  ['one byte over 10 MB', () => [createPdfOfSize(MAX_DOCUMENT_BYTES + 1)], 413, 'file_too_large'],
  ['two photos of 6 MB', () => Array(2).fill(padFile(PAGE_JPEG, 6_000_000)), 413, 'file_too_large'],
  [
    'a 225-megapixel JPEG',
    () => [createJpegClaiming(15_000, { progressive: false })],
    422,
    'image_too_large',
  ],
  [
    'a 64-megapixel progressive JPEG',
    () => [createJpegClaiming(8000, { progressive: true })],
    422,
    'image_too_large',
  ],
  ['eleven photos', () => Array(11).fill(PAGE_JPEG), 422, 'too_many_photos'],
  ['a PDF with a photo', () => [PDF, PAGE_JPEG], 422, 'pdf_not_alone'],
];
for (const [description, createFiles, status, code] of REFUSALS) {
  test(`an upload of ${description} is refused with ${code} and leaves no record`, async () => {
    const files = await Promise.all(createFiles());
    assertRefusal(await requestUpload(applicant, { files }), status, code);
    assert.equal((await getChecklistItem(applicant, 'photo_id')).status, 'missing');
  });
}

for (const [name, type] of [
  ['id.jpg', 'image/jpg'],
  ['id.pdf', 'application/octet-stream'],
  ['SCAN.JPEG', ''],
]) {
  test(`a JPEG named ${name} with type "${type}" is accepted as image/jpeg`, async () => {
    const files = [new File([await createBlankJpeg(30, 20)], name, { type })];
    assert.equal((await uploadDocument(applicant, { files })).mimeType, 'image/jpeg');
  });
}

test('a single PNG stays a PNG', async () => {
  const files = [await createBlankImage(30, 20).png().toBuffer()];
  const stored = await download(await uploadDocument(applicant, { files }));
  assert.equal((await sharp(stored).metadata()).format, 'png');
});

test('a PDF of exactly 10 MB is stored byte for byte, as a signature needs', async () => {
  const pdf = await createPdfOfSize(MAX_DOCUMENT_BYTES);
  assert.ok(pdf.equals(await download(await uploadDocument(applicant, { files: [pdf] }))));
});

test('a PDF that is only print-restricted is accepted', async () => {
  const files = [await encryptPdf({ permissions: { printing: false } })];
  assert.equal((await uploadDocument(applicant, { files })).pageCount, 2);
});

test('each page of a PDF has a preview', async () => {
  const document = await uploadDocument(applicant, { files: [PDF] });
  assert.deepEqual(await listPageSizes(document), ['1391x1800', '1391x1800']);
});

for (const [description, files] of [
  ['a PDF', [PDF]],
  ['photos', [PAGE_JPEG, PAGE_JPEG]],
]) {
  test(`each page of ${description} has a small preview`, async () => {
    const document = await uploadDocument(applicant, { files });
    assert.deepEqual(await listPageSizes(document, 'small'), ['371x480', '371x480']);
  });
}

test('a Korean file name with a percent sign is kept', async () => {
  const files = [new File([PDF], '성적표 100%.pdf')];
  assert.equal((await uploadDocument(applicant, { files })).fileName, '성적표 100%.pdf');
});

const createSidewaysPhoto = () =>
  createBlankImage(30, 20)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } })
    .jpeg()
    .toBuffer();

test('a photo with an EXIF turn and GPS is stored upright without metadata', async () => {
  const document = await uploadDocument(applicant, { files: [await createSidewaysPhoto()] });
  const { width, height, exif } = await sharp(await download(document)).metadata();
  assert.deepEqual({ width, height, exif }, { width: 20, height: 30, exif: undefined });
});

test('photos are rotated and bound in order into one PDF', async () => {
  const document = await uploadDocument(applicant, {
    files: await Promise.all([
      createBlankJpeg(50, 10),
      createBlankJpeg(40, 10),
      createSidewaysPhoto(),
    ]),
    pages: [{ rotation: 0 }, { rotation: 90 }, { rotation: 90 }],
  });
  const pdf = await PDFDocument.load(await download(document));
  const aspectRatios = pdf
    .getPages()
    .map((page) => (page.getWidth() / page.getHeight()).toFixed(2));
  assert.deepEqual(aspectRatios, ['5.00', '0.25', '1.50']);
});

test('doubtful photos are accepted with advice', async () => {
  const edit = () => sharp(PAGE_JPEG);
  const [cardOnDarkSurface] = await renderIdCardJpegs(applicant);
  const editedPages = [edit().linear(0.2), edit().blur(6), edit().resize(300)];
  const files = await Promise.all(editedPages.map((page) => page.toBuffer()));
  const { photos } = await uploadDocument(applicant, {
    files: [PAGE_JPEG, cardOnDarkSurface, ...files],
  });
  assert.deepEqual(
    photos.map((photo) => photo.advice),
    [null, null, 'too_dark', 'blurred', 'too_small']
  );
});

async function uploadRejectedPhotos() {
  const files = await Promise.all([10, 20, 30].map((width) => createBlankJpeg(width, 10)));
  const document = await uploadDocument(applicant, { files });
  return rejectDocument(await getAdvisor(server), document, { rejectedPages: [2] });
}

test('pages that were fine carry over around the retaken one', async () => {
  const document = await uploadDocument(applicant, {
    carryFromId: (await uploadRejectedPhotos()).id,
    pages: [{ carriedPage: 1 }, {}, { carriedPage: 3 }],
    files: [await createBlankJpeg(99, 10)],
  });
  assert.deepEqual(await listPageSizes(document), ['10x10', '99x10', '30x10']);
});

test('carried pages count towards the size limit', async () => {
  const response = await requestUpload(applicant, {
    carryFromId: (await uploadRejectedPhotos()).id,
    pages: [{ carriedPage: 1 }, {}],
    files: [padFile(PAGE_JPEG, MAX_DOCUMENT_BYTES)],
  });
  assertRefusal(response, 413, 'file_too_large');
});

test("another person's pages cannot be carried over", async () => {
  const response = await requestUpload(await createApplicant(server), {
    carryFromId: (await uploadRejectedPhotos()).id,
    pages: [{ carriedPage: 1 }],
    files: [],
  });
  assertRefusal(response, 409, 'carried_pages_missing');
});

test('concurrent and later retries with one key make one document', async () => {
  const sendAttempt = () => uploadDocument(applicant, { headers: { 'Idempotency-Key': 'key' } });
  const attempts = [...(await Promise.all([sendAttempt(), sendAttempt()])), await sendAttempt()];
  assert.deepEqual(
    attempts.map((document) => document.version),
    [1, 1, 1]
  );
});

test('a requirement of another program is not found', async () => {
  const otherApplicant = await createApplicant(server, { programIndex: 1 });
  const { requirement } = await getChecklistItem(otherApplicant, 'photo_id');
  assertRefusal(
    await requestUpload(applicant, { requirementId: requirement.id }),
    404,
    'not_found'
  );
});

test('a program that already has a document of the type keeps its own', async () => {
  const { items: programs } = await applicant.api.get('/programs');
  const firstDocument = await uploadDocument(applicant);
  await applicant.api.patch('/application', { programId: programs[1].id });
  // As if the second program had gained the requirement only after the change.
  await server.context.pool.query('update documents set requirement_id = $1 where id = $2', [
    firstDocument.requirementId,
    firstDocument.id,
  ]);
  await uploadDocument(applicant);
  await applicant.api.patch('/application', { programId: programs[0].id });
  assert.equal((await getChecklistItem(applicant, 'photo_id')).document.id, firstDocument.id);
});

test('a document follows its owner to another program', async () => {
  const { id } = await uploadDocument(applicant);
  const { items: programs } = await applicant.api.get('/programs');
  await applicant.api.patch('/application', { programId: programs[1].id });
  assert.equal((await getChecklistItem(applicant, 'photo_id')).document.id, id);
});
