import { runCommand } from './platform/command.js';
import { createProductionServer } from './production.js';

await runCommand(async () => {
  const server = await createProductionServer(process.env);
  const port = await server.listen();
  await server.startWorkers();
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => server.close());
  server.context.logger.info({ port }, 'Server listening');
});
