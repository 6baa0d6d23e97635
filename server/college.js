import { readFile } from 'node:fs/promises';
import { emailSchema } from '@larkway/domain/accounts';
import { STAFF_ROLES } from '@larkway/domain/roles';
import { Argument, program } from 'commander';
import { inviteStaff } from './features/accounts/invitations.js';
import { applyCollegeFile } from './features/college/file/apply.js';
import { parseCollegeFile } from './features/college/file/parse.js';
import { runCommand } from './platform/command.js';
import { createProductionServer } from './production.js';

async function runWithContext(callback) {
  const server = await createProductionServer(process.env);
  try {
    return await callback(server.context);
  } finally {
    await server.close();
  }
}

program.name('college');

program
  .command('apply <file>')
  .description('make the database match a college file')
  .action(async (path) => {
    const file = parseCollegeFile(await readFile(path, 'utf8'));
    const changes = await runWithContext((context) => applyCollegeFile(context, file));
    console.log(`Applied ${changes.length} changes.`);
  });

program
  .command('invite <email>')
  .addArgument(new Argument('<role>').choices(STAFF_ROLES))
  .description('mail a staff invitation code')
  .action(async (email, role) => {
    await runWithContext((context) => inviteStaff(context, emailSchema.parse(email), role));
    console.log(`Invited ${email} as ${role}.`);
  });

await runCommand(() => program.parseAsync());
