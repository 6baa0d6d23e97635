// Runs the test files in its arguments in turn. One process loads the server's modules only once.
import { after, describe } from 'node:test';
import { pathToFileURL } from 'node:url';

// A file starts its server when it is imported, so the next import waits for the file's last hook.
const runTestFile = (path) =>
  new Promise((resolve) => {
    describe(path, async () => {
      try {
        await import(pathToFileURL(path));
      } finally {
        after(resolve);
      }
    });
  });

for (const path of process.argv.slice(2)) await runTestFile(path);
