import { renderPageJpeg, renderPdf } from '../../dev/sample/documentFiles.js';
import { listTranscriptPages } from '../../dev/sample/documentTexts.js';
import { buildUploadForm, getChecklistItem } from '../../dev/sample/documentUploads.js';

export { buildUploadForm, getChecklistItem };

const [TRANSCRIPT_PAGE] = listTranscriptPages({ legalName: 'Marisol Vega', dob: '1992-03-04' });

export const createPageJpeg = () => renderPageJpeg(TRANSCRIPT_PAGE);

export const createPdf = ({ pageCount = 1 } = {}) =>
  renderPdf(Array(pageCount).fill({ ...TRANSCRIPT_PAGE, rows: [] }));

export const createHeicHeader = () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

/** Returns a valid PDF of exactly `sizeBytes`, padded with white space before its last offset. */
export async function createPdfOfSize(sizeBytes) {
  const pdf = await createPdf();
  const trailerIndex = pdf.lastIndexOf('startxref');
  const padding = Buffer.alloc(sizeBytes - pdf.length, '\n');
  return Buffer.concat([pdf.subarray(0, trailerIndex), padding, pdf.subarray(trailerIndex)]);
}

/** Posts `files` (by default one PDF) for the requirement `type`, and returns the response. */
export async function requestUpload(applicant, options = {}) {
  const { type = 'photo_id', files, headers, ...fields } = options;
  const { requirement } = await getChecklistItem(applicant, type);
  const form = buildUploadForm(files ?? [await createPdf()], {
    requirementId: requirement.id,
    ...fields,
  });
  return applicant.api.request('POST', '/documents', form, headers);
}

/** Like requestUpload, but returns the Document and throws on a refusal. */
export async function uploadDocument(applicant, options) {
  const { status, body } = await requestUpload(applicant, options);
  if (body.error) throw new Error(`POST /documents returned ${status}: ${body.error.message}`);
  return body;
}

export const acceptDocument = (advisor, document) =>
  advisor.api.post(`/documents/${document.id}/decision`, { status: 'accepted' });

export const rejectDocument = (advisor, document, overrides) =>
  advisor.api.post(`/documents/${document.id}/decision`, {
    status: 'rejected',
    rejectReason: 'The back is cut off.',
    ...overrides,
  });
