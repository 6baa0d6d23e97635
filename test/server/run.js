import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runCommand } from '../../server/platform/command.js';
import { createTemplateDatabase } from '../support/templateDatabase.js';

const SHARD_COUNT = 2;

async function runShard(shardIndex) {
  const paths = process.argv.slice(2).filter((_, index) => index % SHARD_COUNT === shardIndex);
  const nodeArguments = ['--test-reporter=spec', 'test/server/shard.js', ...paths];
  const [exitCode] = await once(
    spawn(process.execPath, nodeArguments, { stdio: 'inherit' }),
    'exit'
  );
  return exitCode;
}

await runCommand(async () => {
  const dropTemplateDatabase = await createTemplateDatabase();
  const exitCodes = await Promise.all(
    Array.from({ length: SHARD_COUNT }, (_, shardIndex) => runShard(shardIndex))
  );
  await dropTemplateDatabase();
  process.exitCode = exitCodes.every((exitCode) => exitCode === 0) ? 0 : 1;
});
