const UNIQUE_VIOLATION = '23505';

/**
 * Returns `(context, parameters) => rows` for a query that is built and parsed once.
 * `buildQuery(db)` uses `sql.placeholder(name)` for its parameters; `name` is unique per statement.
 */
export function definePreparedQuery(name, buildQuery) {
  const statements = new WeakMap();
  return ({ db }, parameters) => {
    if (!statements.has(db)) statements.set(db, buildQuery(db).prepare(name));
    return statements.get(db).execute(parameters);
  };
}

export const isUniqueViolation = (error) => error.cause?.code === UNIQUE_VIOLATION;
