import { createApplicant, createUser, getAdvisor } from '../../support/users.js';
import { getButton, getText, getTextbox, openTab, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const getRows = (page, name) => page.getByTestId('applicant-list').getByRole('button', { name });

test('a submission appears on Home, goes under review when opened, and gets an offer', async ({
  server,
  openPhone,
}) => {
  const applicant = await createApplicant(server);
  const getStatus = async () => (await applicant.api.get('/application')).status;
  const page = await openPhone({ user: await getAdvisor(server) });
  await expect(getText(page, "You're all caught up")).toBeVisible();

  await applicant.api.post('/application/submit');
  await pressButton(page, 'Read applications');
  await getRows(page, 'Marisol Vega').click();
  await expect.poll(getStatus).toBe('under_review');

  await pressButton(page, 'Offer');
  await pressButton(page, 'Send offer');
  await expect.poll(getStatus).toBe('offered');
  await pressButton(page, 'Go back');
  await expect(getText(page, 'Nobody matches')).toBeVisible();
});

test("a step on Home replaces the list's search", async ({ server, openPhone }) => {
  await createApplicant(server, { legalName: 'Rosa Núñez' });
  await createApplicant(server, { legalName: 'Theo Brandt', stage: 'submitted' });
  const page = await openPhone({ user: await getAdvisor(server), link: 'applicants' });
  await page.getByRole('searchbox').fill('NUNEZ');
  await expect(getRows(page)).toHaveText([/Rosa Núñez/]);

  await openTab(page, 'home');
  await pressButton(page, 'Documents 1');
  await expect(getRows(page)).toHaveText([/Theo Brandt/]);
});

test('scrolling loads the next page of applicants', async ({ server, openPhone }) => {
  await Promise.all(Array.from({ length: 40 }, () => createUser(server)));
  await createUser(server, { legalName: 'Zora Last' });
  const page = await openPhone({ user: await getAdvisor(server), link: 'applicants' });
  await page.getByTestId('applicant-list').hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 10_000);
        return getRows(page, 'Zora Last').count();
      },
      { intervals: [100] }
    )
    .toBe(1);
});

test('a corrected name shows on the page and in the list', async ({ server, openPhone }) => {
  await createApplicant(server, { stage: 'under_review' });
  const page = await openPhone({ user: await getAdvisor(server), link: 'applicants' });
  await getRows(page, 'Marisol Vega').click();
  await pressButton(page, 'Correct name or birth date');
  await getTextbox(page, 'Legal name').fill('Marisol Vega Ruiz');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Message Marisol Vega Ruiz')).toBeVisible();
  await pressButton(page, 'Go back');
  await expect(getRows(page)).toHaveText([/Marisol Vega Ruiz/]);
});
