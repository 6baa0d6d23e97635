import { HOUR_MS } from '@larkway/domain/time';
import { eq } from 'drizzle-orm';
import { documents } from '../../server/features/documents/tables.js';
import {
  buildUploadForm,
  createIdCardJpegs,
  createPageJpeg,
  createPdf,
  getChecklistItem,
} from './documentFiles.js';

const createPages = (titles, { legalName }) =>
  Promise.all(titles.map((title) => createPageJpeg(title, legalName)));

const FILE_FACTORIES = {
  photo_id: createIdCardJpegs,
  transcript: (user) =>
    createPages(['Eastside High School transcript', 'Grades 9 and 10', 'Grades 11 and 12'], user),
  residency: (user) => createPages(['Riverbend Power and Light'], user),
  agreement: (user) => createPages(['Student agreement'], user),
  aid_summary: async ({ dob }) => [
    await createPdf({
      title: 'Aid application summary',
      lines: [`Date of birth: ${dob}`, 'Application status: processed', 'Student aid index: 0'],
      pageCount: 2,
    }),
  ],
};

const REVIEW_DELAY_HOURS = 30;
const ACCEPTANCE = { status: 'accepted' };
const CUT_OFF_REJECTION = {
  status: 'rejected',
  rejectCode: 'cut_off',
  rejectReason: 'The back is cut off.',
  rejectedPages: [2],
};

const UPLOADS = [
  { name: 'marisol', type: 'agreement', ageHours: 120, decision: ACCEPTANCE },
  { name: 'marisol', type: 'photo_id', ageHours: 30, decision: CUT_OFF_REJECTION },
  { name: 'marisol', type: 'transcript', ageHours: 44, isOpened: true },
  { name: 'marisol', type: 'aid_summary', ageHours: 3 },
  { name: 'samuel', type: 'photo_id', ageHours: 100, decision: CUT_OFF_REJECTION },
  { name: 'samuel', type: 'photo_id', ageHours: 52 },
  { name: 'samuel', type: 'residency', ageHours: 20 },
  { name: 'fatima', type: 'photo_id', ageHours: 140, decision: ACCEPTANCE },
  { name: 'fatima', type: 'aid_summary', ageHours: 30 },
  { name: 'linh', type: 'photo_id', ageHours: 26 },
  { name: 'linh', type: 'agreement', ageHours: 6 },
];

export async function seedDocuments({ context }, users) {
  const advisorApi = users.dana.api;
  for (const { name, type, ageHours, decision, isOpened } of UPLOADS) {
    const applicant = users[name];
    const { requirement } = await getChecklistItem(applicant, type);
    const form = buildUploadForm(await FILE_FACTORIES[type](applicant), {
      requirementId: requirement.id,
      fileName: requirement.label,
    });
    const { id } = await applicant.api.post('/documents', form);
    if (decision || isOpened) await advisorApi.post(`/documents/${id}/claim`);
    if (decision) await advisorApi.post(`/documents/${id}/decision`, decision);
    if (isOpened) await advisorApi.delete(`/documents/${id}/claim`);

    // The API has no way to backdate an upload.
    const uploadedAt = new Date(context.clock.now() - ageHours * HOUR_MS);
    const reviewedAt = new Date(context.clock.now() - (ageHours - REVIEW_DELAY_HOURS) * HOUR_MS);
    await context.db
      .update(documents)
      .set({
        uploadedAt,
        reviewStartedAt: (decision || isOpened) && reviewedAt,
        decidedAt: decision && reviewedAt,
      })
      .where(eq(documents.id, id));
  }
}
