import { readFileSync, rmSync } from 'node:fs';
import { runProgram } from '../support/commands.js';

export const OUTPUT_DIRECTORY = '.cache/phone';
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

export const readText = (path) => readFileSync(path, 'utf8');
export const readJson = (path) => JSON.parse(readText(path));

/** Returns the first capture group of every match of the global `pattern`. */
export const listCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

export const runNode = (...args) => runProgram(process.execPath, args);
export const runReactNative = (...args) => runNode('node_modules/react-native/cli.js', ...args);

/** The configuration from which Gradle and CocoaPods link the native libraries. */
export const autolinking = JSON.parse(await runReactNative('config'));
