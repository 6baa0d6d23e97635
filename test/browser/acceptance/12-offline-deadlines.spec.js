import { createApplicant } from '../../support/users.js';
import { getText, openLink, restartApp, setOffline } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

async function expectCachedDeadlines(page) {
  await openLink(page, 'deadlines');
  await expect(page.getByRole('heading', { name: 'Deadlines', exact: true })).toBeVisible();
  await expect(getText(page, 'Send your photo ID')).toBeVisible();
  await expect(getText(page, 'Offline')).toBeVisible();
}

test('in airplane mode Deadlines shows the cached list, also after a restart', async ({
  server,
  openPhone,
}) => {
  // The Deadlines screen is never opened while online.
  const page = await openPhone({ user: await createApplicant(server) });
  await page.waitForFunction(() =>
    Object.keys(window.localStorage).some((key) => key.includes('query/getDeadlines'))
  );

  await setOffline(page, true);
  await expectCachedDeadlines(page);

  await restartApp(page);
  await expectCachedDeadlines(page);
});
