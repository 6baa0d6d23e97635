import { normalizeSearchText } from '@larkway/domain/names';
import { and, inArray, lt, sql } from 'drizzle-orm';
import { applicantNameWords } from './tables.js';

// A full-text index returns every match before it can sort. This index is ordered, so a search
// stops after one page however many people share a name.

// Keeps an index entry under PostgreSQL's limit of 2,704 bytes.
const MAX_NAME_CODE_POINTS = 250;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const MAX_CODE_POINT = '\u{10ffff}';

function splitWords(text) {
  const codePoints = Array.from(normalizeSearchText(text)).slice(0, MAX_NAME_CODE_POINTS);
  return codePoints.join('').match(WORD_PATTERN) ?? [];
}

const compareBytes = (a, b) => Buffer.compare(Buffer.from(a), Buffer.from(b));

export const buildSortName = (searchName) => splitWords(searchName).join(' ');

function buildWordRows({ userId, sortName }) {
  const words = [...new Set(sortName.split(' '))].sort(compareBytes);
  return words.map((word, index) => ({
    userId,
    sortName,
    word,
    previousWord: words[index - 1] ?? '',
  }));
}

const excludeUnchanged = (rows, otherRows) =>
  rows.filter(
    (row) =>
      !otherRows.some((other) => other.userId === row.userId && other.sortName === row.sortName)
  );

/** Reindexes the people whose `sortName` differs between their previous and next progress rows. */
export async function updateNameIndex({ db }, previousRows, nextRows) {
  const outdatedIds = excludeUnchanged(previousRows, nextRows).map(({ userId }) => userId);
  const wordRows = excludeUnchanged(nextRows, previousRows).flatMap(buildWordRows);
  if (outdatedIds.length > 0) {
    await db.delete(applicantNameWords).where(inArray(applicantNameWords.userId, outdatedIds));
  }
  if (wordRows.length > 0) await db.insert(applicantNameWords).values(wordRows);
}

/**
 * Matches one row of each person for whom every searched word is a prefix of a word in their names.
 * The caller's cursor, which starts at `prefix`, must be the only lower bound on `word`: given two,
 * PostgreSQL can start its scan at the wrong one.
 */
export const matchesNameSearch = and(
  lt(applicantNameWords.word, sql.placeholder('prefixEnd')),
  // "Mar" matches two words of "Maria Martinez"; only the first one counts.
  lt(applicantNameWords.previousWord, sql.placeholder('prefix')),
  sql`' ' || ${applicantNameWords.sortName} like all(${sql.placeholder('wordPatterns')})`
);

/** Returns the parameters of `matchesNameSearch`. The longest word selects the index range. */
export function buildSearchParameters(searchText) {
  const words = splitWords(searchText);
  const [prefix = ''] = words.toSorted((a, b) => b.length - a.length);
  return {
    prefix,
    prefixEnd: prefix && prefix + MAX_CODE_POINT,
    wordPatterns: words.map((word) => `% ${word}%`),
  };
}
