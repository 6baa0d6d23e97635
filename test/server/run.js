import { spawnSync } from 'node:child_process';
import { runCommand } from '../../server/platform/command.js';
import { createTemplateDatabase } from '../support/templateDatabase.js';

const TEST_OPTIONS = ['--test', '--test-reporter=spec', '--test-concurrency=2'];

await runCommand(async () => {
  const dropTemplateDatabase = await createTemplateDatabase();
  const testPaths = process.argv.slice(2);
  const { status } = spawnSync(process.execPath, [...TEST_OPTIONS, ...testPaths], {
    stdio: 'inherit',
  });
  await dropTemplateDatabase();
  process.exitCode = status ?? 1;
});
