import { runCommand } from '../server/platform/command.js';
import { runAdminQuery } from './databases.js';
import { findChromium } from './prerequisites.js';

const CHECKS = { postgresql: () => runAdminQuery('select 1'), chromium: findChromium };

await runCommand(async () => {
  for (const name of process.argv.slice(2)) await CHECKS[name]();
});
