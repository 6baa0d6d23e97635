import { createUser } from '../../support/users.js';
import {
  getText,
  getTextbox,
  openLink,
  pressButton,
  restartApp,
  setOffline,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

async function fillHalfOfDraft(page) {
  await page.getByRole('radio', { name: 'GED or HiSET' }).click();
  await getTextbox(page, 'School or test center').fill('Eastside Adult Learning');
}

test('a half-filled draft is restored after the app is killed', async ({ server, openPhone }) => {
  const page = await openPhone({ user: await createUser(server), link: 'application' });
  await pressButton(page, 'Next: your education');
  await setOffline(page, true);
  await fillHalfOfDraft(page);

  await restartApp(page);
  await openLink(page, 'application');

  await expect(page.getByRole('radio', { name: 'GED or HiSET' })).toBeChecked();
  await expect(getTextbox(page, 'School or test center')).toHaveValue('Eastside Adult Learning');
});

test('a draft edited offline reaches the server on reconnecting', async ({ server, openPhone }) => {
  const user = await createUser(server);
  const page = await openPhone({ user, link: 'application' });
  await pressButton(page, 'Next: your education');
  await setOffline(page, true);
  await fillHalfOfDraft(page);
  await expect(getText(page, 'Saved on phone')).toBeVisible();

  await setOffline(page, false);

  await expect(getText(page, 'Saved')).toBeVisible();
  expect(await user.api.get('/application')).toMatchObject({
    highestEducation: 'ged',
    schoolName: 'Eastside Adult Learning',
  });
});
