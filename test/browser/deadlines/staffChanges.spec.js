import { findDeadline } from '../../support/deadlines.js';
import { createApplicant, createStudent, getAdvisor, getInstructor } from '../../support/users.js';
import { getButton, getText, getTextbox, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test("an advisor's award reaches the applicant as a notification that opens it", async ({
  server,
  openPhone,
}) => {
  const applicant = await createApplicant(server);
  const applicantPage = await openPhone({ user: applicant });
  const page = await openPhone({
    user: await getAdvisor(server),
    link: `applicants/${applicant.id}`,
  });
  await expect.poll(() => server.context.io.sockets.sockets.size).toBe(2);

  await pressButton(page, 'Set aid');
  await page.getByRole('radio', { name: /^Awarded/ }).click();
  await getTextbox(page, 'Aid in dollars').fill('$3,697.50');
  await pressButton(page, 'Save aid');

  await applicantPage
    .getByTestId('notification-tray')
    .getByText('News about your financial aid')
    .click();
  await expect(applicantPage.getByTestId('out-of-pocket')).toHaveText('$302.50');
});

test('an advisor extends a deadline for a whole program', async ({ server, openPhone }) => {
  const [applicant, peer] = [await createApplicant(server), await createApplicant(server)];
  const page = await openPhone({
    user: await getAdvisor(server),
    link: `applicants/${applicant.id}`,
  });

  await page.getByRole('button', { name: /^Send your photo ID/ }).click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('radio', { name: 'Everyone in this program and term' }).click();
  await pressButton(page, 'Save new date');

  await expect(getText(page, 'New date saved.')).toBeVisible();
  expect((await findDeadline(peer)).dueAt).toBe('2027-01-23T04:59:00.000Z');
});

test('an instructor sets a course deadline, and a student marks it done', async ({
  server,
  openPhone,
}) => {
  const instructor = await getInstructor(server);
  const student = await createStudent(server);
  const { courses } = await student.api.get('/enrollment');
  const studentPage = await openPhone({ user: student, link: 'deadlines' });
  const page = await openPhone({ user: instructor, link: `courses/${courses[0].id}` });

  await pressButton(page, 'Set a deadline');
  await getTextbox(page, 'Title').fill('Problem set 1');
  await pressButton(page, 'Set deadline');

  await getText(studentPage, 'Problem set 1').click();
  await pressButton(studentPage, 'Mark as done');
  await expect(getButton(studentPage, 'Mark as not done')).toBeVisible();
});
