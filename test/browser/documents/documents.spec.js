import { createPageJpeg, getChecklistItem, uploadDocument } from '../../support/documents.js';
import { createApplicant, getAdvisor } from '../../support/users.js';
import { getButton, getText, openTab, pressButton, setOffline } from '../support/actions.js';
import { getDocumentRow, pickFiles, pressDocumentRow, pressSend } from '../support/documents.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { startSlowLink } from '../support/slowLink.js';

const test = baseTest.extend({
  async slowLink({ server }, provide) {
    const slowLink = await startSlowLink(server.url);
    await provide(slowLink);
    slowLink.close();
  },
});

test('five pages on a slow link, with two disconnections and a reload, arrive exactly once', async ({
  server,
  slowLink,
  openPhone,
}) => {
  const applicant = await createApplicant(server);
  const page = await openPhone({
    server: { ...server, url: slowLink.url },
    user: applicant,
    link: 'documents',
  });
  const row = getDocumentRow(page, 'transcript');
  const waitForStall = (count) => expect.poll(slowLink.getStallCount).toBeGreaterThanOrEqual(count);

  await pressDocumentRow(page, 'transcript');
  await pickFiles(page, 'Choose from your photos', Array(5).fill(await createPageJpeg()));
  await pressSend(page);
  for (const attemptNumber of [1, 2]) {
    await waitForStall(attemptNumber);
    await setOffline(page, true);
    await expect(row).toContainText('You are offline');
    slowLink.dropConnections();
    await setOffline(page, false);
  }
  await waitForStall(3);
  expect((await getChecklistItem(applicant, 'transcript')).document).toBeNull();
  slowLink.stopStalling();
  await page.reload();
  await openTab(page, 'documents');

  await expect(row).toContainText('Uploaded');
  const { document } = await getChecklistItem(applicant, 'transcript');
  expect(document).toMatchObject({ version: 1, pageCount: 5 });
});

test('a rejection of one page shows live, and only that page is retaken', async ({
  server,
  openPhone,
}) => {
  const applicant = await createApplicant(server);
  const photo = await createPageJpeg();
  await uploadDocument(applicant, { files: [photo, photo] });
  const phone = await openPhone({ user: applicant, link: 'documents' });
  const advisorPhone = await openPhone({ user: await getAdvisor(server), link: 'review/next' });
  const row = getDocumentRow(phone, 'photo_id');

  await expect(row).toContainText('Under review');
  await pressButton(advisorPhone, 'Reject');
  await advisorPhone.getByRole('radio', { name: 'Cut off' }).click();
  await advisorPhone.getByRole('checkbox', { name: 'Page 2' }).click();
  await pressButton(advisorPhone, 'Reject and open next');

  await expect(row).toContainText('We need to see all four corners.');
  await pressButton(phone, 'Upload again');
  await pickFiles(phone, 'Take a photo', [photo]);
  await pressSend(phone);
  await expect(row).toContainText('Uploaded');
  const { document } = await getChecklistItem(applicant, 'photo_id');
  expect(document).toMatchObject({ version: 2, pageCount: 2 });
});

test('accepting is one tap a document, and Undo returns to the last one', async ({
  server,
  openPhone,
}) => {
  const applicant = await createApplicant(server);
  await uploadDocument(applicant);
  await uploadDocument(applicant, { type: 'transcript' });
  const page = await openPhone({ user: await getAdvisor(server), link: 'review' });

  await page.getByRole('button', { name: /Photo ID/ }).click();
  await pressButton(page, 'Accept and open next');
  await expect(getText(page, 'Transcript · Marisol Vega')).toBeVisible();
  await pressButton(page, 'Accept and open next');
  await expect(getText(page, 'Accepted: Transcript · Marisol Vega')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(getButton(page, 'Accept and open next')).toBeEnabled();
  const { items } = await applicant.api.get('/documents');
  expect(items.map((item) => item.status)).toEqual(['accepted', 'under_review', 'missing']);
});
