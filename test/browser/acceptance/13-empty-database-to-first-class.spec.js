import { addDaysToKey, getDayKey } from '@larkway/domain/time';
import { allowLoopbackOrigins } from '../../../dev/cors.js';
import { createProductionServer } from '../../../server/production.js';
import { createTestClock } from '../../support/clock.js';
import { ADVISOR_EMAIL, buildTestCollege, INSTRUCTOR_EMAIL } from '../../support/college.js';
import { runCollegeCommand, runCollegeFileCommand } from '../../support/commands.js';
import { createPageJpeg, createPdf } from '../../support/documents.js';
import { createTestEnvironment } from '../../support/environment.js';
import { startSmtpServer } from '../../support/smtp.js';
import { acceptInvitationThroughScreens, registerThroughScreens } from '../support/accountSteps.js';
import {
  getButton,
  getScreen,
  getText,
  getTextbox,
  openTab,
  pressButton,
  restartApp,
} from '../support/actions.js';
import { getDocumentRow, pickFiles, pressDocumentRow, pressSend } from '../support/documents.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { expectPlayingVideo } from '../support/live.js';
import { observeMedia } from '../support/media.js';

const APPLICANT_EMAIL = 'rosa@example.test';

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async server({}, provide) {
    const smtp = await startSmtpServer();
    const { environment, removeEnvironment } = await createTestEnvironment();
    environment.SMTP_URL = smtp.url;
    // The operator's command reads the system clock, so the server's starts at the same time.
    const clock = createTestClock(Date.now());
    const server = await createProductionServer(environment, clock);
    allowLoopbackOrigins(server.httpServer);
    const port = await server.listen();
    await server.startWorkers();
    await provide({ url: `http://127.0.0.1:${port}`, environment, clock, smtp });
    await server.close();
    await smtp.close();
    await removeEnvironment();
  },
});

/** Orientation and the daily class both run from 18:00 to 19:00 UTC. */
function buildCollege({ orientationDay, firstClassDay }) {
  const college = buildTestCollege();
  college.timeZone = 'UTC';
  college.terms = [
    { key: 'spring', name: 'Spring', start: firstClassDay, end: addDaysToKey(firstClassDay, 6) },
  ];
  college.programs[0].courses[0].meetings = [
    { days: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'], start: '18:00', end: '19:00' },
  ];
  college.sessions[0].date = orientationDay;
  college.deadlines.forEach((deadline) => Object.assign(deadline, { date: orientationDay }));
  return college;
}

async function inviteStaff({ environment, smtp }, page, { email, role, legalName }) {
  await runCollegeCommand(environment, 'invite', email, role);
  const code = await smtp.waitForCode(email);
  await acceptInvitationThroughScreens(page, { email, code, legalName });
}

async function confirmEmail({ smtp }, page) {
  await pressButton(page, 'Enter code');
  await getTextbox(page, '6-digit code').fill(await smtp.waitForCode(APPLICANT_EMAIL));
  await pressButton(page, 'Confirm email');
}

async function submitApplication(page) {
  await pressButton(page, 'Start your application');
  await pressButton(page, 'Next: your education');
  await page.getByRole('radio', { name: 'GED or HiSET' }).click();
  await getTextbox(page, 'School or test center').fill('Eastside Adult Learning');
  await getTextbox(page, 'Year finished').fill('2015');
  await pressButton(page, 'Next: your program');
  await page.getByRole('radio', { name: /^Business/ }).click();
  await pressButton(page, 'Next: review');
  await pressButton(page, 'Submit application');
  await expect(getText(page, 'Your application is in')).toBeVisible();
  await pressButton(page, 'Go back');
}

async function sendFile(page, type, optionName, bytes) {
  await pickFiles(page, optionName, [bytes]);
  await pressSend(page);
  await expect(getDocumentRow(page, type)).toContainText(/Uploaded|Under review/);
}

async function exchangeDocuments(page, advisorPage) {
  await openTab(page, 'documents');
  await pressDocumentRow(page, 'photo_id');
  await sendFile(page, 'photo_id', 'Take a photo', await createPageJpeg());
  await pressDocumentRow(page, 'transcript');
  await sendFile(page, 'transcript', 'Choose a file', await createPdf());

  await openTab(advisorPage, 'review');
  await getButton(advisorPage, /Rosa Núñez/)
    .filter({ hasText: 'Photo ID' })
    .click();
  await pressButton(advisorPage, 'Reject');
  await advisorPage.getByRole('radio', { name: 'Cut off' }).click();
  await pressButton(advisorPage, 'Reject and open next');
  await expect(getText(advisorPage, 'Transcript · Rosa Núñez')).toBeVisible();

  await expect(getDocumentRow(page, 'photo_id')).toContainText('We need to see all four corners.');
  await pressButton(page, 'Upload again');
  await sendFile(page, 'photo_id', 'Take a photo', await createPageJpeg());

  await pressButton(advisorPage, 'Accept and open next');
  await expect(getText(advisorPage, 'Photo ID · Rosa Núñez')).toBeVisible();
  await pressButton(advisorPage, 'Accept and open next');
  await pressButton(advisorPage, 'Back to the queue');
  await expect(getText(page, 'All accepted')).toBeVisible();
}

async function awardAidAndOffer(advisorPage) {
  await openTab(advisorPage, 'applicants');
  await pressButton(advisorPage, /Rosa Núñez/);
  await pressButton(advisorPage, 'Set aid');
  await advisorPage.getByRole('radio', { name: /^Awarded/ }).click();
  await getTextbox(advisorPage, 'Aid in dollars').fill('4500');
  await pressButton(advisorPage, 'Save aid');
  await pressButton(advisorPage, 'Offer');
  await pressButton(advisorPage, 'Send offer');
}

async function confirmEnrollment(page) {
  await openTab(page, 'home');
  await pressButton(page, 'Aid');
  await expect(page.getByTestId('out-of-pocket')).toHaveText('$0');
  await pressButton(page, 'Go back');
  await pressButton(page, 'You got in! See your offer');
  await pressButton(page, 'Confirm enrollment');
  await expect(getText(page, 'Your place is saved')).toBeVisible();
}

async function joinFromHome(page, title) {
  await restartApp(page);
  // Until it is refetched, the cached Home can still offer the previous session.
  await expect(getScreen(page, 'home')).toContainText(title);
  await getButton(page, /^Join/).first().click();
  await expectPlayingVideo(page, 'live-preview');
  await page.getByTestId('live-join').click();
}

async function attendSession({ clock }, { title, day, page, hostPage, hostName }) {
  clock.setTime(`${day}T17:55:00Z`);
  await Promise.all([joinFromHome(hostPage, title), joinFromHome(page, title)]);
  await expectPlayingVideo(page.getByTestId(/^tile-/).filter({ hasText: hostName }), /^video-/);
  await pressButton(hostPage, 'Leave');
  await pressButton(hostPage, 'End class');
  await expect(page.getByTestId(/^tile-/)).toHaveCount(0);
  clock.setTime(`${day}T19:01:00Z`);
}

test('a new person goes from an empty database to a first live class', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const today = getDayKey(server.clock.now(), 'UTC');
  const orientationDay = addDaysToKey(today, 14);
  const firstClassDay = addDaysToKey(today, 21);
  await runCollegeFileCommand(
    server.environment,
    'apply',
    buildCollege({ orientationDay, firstClassDay })
  );
  const [page, advisorPage, instructorPage] = await Promise.all(
    Array.from({ length: 3 }, () => openPhone({ onContext: observeMedia }))
  );
  const advisor = { email: ADVISOR_EMAIL, role: 'advisor', legalName: 'Dana Okafor' };
  const instructor = { email: INSTRUCTOR_EMAIL, role: 'instructor', legalName: 'Astrid Lindqvist' };
  await inviteStaff(server, advisorPage, advisor);
  await inviteStaff(server, instructorPage, instructor);

  await registerThroughScreens(page, { email: APPLICANT_EMAIL, legalName: 'Rosa Núñez' });
  await confirmEmail(server, page);
  await submitApplication(page);
  await exchangeDocuments(page, advisorPage);
  await awardAidAndOffer(advisorPage);
  await confirmEnrollment(page);
  await attendSession(server, {
    title: 'Orientation',
    day: orientationDay,
    page,
    hostPage: advisorPage,
    hostName: advisor.legalName,
  });
  await attendSession(server, {
    title: 'College Algebra',
    day: firstClassDay,
    page,
    hostPage: instructorPage,
    hostName: instructor.legalName,
  });

  await restartApp(page);
  await openTab(page, 'journey');
  await expect(getScreen(page, 'journey').getByRole('img', { name: /: done$/ })).toHaveCount(6);
});
