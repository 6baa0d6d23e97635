import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { stringify } from 'yaml';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Resolves with stdout. On a non-zero exit, rejects with an error that has `code` and `stderr`. */
export async function runProgram(command, args, environment = {}) {
  const options = { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...environment } };
  const { stdout } = await promisify(execFile)(command, args, options);
  return stdout;
}

/** Runs the script of `npm run college -- ...args` with the settings in `environment`. */
export const runCollegeCommand = (environment, ...args) =>
  runProgram(process.execPath, ['server/college.js', ...args], environment);

/** Calls `callback(directory)` with a new directory, which is removed afterwards. */
export async function runInTemporaryDirectory(callback) {
  const directory = await mkdtemp(join(tmpdir(), 'larkway-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Writes the `college` object as YAML and runs `commandName` ('apply' or 'check') on that file. */
export const runCollegeFileCommand = (environment, commandName, college) =>
  runInTemporaryDirectory(async (directory) => {
    const path = join(directory, 'college.yaml');
    await writeFile(path, stringify(college));
    return runCollegeCommand(environment, commandName, path);
  });
