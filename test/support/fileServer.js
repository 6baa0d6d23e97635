import { after, beforeEach } from 'node:test';
import { TEST_START_TIME } from './college.js';
import { startTestServer } from './server.js';

/** Starts one server for a node:test file. Its clock is reset before each test. */
export async function startServerForFile(options) {
  const server = await startTestServer(options);
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  after(() => server.close());
  return server;
}
