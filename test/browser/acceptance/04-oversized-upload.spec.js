import { createPdfOfSize, getChecklistItem } from '../../support/documents.js';
import { createApplicant } from '../../support/users.js';
import { pickFiles, pressDocumentRow } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

test('a 12 MB PDF shows the size error and is never sent', async ({ server, openPhone }) => {
  const applicant = await createApplicant(server);
  const page = await openPhone({ user: applicant, link: 'documents' });
  const requests = [];
  page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));

  await pressDocumentRow(page, 'transcript');
  await pickFiles(page, 'Choose a file', [await createPdfOfSize(12 * 1024 * 1024)]);

  await expect(page.getByRole('alert')).toContainText('That file is over 10 MB.');
  expect(requests).not.toContain(`POST ${server.url}/documents`);
  expect((await getChecklistItem(applicant, 'transcript')).document).toBeNull();
});
