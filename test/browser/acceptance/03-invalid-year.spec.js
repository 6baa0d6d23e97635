import { createApplicant } from '../../support/users.js';
import { getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('submitting a draft with gradYear 2099 shows an inline error and keeps it a draft', async ({
  server,
  openPhone,
}) => {
  const applicant = await createApplicant(server);
  await applicant.api.patch('/application', { gradYear: 2099 });
  const page = await openPhone({ user: applicant, link: 'application' });

  await pressButton(page, 'Next: your education');
  await pressButton(page, 'Next: your program');
  await pressButton(page, 'Next: review');
  await pressButton(page, 'Submit application');

  await expect(getText(page, 'Enter a year from 1950 to 2027.')).toBeVisible();
  expect((await applicant.api.get('/application')).status).toBe('draft');
});
