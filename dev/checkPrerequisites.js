import { runCommand } from '../server/platform/command.js';
import { runAdminQuery } from './databases.js';
import { findChromium } from './prerequisites.js';

await runCommand(async () => {
  await runAdminQuery('select 1');
  findChromium();
});
