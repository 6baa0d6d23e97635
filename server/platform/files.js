import { mkdirSync } from 'node:fs';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

export const isVolumeFullError = (error) => ['ENOSPC', 'EDQUOT'].includes(error.code);

async function syncPath(path) {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Returns the store for uploaded files under `directory`, which is created if it is missing.
 * A `key` is a UUID that names one directory of files.
 */
export function createFileStore(directory) {
  const rootDirectory = resolve(directory);
  mkdirSync(rootDirectory, { recursive: true, mode: 0o700 });
  const getPath = (key, name = '') => join(rootDirectory, key.slice(0, 2), key, name);

  return {
    rootDirectory,
    getPath,
    createDirectory: (key) => mkdir(getPath(key), { recursive: true, mode: 0o700 }),
    /** `content` is a buffer or an async iterable of buffers. */
    writeFile: (key, name, content) => writeFile(getPath(key, name), content, { mode: 0o600 }),
    /** Flushes the files `names`, and the directory entries that lead to them, to the disk. */
    async syncFiles(key, names) {
      const directories = [getPath(key), dirname(getPath(key)), rootDirectory];
      await Promise.all([...names.map((name) => getPath(key, name)), ...directories].map(syncPath));
    },
    // A refused upload may still be opening a file, which makes the first attempt fail.
    removeDirectory: (key) => rm(getPath(key), { recursive: true, force: true, maxRetries: 2 }),
  };
}
