import pg from 'pg';
import { createDatabase, dropDatabase, runAdminQuery } from './databases.js';

// Marks a database that `npm run dev` created and has not finished filling.
const INCOMPLETE_COMMENT = 'Incomplete Larkway sample';

const setComment = (name, comment) =>
  runAdminQuery(`comment on database ${pg.escapeIdentifier(name)} is ${pg.escapeLiteral(comment)}`);

/**
 * Creates the database `name` if it is missing, or if an interrupted first run left it incomplete.
 * Returns a function to call once the sample college is loaded.
 */
export async function prepareDevDatabase(name) {
  const { rows } = await runAdminQuery(
    "select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1",
    [name]
  );
  if (rows.length > 0 && rows[0].comment !== INCOMPLETE_COMMENT) return () => {};

  console.log('Creating the sample college. This happens once.');
  await dropDatabase(name);
  await createDatabase(name);
  await setComment(name, INCOMPLETE_COMMENT);
  return () => setComment(name, '');
}
