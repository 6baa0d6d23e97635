import { sql } from 'drizzle-orm';
import { definePreparedQuery } from './queries.js';

// A fact is `(db) => query` that selects one value. Features export their facts by name, and a route
// combines the ones it needs into one round trip. Inside JSON, instants are ISO strings with an offset.

function buildJsonObject(fields) {
  const pairs = Object.entries(fields).map(
    ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** The selection of a fact that is one record, or null without a matching row. */
export const selectJsonRecord = (fields) => ({ value: buildJsonObject(fields) });

/** The selection of a fact that is an unordered list of records. */
export const selectJsonList = (fields) => ({
  value: sql`coalesce(json_agg(${buildJsonObject(fields)}), '[]')`,
});

/**
 * Selects `column` of the row whose id is `foreignKey`. Unlike a join, for which PostgreSQL may hash
 * the whole table, this is always a lookup by primary key.
 */
export const selectReferencedColumn = (column, foreignKey) =>
  sql`(select ${column} from ${column.table} where ${column.table.id} = ${foreignKey})`;

/** Returns `(context, parameters) => values`, which has one value for each name in `facts`. */
export function defineFactsQuery(name, facts) {
  const selectRows = definePreparedQuery(name, (db) => {
    const fields = Object.entries(facts).map(([factName, buildQuery]) => [
      factName,
      sql`${buildQuery(db)}`,
    ]);
    return db.select(Object.fromEntries(fields)).from(sql`(select) as single_row`);
  });
  return async (context, parameters) => (await selectRows(context, parameters))[0];
}
