import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { before, describe, test } from 'node:test';
import { waitUntil } from '../support/assertions.js';
import { runProgram } from '../support/commands.js';
import { startBundle } from './runtime.js';
import { OUTPUT_DIRECTORY, readJson, readText, runReactNative } from './support.js';

const MAX_BYTECODE_BYTES = 8_000_000;
const HERMES_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

test('a release build calls the server over HTTPS', () => {
  assert.match(readJson('app.json').serverUrls.release, /^https:\/\/.*[^/]$/);
});

for (const platform of ['android', 'ios']) {
  describe(`${platform} release bundle`, () => {
    const directory = `${OUTPUT_DIRECTORY}/bundles/${platform}`;
    const bundlePath = `${directory}/index.bundle`;
    const listModulePaths = () =>
      readJson(`${bundlePath}.map`).sources.map((path) => relative('.', path));

    // The native builds pass these options too: Hermes compiles unminified code.
    before(() => {
      mkdirSync(directory, { recursive: true });
      return runReactNative(
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${directory}`
      );
    });

    test('it holds no module of dev/, test/, server/ or the browser renderer', () => {
      const paths = listModulePaths();
      const forbiddenPattern = /^(dev|test|server|node_modules\/react-(dom|native-web))\//;
      assert.ok(paths.includes('src/device/phone/index.js'));
      assert.deepEqual(
        paths.filter((path) => forbiddenPattern.test(path)),
        []
      );
    });

    test('it holds no login of dev/', () => {
      const bundle = readText(bundlePath);
      for (const { email, password } of readJson('dev/accounts.json')) {
        assert.ok(!bundle.includes(email) && !bundle.includes(password), email);
      }
    });

    test('it holds no second copy of a font', () => {
      const paths = readdirSync(directory, { recursive: true });
      assert.deepEqual(
        paths.filter((path) => path.endsWith('.ttf')),
        []
      );
    });

    test("it starts and loads every app module with only a phone's globals", async () => {
      const app = startBundle(readText(bundlePath), readJson('app.json').name);
      await waitUntil(() => app.errors.length > 0 || app.texts.includes('Sign in'));
      // Metro numbers the modules in source map order, starting at the entry file.
      const paths = listModulePaths();
      for (const [moduleId, path] of paths.slice(paths.indexOf('index.js')).entries()) {
        if (/^(src|domain)\//.test(path)) app.loadModule(moduleId);
      }
      assert.deepEqual(app.errors, []);
    });

    test('it compiles to less than 8 MB of Hermes bytecode', async (testContext) => {
      const bytecodePath = `${directory}/index.hbc`;
      const options = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath];
      await runProgram(HERMES_COMPILER, [...options, bundlePath]);
      const { size } = statSync(bytecodePath);
      testContext.diagnostic(`${platform} bytecode: ${(size / 1e6).toFixed(2)} MB`);
      assert.ok(size < MAX_BYTECODE_BYTES, `${size} bytes`);
    });
  });
}
