// Fails unless every language has the keys and placeholders of English, and every literal key exists.
import { readdirSync, readFileSync } from 'node:fs';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@larkway/domain/languages';
import { readMessages } from '../support/locales.js';

const listPlaceholders = (message) => [...new Set(message.match(/%\{\w+\}/g))].sort().join();

const referenceMessages = readMessages(DEFAULT_LANGUAGE);

function listParityProblems(language) {
  const messages = readMessages(language);
  const keys = new Set([...referenceMessages.keys(), ...messages.keys()]);
  return [...keys].flatMap((key) => {
    if (!messages.get(key)) return `${language}: ${key} is missing`;
    if (!referenceMessages.has(key)) return `${language}: ${key} is not in ${DEFAULT_LANGUAGE}`;
    const hasSamePlaceholders =
      listPlaceholders(messages.get(key)) === listPlaceholders(referenceMessages.get(key));
    return hasSamePlaceholders ? [] : `${language}: ${key} has different placeholders`;
  });
}

function listUnknownKeys() {
  const paths = readdirSync('src', { recursive: true }).filter((path) => /\.jsx?$/.test(path));
  return paths.flatMap((path) =>
    [...readFileSync(`src/${path}`, 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g)]
      .filter(([, key]) => !referenceMessages.has(key) && !referenceMessages.has(`${key}.other`))
      .map(([, key]) => `src/${path}: ${key} is not in ${DEFAULT_LANGUAGE}`)
  );
}

const problems = [...LANGUAGES.flatMap(listParityProblems), ...listUnknownKeys()];
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
