import { createEmail } from '../../support/users.js';
import { registerThroughScreens } from '../support/accountSteps.js';
import { getButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('a new account sees the stepper at Application and "Start your application"', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await registerThroughScreens(page, { email: createEmail(), legalName: 'Marisol Vega' });

  await expect(page.getByRole('img', { name: 'Application: current step' })).toBeVisible();
  await expect(getButton(page, 'Start your application')).toBeVisible();
});
