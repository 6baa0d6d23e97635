import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import {
  autolinking,
  listCaptures,
  OUTPUT_DIRECTORY,
  readJson,
  readText,
  runNode,
} from './support.js';

const SCRIPTS_DIRECTORY = 'node_modules/react-native/scripts';
const SCHEMA_SCRIPT =
  'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const IOS_CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen`;

const { dependencies } = readJson('package.json');
const specs = Object.values(autolinking.dependencies)
  .map(({ root }) => ({ root, ...readJson(`${root}/package.json`).codegenConfig }))
  .filter((spec) => spec.name);

const isNativeLibrary = (name) =>
  name !== 'react-native' &&
  readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec'));

function implementsTurboModule(root, className) {
  return readdirSync(root, { recursive: true })
    .filter((path) => path.endsWith('.mm'))
    .map((path) => readText(join(root, path)))
    .some((code) => code.includes(`@implementation ${className}`) && /getTurboModule/.test(code));
}

/** Runs the two scripts that Gradle runs for a library, and returns their output directory. */
async function generateAndroidSpec({ name, root, jsSrcsDir }) {
  const directory = `${OUTPUT_DIRECTORY}/android/${name}`;
  const schemaPath = `${directory}/schema.json`;
  mkdirSync(directory, { recursive: true });
  await runNode(SCHEMA_SCRIPT, '--platform=android', schemaPath, join(root, jsSrcsDir));
  await runNode(
    `${SCRIPTS_DIRECTORY}/generate-specs-cli.js`,
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${directory}`,
    `--libraryName=${name}`
  );
  return directory;
}

describe('native libraries', () => {
  test('each is autolinked on both platforms', () => {
    const linkedNames = Object.values(autolinking.dependencies)
      .filter(({ platforms }) => platforms.ios && platforms.android)
      .map(({ name }) => name);
    assert.deepEqual(linkedNames.sort(), Object.keys(dependencies).filter(isNativeLibrary).sort());
  });

  test('codegen generates every spec for Android', async () => {
    assert.ok(specs.length > 0);
    for (const spec of specs) {
      const paths = readdirSync(await generateAndroidSpec(spec), { recursive: true });
      assert.ok(
        paths.some((path) => path.endsWith('.java')),
        spec.name
      );
    }
  });

  test('codegen generates every spec for iOS', async () => {
    const script = `${SCRIPTS_DIRECTORY}/generate-codegen-artifacts.js`;
    await runNode(script, '--path=.', '--targetPlatform=ios', `--outputPath=${OUTPUT_DIRECTORY}`);
    for (const { name } of specs) {
      const paths = [`${name}JSI.h`, `react/renderer/components/${name}`];
      assert.ok(
        paths.some((path) => existsSync(join(IOS_CODEGEN_DIRECTORY, path))),
        name
      );
    }
  });

  test('no library registers an iOS module provider that lacks getTurboModule', () => {
    const invalidClassNames = specs.flatMap(({ root, ios }) =>
      Object.values(ios?.modulesProvider ?? {}).filter((name) => !implementsTurboModule(root, name))
    );
    assert.deepEqual(invalidClassNames, []);
  });

  for (const patchName of readdirSync('patches')) {
    test(`${patchName} is applied to that version`, () => {
      const patch = readText(`patches/${patchName}`);
      const [libraryName] = listCaptures(patch, /^\+{3} b\/node_modules\/((?:@.+?\/)?[^/]+)/gm);
      assert.ok(patchName.endsWith(`+${dependencies[libraryName]}.patch`));
      const patchedSource = listCaptures(patch, /^\+{3} b\/(.+)/gm)
        .map(readText)
        .join('');
      for (const line of listCaptures(patch, /^\+(?!\+)(.+)/gm)) {
        assert.ok(patchedSource.includes(line), `Run "npm ci". Missing line: ${line}`);
      }
    });
  }
});
