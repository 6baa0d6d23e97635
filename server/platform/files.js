import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

/** Returns the store for uploaded files under `directory`, which is created if it is missing. */
export function createFileStore(directory) {
  const rootDirectory = resolve(directory);
  mkdirSync(rootDirectory, { recursive: true, mode: 0o700 });
  return { rootDirectory };
}
