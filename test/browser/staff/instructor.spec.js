import { createStudent, getInstructor } from '../../support/users.js';
import { getText, getTextbox, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const CALENDAR_PATH = '/calendar?from=2027-01-08T00:00:00Z&to=2027-01-15T00:00:00Z';

test("adding, moving and cancelling a session updates a student's calendar", async ({
  server,
  openPhone,
}) => {
  const student = await createStudent(server);
  const listEvents = async () => (await student.api.get(CALENDAR_PATH)).items;
  const page = await openPhone({ user: await getInstructor(server), link: 'sessions' });

  await pressButton(page, 'Add a session');
  await getTextbox(page, 'Title').fill('Office hours');
  await pressButton(page, 'Add and tell students');
  await expect.poll(listEvents).toMatchObject([{ title: 'Office hours' }]);

  await pressButton(page, 'Move or cancel Office hours on January 8');
  await page.getByRole('button', { name: /^Start/ }).click();
  await page.locator('input[type=datetime-local]').fill('2027-01-11T09:30');
  await pressButton(page, 'Done');
  await pressButton(page, 'Move and tell students');
  await expect
    .poll(listEvents)
    .toMatchObject([{ startAt: '2027-01-11T14:30:00.000Z', endAt: '2027-01-11T15:30:00.000Z' }]);

  await pressButton(page, 'Move or cancel Office hours on January 11');
  await pressButton(page, 'Cancel this session');
  await pressButton(page, 'Cancel session');
  await expect(getText(page, 'Cancelled')).toBeVisible();
  expect(await listEvents()).toMatchObject([{ cancelledAt: expect.any(String) }]);
});

test('the roster opens a conversation with a student', async ({ server, openPhone }) => {
  const student = await createStudent(server, { preferredName: 'Mari' });
  const page = await openPhone({ user: await getInstructor(server) });
  await page.getByRole('button', { name: '1 student' }).click();
  await pressButton(page, 'Message Mari');
  await page.getByRole('textbox').fill('Welcome to algebra');
  await pressButton(page, 'Send');
  await expect
    .poll(async () => (await student.api.get('/conversations')).items)
    .toMatchObject([{ unreadCount: 1 }]);
});
