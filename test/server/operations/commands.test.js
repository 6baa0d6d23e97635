import assert from 'node:assert/strict';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { stringify } from 'yaml';
import { applyFile, checkFile } from '../../../server/commands/collegeFile.js';
import { addToCourse, dropFromCourse } from '../../../server/commands/courses.js';
import { exportCsv } from '../../../server/commands/exports.js';
import { sendTestMail } from '../../../server/commands/mail.js';
import { deactivateStaff, sendInvitation } from '../../../server/commands/staff.js';
import { parseCollegeFile } from '../../../server/features/college/file/parse.js';
import { createSmtpMailer } from '../../../server/platform/mail.js';
import { assertRefusal } from '../../support/assertions.js';
import { applyTestCollege, buildTestCollege } from '../../support/college.js';
import { runCollegeCommand, runInTemporaryDirectory } from '../../support/commands.js';
import { startServerForFile } from '../../support/fileServer.js';
import { readLatestCode } from '../../support/mail.js';
import { startSmtpServer } from '../../support/smtp.js';
import { connectSocket, waitForEvent } from '../../support/socket.js';
import {
  createApplicant,
  createEmail,
  createStudent,
  createUser,
  TEST_PASSWORD,
} from '../../support/users.js';

const server = await startServerForFile();
const smtp = await startSmtpServer();
after(() => smtp.close());
const { context } = server;

function buildFile(editCollege = () => {}) {
  const college = buildTestCollege();
  editCollege(college);
  return parseCollegeFile(stringify(college));
}

async function acceptInvitation(email) {
  const body = { email, code: await readLatestCode(server, email), password: TEST_PASSWORD };
  return server.anonymous.request('POST', '/auth/accept-invitation', body);
}

describe('check and apply', () => {
  const editedFile = buildFile((college) => {
    college.programs[0].tuition = 4500;
    college.programs.pop();
  });

  test('check lists each record that would change', async () => {
    const report = await checkFile(context, editedFile);
    assert.match(report, /^update programs: 1\n {2}business \(tuitionCents\)$/m);
    assert.match(report, /^archive programs: 1\n {2}technology$/m);
  });

  test('check changes nothing', async () => {
    await checkFile(context, editedFile);
    assert.match(await applyFile(context, buildFile()), /The database already matches the file.$/);
  });

  test('check names an instructor who has no account', async () => {
    const file = buildFile((college) => {
      college.programs[0].courses[0].instructor = 'typo@college.test';
    });
    assert.match(await checkFile(context, file), /^typo@college.test teaches a course but/m);
  });
});

describe('deactivate', () => {
  test('as a separate process, disconnects the socket that a running server holds', async () => {
    const advisor = await createUser(server, { role: 'advisor' });
    const disconnection = waitForEvent(await connectSocket(server, advisor), 'disconnect');
    await runCollegeCommand(server.environment, 'deactivate', advisor.email.toUpperCase());
    assert.equal(await disconnection, 'io server disconnect');
  });

  test('refuses the access token and the password', async () => {
    const { api, email, password } = await createUser(server, { role: 'advisor' });
    await deactivateStaff(context, email);
    assertRefusal(await api.request('GET', '/me'), 401, 'unauthorized');
    await assert.rejects(server.anonymous.post('/auth/login', { email, password }), /returned 40/);
  });

  test('is undone by a new invitation', async () => {
    const { id, email } = await createUser(server, { role: 'instructor' });
    await deactivateStaff(context, email);
    await sendInvitation(context, email, 'instructor');
    assert.equal((await acceptInvitation(email)).body.user.id, id);
  });

  test('cancels an unused invitation', async () => {
    const email = createEmail();
    await sendInvitation(context, email, 'advisor');
    await deactivateStaff(context, email);
    assertRefusal(await acceptInvitation(email), 400, 'invalid_code');
  });

  test('refuses an applicant', async () => {
    const { email } = await createUser(server);
    await assert.rejects(deactivateStaff(context, email), /has no staff account or invitation/);
  });
});

describe('add-course and drop-course', () => {
  const code = 'MAT 110';

  async function createDroppedStudent() {
    const student = await createStudent(server);
    await dropFromCourse(context, { email: student.email, code });
    return student;
  }

  async function listCourseCodes(student) {
    const { courses } = await student.api.get('/enrollment');
    return courses.map((course) => course.code);
  }

  test('a dropped course stays dropped when the file is applied again', async () => {
    const student = await createDroppedStudent();
    await applyTestCollege(server);
    assert.deepEqual(await listCourseCodes(student), []);
  });

  test('a dropped course can be added again', async () => {
    const student = await createDroppedStudent();
    await addToCourse(context, { email: student.email, code });
    assert.deepEqual(await listCourseCodes(student), [code]);
  });

  test('adds a course of another program', async () => {
    const student = await createStudent(server, { programIndex: 1 });
    await addToCourse(context, { email: student.email, code, programKey: 'business' });
    assert.deepEqual(await listCourseCodes(student), [code]);
  });

  test('reports a student who is already in the course', async () => {
    const { email } = await createStudent(server);
    assert.match(await addToCourse(context, { email, code }), /is already in business\/spring/);
  });

  test('refuses an unknown course', async () => {
    const { email } = await createStudent(server);
    const addition = addToCourse(context, { email, code, termKey: 'fall' });
    await assert.rejects(addition, /There is no course business\/fall\/MAT 110/);
  });

  test('refuses someone without a confirmed enrollment', async () => {
    const { email } = await createApplicant(server);
    await assert.rejects(addToCourse(context, { email, code }), /has no confirmed enrollment/);
  });
});

describe('test-mail', () => {
  const sendThrough = (smtpUrl, email) =>
    sendTestMail({ ...context, mailer: createSmtpMailer({ ...context.config, smtpUrl }) }, email);

  test('delivers over SMTP from MAIL_FROM', async () => {
    const email = createEmail();
    await sendThrough(smtp.url, email);
    assert.equal((await smtp.waitForMessage(email)).from, server.environment.MAIL_FROM);
  });

  test('reports a stopped mail server in one line', async () => {
    const stoppedSmtp = await startSmtpServer();
    await stoppedSmtp.close();
    await assert.rejects(sendThrough(stoppedSmtp.url, createEmail()), {
      message: /^The mail was not sent \(.*ECONNREFUSED.*\): check SMTP_URL and MAIL_FROM.$/,
    });
  });
});

describe('export', () => {
  const readExport = (exportName) =>
    runInTemporaryDirectory(async (directory) => {
      const path = join(directory, 'export.csv');
      await exportCsv(context, exportName, path);
      return { lines: (await readFile(path, 'utf8')).split('\r\n'), mode: (await stat(path)).mode };
    });

  async function findRow(exportName, user) {
    const { lines } = await readExport(exportName);
    return lines.find((line) => line.includes(user.id));
  }

  test("has an applicant's profile and application, dated in the college's zone", async () => {
    server.clock.setTime('2027-01-09T03:00:00Z');
    const user = await createApplicant(server, { stage: 'submitted', legalName: 'Zoë Núñez' });
    assert.equal(
      (await findRow('applicants', user)).replaceAll('"', ''),
      `${user.id},Zoë Núñez,,${user.email},yes,202-555-0143,1992-03-04,Business,Spring 2027,` +
        'submitted,high_school,Eastside High School,2015,2027-01-08,2027-01-08'
    );
  });

  test("has a student's enrollment and courses", async () => {
    const row = await findRow('enrollments', await createStudent(server));
    assert.ok(row.endsWith('"confirmed",2027-01-08,2027-01-08,"MAT 110"'), row);
  });

  for (const prefix of ['=', '+', '-', '@']) {
    test(`keeps text that starts with ${prefix} from becoming a formula`, async () => {
      const user = await createApplicant(server);
      await user.api.patch('/application', { schoolName: `${prefix}SUM(1,"2")` });
      assert.ok((await findRow('applicants', user)).includes(`,"'${prefix}SUM(1,""2"")",`));
    });
  }

  test('starts with a byte-order mark and the headings', async () => {
    const { lines } = await readExport('enrollments');
    assert.ok(lines[0].startsWith('\ufeff"User ID","Legal name"'));
  });

  test('is readable by its owner only', async () => {
    assert.equal((await readExport('applicants')).mode & 0o777, 0o600);
  });

  test('never overwrites a file', () =>
    runInTemporaryDirectory(async (directory) => {
      const path = join(directory, 'college.yaml');
      await writeFile(path, 'name: Test College');
      await assert.rejects(exportCsv(context, 'applicants', path), /it already exists/);
    }));
});
