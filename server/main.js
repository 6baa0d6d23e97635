import { runCommand } from './platform/command.js';
import { createProductionServer } from './production.js';

// The listeners stay registered, because npm forwards a signal that the process group also receives.
const waitForStopSignal = () =>
  new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });

await runCommand(async () => {
  const server = await createProductionServer(process.env);
  const { logger } = server.context;
  const port = await server.listen();
  await server.startWorkers();

  // Node would print the error's message, which can hold query parameters.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'Uncaught error');
    process.exit(1);
  });
  const stopSignal = waitForStopSignal();
  logger.info({ port }, 'Server listening');

  logger.info({ signal: await stopSignal }, 'Server draining');
  await server.close();
  logger.info('Server stopped');
  process.exit(0);
});
