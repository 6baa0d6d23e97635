import { readdirSync, readFileSync } from 'node:fs';

const flattenMessages = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`)
  );

/** Returns the messages of `language` as a Map by dotted key. */
export const readMessages = (language) =>
  new Map(
    readdirSync('locales')
      .filter((name) => name.endsWith(`${language}.json`))
      .flatMap((name) => flattenMessages(JSON.parse(readFileSync(`locales/${name}`, 'utf8'))))
  );
