import { resolve } from 'node:path';
import { emailSchema } from '@larkway/domain/accounts';
import { STAFF_ROLES } from '@larkway/domain/roles';
import { Argument, InvalidArgumentError, program } from 'commander';
import { applyFile, checkFile } from './commands/collegeFile.js';
import { addToCourse, dropFromCourse } from './commands/courses.js';
import { EXPORT_NAMES, exportCsv } from './commands/exports.js';
import { sendTestMail } from './commands/mail.js';
import { deactivateStaff, sendInvitation } from './commands/staff.js';
import { readCollegeFile } from './features/college/file/parse.js';
import { runCommand } from './platform/command.js';
import { createProductionServer } from './production.js';

/** Calls `action(context, ...args)` on the production wiring and prints the report that it returns. */
async function runAction(action, ...args) {
  const server = await createProductionServer(process.env);
  try {
    console.log(await action(server.context, ...args));
  } finally {
    await server.close();
  }
}

function parseEmail(text) {
  const { data: email } = emailSchema.safeParse(text);
  if (!email) throw new InvalidArgumentError('It must be an email address.');
  return email;
}

// npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
const resolvePath = (path) => resolve(process.env.INIT_CWD ?? '', path);

function defineMembershipCommand(name, description, action) {
  program
    .command(name)
    .description(description)
    .argument('<email>', "the student's email", parseEmail)
    .argument('<code>', 'the course code, such as "MAT 110"')
    .option('--term <key>', "the course's term (default: the student's)")
    .option('--program <key>', "the course's program (default: the student's)")
    .action((email, code, options) =>
      runAction(action, { email, code, termKey: options.term, programKey: options.program })
    );
}

program.name('npm run college --').description('Administer a Larkway college.');

program
  .command('check')
  .description('validate a college file and show what applying it would change')
  .argument('<file>', 'the college file', resolvePath)
  .action(async (path) => runAction(checkFile, await readCollegeFile(path)));

program
  .command('apply')
  .description('make the database match a college file')
  .argument('<file>', 'the college file', resolvePath)
  .action(async (path) => runAction(applyFile, await readCollegeFile(path)));

program
  .command('invite')
  .description('mail an invitation code to an advisor or instructor')
  .argument('<email>', "the staff member's email", parseEmail)
  .addArgument(new Argument('<role>').choices(STAFF_ROLES))
  .action((email, role) => runAction(sendInvitation, email, role));

program
  .command('deactivate')
  .description("end a staff member's access, or cancel their invitation")
  .argument('<email>', "the staff member's email", parseEmail)
  .action((email) => runAction(deactivateStaff, email));

defineMembershipCommand('add-course', 'add a student to a course', addToCourse);
defineMembershipCommand('drop-course', 'drop a student from a course', dropFromCourse);

program
  .command('test-mail')
  .description('send a test mail through SMTP_URL')
  .argument('<email>', 'the recipient', parseEmail)
  .action((email) => runAction(sendTestMail, email));

program
  .command('export')
  .description('write applicants or enrollments to a new CSV file')
  .addArgument(new Argument('<records>').choices(EXPORT_NAMES))
  .argument('<file>', 'the file to create', resolvePath)
  .action((exportName, path) => runAction(exportCsv, exportName, path));

await runCommand(() => program.parseAsync());
