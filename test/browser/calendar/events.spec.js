import { applyTestCollege } from '../../support/college.js';
import { createApplicant, createStudent, createUser } from '../../support/users.js';
import { getButton, getText, getTextbox, pressButton, setOffline } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { getHandle, getPanelButton, openCalendar } from './support.js';

async function pickDateTime(page, fieldLabel, value) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByTestId('date-picker').fill(value);
  await pressButton(page, 'Done');
}

async function jumpToMonth(page, monthLabel) {
  await page.getByRole('button', { name: 'Choose a month' }).click();
  await pressButton(page, monthLabel);
}

test('an overnight shift is created from a free slot, copied, edited, deleted and restored', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server);
  const page = await openCalendar(openPhone, { user, timezoneId: 'America/Los_Angeles' });

  await page.getByTestId('day-2027-01-12').click();
  await getHandle(page).click();
  await pressButton(page, 'Add an event at 3 PM');
  await getTextbox(page, 'Title').fill('Shift');
  await pickDateTime(page, 'Ends', '2027-01-13T01:00');
  await pressButton(page, 'Save');
  await expect(page.getByTestId(/^dots-/)).toHaveCount(2);

  await getPanelButton(page, 'Shift').click();
  await pressButton(page, 'Copy to other days');
  await page.getByRole('checkbox', { name: 'Thursday 14 January' }).click();
  await pressButton(page, 'Copy to 1 day');
  await pressButton(page, 'Edit');
  await getTextbox(page, 'Title').fill('Late shift');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Late shift' })).toBeVisible();

  await pressButton(page, 'Delete');
  await expect(page.getByTestId('dots-2027-01-12')).toHaveCount(0);
  await pressButton(page, 'Undo');
  await expect(page.getByTestId(/^dots-/)).toHaveCount(4);

  const { items } = await user.api.get('/calendar?from=2027-01-01&to=2027-01-31');
  expect(items).toMatchObject([
    { title: 'Late shift', startAt: '2027-01-12T23:00:00.000Z', endAt: '2027-01-13T09:00:00.000Z' },
    { title: 'Shift', startAt: '2027-01-14T23:00:00.000Z', endAt: '2027-01-15T09:00:00.000Z' },
  ]);
});

test('offline, stored months and their events open, and a month never fetched says so', async ({
  server,
  openPhone,
}) => {
  const page = await openCalendar(openPhone, { user: await createStudent(server) });
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('getCalendarMonth("2027-02")'))
  );
  await setOffline(page, true);

  await jumpToMonth(page, 'Feb 2027');
  await page.getByTestId('day-2027-02-16').click();
  await getPanelButton(page, 'College Algebra').click();
  await expect(getText(page, 'Tuesday, February 16')).toBeVisible();
  await pressButton(page, 'Go back');

  await jumpToMonth(page, 'Mar 2027');
  await expect(page.getByText("This month isn't saved on your phone.")).toBeVisible();
  await expect(getButton(page, 'Tuesday 16 March, not loaded yet')).toBeVisible();

  await setOffline(page, false);
  await expect(getButton(page, 'Tuesday 16 March, 1 event')).toBeVisible();
});

test('a deadline that the college moves changes day live, and opens its task', async ({
  server,
  openPhone,
}) => {
  const page = await openCalendar(openPhone, { user: await createApplicant(server) });
  await expect(getButton(page, 'Friday 15 January, 1 deadline')).toBeVisible();

  await applyTestCollege(server, (college) => {
    college.deadlines[0].date = '2027-01-18';
  });
  await pressButton(page, 'Monday 18 January, 1 deadline');
  await getPanelButton(page, 'Send your photo ID').click();

  await expect(getText(page, 'Front and back.').first()).toBeVisible();
});
