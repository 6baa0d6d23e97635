import { isDeepStrictEqual } from 'node:util';
import { eq, getTableName, isNotNull } from 'drizzle-orm';

const listChangedFields = (storedRow, row) =>
  Object.keys(row).filter((field) => !isDeepStrictEqual(storedRow[field], row[field]));

/**
 * Makes the keyed rows of `table` equal `rows`: inserts, updates, and archives the rest.
 * The table needs `id`, `key` and `isArchived` columns; rows with a null key are left alone.
 * Appends `{ action, table, key, fields }` to `changes` and returns a Map from key to id.
 */
export async function syncRows({ db }, table, rows, changes) {
  const storedRows = await db.select().from(table).where(isNotNull(table.key));
  const storedRowsByKey = new Map(storedRows.map((row) => [row.key, row]));
  const idsByKey = new Map();
  const reportChange = (action, key, fields = []) =>
    changes.push({ action, table: getTableName(table), key, fields });

  for (const values of rows) {
    const row = { ...values, isArchived: false };
    const storedRow = storedRowsByKey.get(row.key);
    if (!storedRow) {
      const [{ id }] = await db.insert(table).values(row).returning({ id: table.id });
      idsByKey.set(row.key, id);
      reportChange('add', row.key);
      continue;
    }
    idsByKey.set(row.key, storedRow.id);
    const changedFields = listChangedFields(storedRow, row);
    if (changedFields.length > 0) {
      await db.update(table).set(row).where(eq(table.id, storedRow.id));
      reportChange('update', row.key, changedFields);
    }
  }

  for (const { id, key, isArchived } of storedRows) {
    if (isArchived || idsByKey.has(key)) continue;
    await db.update(table).set({ isArchived: true }).where(eq(table.id, id));
    reportChange('archive', key);
  }
  return idsByKey;
}
