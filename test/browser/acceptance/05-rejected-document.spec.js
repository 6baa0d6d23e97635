import {
  createPageJpeg,
  getChecklistItem,
  rejectDocument,
  uploadDocument,
} from '../../support/documents.js';
import { createApplicant, getAdvisor } from '../../support/users.js';
import { getText, pressButton } from '../support/actions.js';
import { pickFiles, pressDocumentRow, pressSend } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

test('a rejected document shows its reason and becomes uploaded when sent again', async ({
  server,
  openPhone,
}) => {
  const applicant = await createApplicant(server);
  const rejectReason = 'The back is cut off.';
  await rejectDocument(await getAdvisor(server), await uploadDocument(applicant), { rejectReason });
  const page = await openPhone({ user: applicant, link: 'documents' });

  await pressDocumentRow(page, 'photo_id');
  await expect(getText(page, 'What we need')).toBeVisible();
  await expect(getText(page, rejectReason)).toBeVisible();
  await pressButton(page, 'Upload again');
  await pickFiles(page, 'Take a photo', [await createPageJpeg()]);
  await pressSend(page);

  await expect(page.getByTestId('document-status')).toContainText('Uploaded');
  const { document } = await getChecklistItem(applicant, 'photo_id');
  expect(document).toMatchObject({ status: 'uploaded', version: 2 });
});
