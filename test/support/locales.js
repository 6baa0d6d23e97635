import { readFileSync } from 'node:fs';

const flattenMessages = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`)
  );

/** Returns the messages of `language` as a Map by dotted key. */
export const readMessages = (language) =>
  new Map(flattenMessages(JSON.parse(readFileSync(`locales/${language}.json`, 'utf8'))));
