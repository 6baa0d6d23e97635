import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { basename, join, parse } from 'node:path';
import { describe, test } from 'node:test';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { autolinking, listCaptures, readJson, readText } from './support.js';

const MAIN_DIRECTORY = 'android/app/src/main';
const REQUESTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'CHANGE_NETWORK_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => name === 'uses-permission',
});
const readManifest = (path) => parser.parse(readText(path)).manifest;
const getPermissionName = (element) => element['android:name'].split('.').at(-1);

const manifest = readManifest(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const sourcePaths = readdirSync(MAIN_DIRECTORY, { recursive: true }).map((path) =>
  join(MAIN_DIRECTORY, path)
);
const xmlPaths = sourcePaths.filter((path) => path.endsWith('.xml'));

describe('Android project', () => {
  test('every XML file is well formed', () => {
    for (const path of xmlPaths) assert.equal(XMLValidator.validate(readText(path)), true, path);
  });

  test('every resource that it refers to is defined', () => {
    const xml = xmlPaths.map(readText).join('');
    const definedNames = [
      ...sourcePaths.map((path) => parse(path).name),
      ...listCaptures(xml, /<(?:color|string|style) name="(\w+)"/g),
    ];
    // AppCompat defines the drawables whose names start with abc_.
    for (const name of listCaptures(xml, /[">]@\w+\/(?!abc_)(\w+)/g)) {
      assert.ok(definedNames.includes(name), `Resource ${name} is not defined`);
    }
  });

  test('it requests only the permissions that the app uses', () => {
    const requests = manifest['uses-permission'].filter((element) => !element['tools:node']);
    assert.deepEqual(requests.map(getPermissionName).sort(), REQUESTED_PERMISSIONS);
  });

  test('it requests or removes every permission that a library merges in', () => {
    const handledNames = manifest['uses-permission'].map(getPermissionName);
    const libraryNames = Object.values(autolinking.dependencies)
      .map(({ platforms }) => `${platforms.android.sourceDir}/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((path) => readManifest(path)['uses-permission'] ?? [])
      .map(getPermissionName);
    assert.ok(libraryNames.length > 0);
    for (const name of libraryNames) assert.ok(handledNames.includes(name), name);
  });

  test('the camera is optional', () => {
    const camera = manifest['uses-feature'].find(
      (feature) => feature['android:name'] === 'android.hardware.camera'
    );
    assert.equal(camera['android:required'], 'false');
  });

  test('backups are disabled', () => {
    assert.equal(manifest.application['android:allowBackup'], 'false');
  });

  test("cleartext traffic follows React Native's placeholder, which is false in release", () => {
    assert.equal(manifest.application['android:usesCleartextTraffic'], '${usesCleartextTraffic}');
  });

  test('it opens larkway:// links', () => {
    const filters = manifest.application.activity['intent-filter'];
    assert.ok(filters.some(({ data }) => data?.['android:scheme'] === 'larkway'));
  });

  test('it starts the component that index.js registers', () => {
    const activityPath = sourcePaths.find((path) => basename(path) === 'MainActivity.kt');
    assert.ok(readText(activityPath).includes(`= "${readJson('app.json').name}"`));
  });

  test("the GIF decoder has React Native's Fresco version", () => {
    const catalog = readText('node_modules/react-native/gradle/libs.versions.toml');
    const [version] = listCaptures(catalog, /^fresco = "(.+)"/gm);
    assert.ok(readText('android/app/build.gradle').includes(`animated-gif:${version}"`));
  });
});
