import { runInPast } from './clock.js';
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

const HOURS_PER_DAY = 24;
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
  { name: 'darnell', type: 'photo_id', ageHours: 90, decision: ACCEPTANCE },
  { name: 'darnell', type: 'residency', ageHours: 70, isPdf: true, decision: ACCEPTANCE },
];

// Their schools mailed the transcript, so the advisor marks it as received.
const MAILED_TRANSCRIPT_NAMES = ['imani', 'declan'];

async function renderFiles(applicant, { type, isPdf, decision }) {
  if (type === 'photo_id') {
    return renderIdCardJpegs(applicant, { isBackCutOff: decision === CUT_OFF_REJECTION });
  }
  const pages = PAGE_LISTERS[type](applicant);
  return isPdf ? [await renderPdf(pages)] : Promise.all(pages.map(renderPageJpeg));
}

async function uploadDocument(applicant, upload) {
  const { requirement } = await getChecklistItem(applicant, upload.type);
  const form = buildUploadForm(await renderFiles(applicant, upload), {
    requirementId: requirement.id,
    fileName: requirement.label,
  });
  return applicant.api.post('/documents', form);
}

/** Uploads and accepts the documents of the learner `name`, who is about to get an offer. */
export async function seedAcceptedDocuments(users, name) {
  const types = ['photo_id', ...Object.keys(PAGE_LISTERS)].filter(
    (type) => type !== 'transcript' || !MAILED_TRANSCRIPT_NAMES.includes(name)
  );
  await Promise.all(
    types.map(async (type) => {
      const { id } = await uploadDocument(users[name], { type, isPdf: true });
      await users.dana.api.post(`/documents/${id}/decision`, ACCEPTANCE);
    })
  );
}

/** Returns the `{ ageHours, run }` steps of an upload and of its review. */
function listUploadSteps(users, upload) {
  const { name, ageHours, decision, isOpened } = upload;
  const { api } = users.dana;
  let documentPath;
  async function sendDocument() {
    documentPath = `/documents/${(await uploadDocument(users[name], upload)).id}`;
  }
  async function openDocument() {
    await api.post(`${documentPath}/claim`);
    await api.delete(`${documentPath}/claim`);
  }
  const decideDocument = () => api.post(`${documentPath}/decision`, decision);
  return [
    { ageHours, run: sendDocument },
    (isOpened || decision) && { ageHours: ageHours - REVIEW_DELAY_HOURS, run: openDocument },
    decision && { ageHours: ageHours - DECISION_DELAY_HOURS, run: decideDocument },
  ].filter(Boolean);
}

/** Gives the applicants without an offer documents in every state. */
export async function seedDocuments(server, users) {
  const steps = APPLICANT_UPLOADS.flatMap((upload) => listUploadSteps(users, upload));
  for (const { ageHours, run } of steps.sort((first, second) => second.ageHours - first.ageHours)) {
    await runInPast(server, ageHours / HOURS_PER_DAY, run);
  }
}
