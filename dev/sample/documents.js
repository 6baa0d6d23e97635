import { HOUR_MS } from '@larkway/domain/time';
import { eq } from 'drizzle-orm';
import { documents } from '../../server/features/documents/tables.js';
import { renderIdCardJpegs, renderPageJpeg, renderPdf } from './documentFiles.js';
import {
  listAgreementPages,
  listAidSummaryPages,
  listTranscriptPages,
  listUtilityBillPages,
} from './documentTexts.js';
import { buildUploadForm, getChecklistItem } from './documentUploads.js';

const PAGE_LISTERS = {
  transcript: listTranscriptPages,
  residency: listUtilityBillPages,
  aid_summary: listAidSummaryPages,
  agreement: listAgreementPages,
};

const REVIEW_DELAY_HOURS = 21.4;
const DECISION_DELAY_HOURS = 21.45;
const ACCEPTANCE = { status: 'accepted' };
const CUT_OFF_REJECTION = {
  status: 'rejected',
  rejectCode: 'cut_off',
  rejectReason: 'The back is cut off.',
  rejectedPages: [2],
};

const APPLICANT_UPLOADS = [
  { name: 'marisol', type: 'agreement', ageHours: 120, decision: ACCEPTANCE },
  { name: 'marisol', type: 'photo_id', ageHours: 22, decision: CUT_OFF_REJECTION },
  { name: 'marisol', type: 'transcript', ageHours: 44, isOpened: true },
  { name: 'marisol', type: 'aid_summary', ageHours: 3, isPdf: true },
  { name: 'samuel', type: 'photo_id', ageHours: 100, decision: CUT_OFF_REJECTION },
  { name: 'samuel', type: 'photo_id', ageHours: 52 },
  { name: 'samuel', type: 'residency', ageHours: 20 },
  { name: 'fatima', type: 'photo_id', ageHours: 140, decision: ACCEPTANCE },
  { name: 'fatima', type: 'aid_summary', ageHours: 30, isPdf: true },
  { name: 'linh', type: 'photo_id', ageHours: 26 },
  { name: 'linh', type: 'agreement', ageHours: 6 },
];

// Their schools mailed the transcript, so the advisor marks it as received.
const MAILED_TRANSCRIPT_NAMES = ['imani', 'declan'];
const ADMITTED_AGE_DAYS = { offered: 6, confirmed: 15, studying: 75 };

async function renderFiles(applicant, { type, isPdf, decision }) {
  if (type === 'photo_id') {
    return renderIdCardJpegs(applicant, { isBackCutOff: decision === CUT_OFF_REJECTION });
  }
  const pages = PAGE_LISTERS[type](applicant);
  return isPdf ? [await renderPdf(pages)] : Promise.all(pages.map(renderPageJpeg));
}

async function seedUpload({ context }, users, upload) {
  const { name, type, ageHours, decision, isOpened } = upload;
  const applicant = users[name];
  const advisorApi = users.dana.api;
  const { requirement } = await getChecklistItem(applicant, type);
  const form = buildUploadForm(await renderFiles(applicant, upload), {
    requirementId: requirement.id,
    fileName: requirement.label,
  });
  const { id } = await applicant.api.post('/documents', form);
  if (decision) await advisorApi.post(`/documents/${id}/decision`, decision);
  if (isOpened) {
    await advisorApi.post(`/documents/${id}/claim`);
    await advisorApi.delete(`/documents/${id}/claim`);
  }

  // The API has no way to backdate an upload.
  const getInstant = (delayHours) =>
    new Date(context.clock.now() - (ageHours - delayHours) * HOUR_MS);
  await context.db
    .update(documents)
    .set({
      uploadedAt: getInstant(0),
      reviewStartedAt: (decision || isOpened) && getInstant(REVIEW_DELAY_HOURS),
      decidedAt: decision && getInstant(DECISION_DELAY_HOURS),
    })
    .where(eq(documents.id, id));
}

/** Uploads and accepts the documents of the learner `name`, who is about to get an offer. */
export async function seedAcceptedDocuments(server, users, { name, stage }) {
  const types = ['photo_id', ...Object.keys(PAGE_LISTERS)].filter(
    (type) => type !== 'transcript' || !MAILED_TRANSCRIPT_NAMES.includes(name)
  );
  await Promise.all(
    types.map((type, index) => {
      const ageHours = (ADMITTED_AGE_DAYS[stage] - index) * 24;
      return seedUpload(server, users, { name, type, ageHours, isPdf: true, decision: ACCEPTANCE });
    })
  );
}

/** Gives the applicants without an offer documents in every state. */
export async function seedDocuments(server, users) {
  for (const upload of APPLICANT_UPLOADS) await seedUpload(server, users, upload);
}
