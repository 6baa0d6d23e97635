// The production server, with a clock and a files volume that the parent process controls over IPC.
import { setTimeout as delay } from 'node:timers/promises';
import { runPeriodicTasks } from '../../server/platform/jobs/periodic.js';
import { createProductionServer } from '../../server/production.js';

const PERIODIC_INTERVAL_MS = 500;

const controls = JSON.parse(process.env.FAULT_CONTROLS);
const clock = { now: () => new Date(Date.now() + controls.clockOffsetMs) };
const server = await createProductionServer(process.env, clock);

// Mounting a small volume needs root, so the store leaves a partial file and fails as a full disk does.
const { files } = server.context;
const { writeFile } = files;
files.writeFile = async (key, name, content) => {
  if (!controls.isVolumeFull) return writeFile(key, name, content);
  await writeFile(key, name, 'partial');
  throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC', syscall: 'write' });
};

process.on('message', (changes) => Object.assign(controls, changes));
process.on('disconnect', () => process.exit(0));
await server.listen();
await server.startWorkers();
// More often than in production, so that faults also interrupt reminders and sweeps.
while (process.connected) {
  await runPeriodicTasks(server.context);
  await delay(PERIODIC_INTERVAL_MS);
}
