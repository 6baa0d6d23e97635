import { z } from 'zod';

// A cursor is the sort key of the last row of a page: a JSON array, in base64url.

const MAX_CURSOR_LENGTH = 4000;

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    // The tuple schema refuses it.
    return cursor;
  }
}

/** The schema of the `cursor` query parameter. It parses to the values of `keySchemas`. */
export const createCursorSchema = (...keySchemas) =>
  z.string().max(MAX_CURSOR_LENGTH).transform(decodeCursor).pipe(z.tuple(keySchemas)).optional();

/** Returns `{ items, next }` from `rows` that were selected with a limit of `pageSize + 1`. */
export const buildPage = (rows, { pageSize, getSortKey, serializeRow }) => ({
  items: rows.slice(0, pageSize).map((row) => serializeRow(row)),
  next:
    rows.length > pageSize
      ? Buffer.from(JSON.stringify(getSortKey(rows[pageSize - 1]))).toString('base64url')
      : null,
});
