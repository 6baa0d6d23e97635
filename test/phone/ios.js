import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';
import { LANGUAGES } from '@larkway/domain/languages';
import plist from 'plist';
import { listCaptures, readJson, readText } from './support.js';

const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const info = plist.parse(readText('ios/Larkway/Info.plist'));
const project = readText('ios/Larkway.xcodeproj/project.pbxproj');
const appDelegate = readText('ios/Larkway/AppDelegate.swift');

const listFonts = (directory) => readdirSync(directory).filter((name) => name.endsWith('.ttf'));

describe('iOS project', () => {
  test('every object that the Xcode project refers to is defined', () => {
    const definedIds = listCaptures(project, /^\t\t([0-9A-F]{24}) /gm);
    assert.deepEqual(new Set(listCaptures(project, /\b([0-9A-F]{24})\b/g)), new Set(definedIds));
  });

  test('it copies the fonts, the permission texts and the privacy manifest', () => {
    const resources = listCaptures(project, /\/\* (\S+) in Resources \*\/,/g);
    const names = [...listFonts('assets/fonts'), 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'];
    for (const name of names) assert.ok(resources.includes(name), name);
  });

  test('it registers the text fonts and the icon font', () => {
    assert.deepEqual(info.UIAppFonts, ['assets/fonts', ICON_FONT_DIRECTORY].flatMap(listFonts));
  });

  test('it describes only the permissions that the app uses', () => {
    const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), USAGE_KEYS);
  });

  for (const language of LANGUAGES) {
    test(`every permission has a text in ${language}`, () => {
      const strings = readText(`ios/Larkway/${language}.lproj/InfoPlist.strings`);
      assert.deepEqual(listCaptures(strings, /^"(\w+)" = "[^"]+";$/gm), USAGE_KEYS);
    });
  }

  test('the Podfile lists a handler for each permission that the app requests', () => {
    const setup = "setup_permissions(['Camera', 'Microphone', 'Notifications'])";
    assert.ok(readText('ios/Podfile').includes(setup));
  });

  test('App Transport Security allows HTTP to local hosts only', () => {
    assert.deepEqual(info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('it passes larkway:// links to React Native', () => {
    assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['larkway']);
    assert.match(appDelegate, /RCTLinkingManager\.application/);
  });

  test('it starts the component that index.js registers', () => {
    assert.ok(appDelegate.includes(`withModuleName: "${readJson('app.json').name}"`));
  });

  test('every image of the asset catalog exists', () => {
    for (const imageSet of ['AppIcon.appiconset', 'LaunchMark.imageset']) {
      const directory = `ios/Larkway/Images.xcassets/${imageSet}`;
      const { images } = readJson(`${directory}/Contents.json`);
      assert.deepEqual(
        images.map((image) => image.filename),
        readdirSync(directory).filter((name) => name.endsWith('.png'))
      );
    }
  });
});
