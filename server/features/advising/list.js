import { applicantFilterSchema, ATTENTION_FLAGS } from '@larkway/domain/advising';
import { localizeText } from '@larkway/domain/languages';
import { createTextSchema, idSchema } from '@larkway/domain/validation';
import { and, eq, sql, sum } from 'drizzle-orm';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { buildPage, createCursorSchema } from '../../platform/paging.js';
import { users } from '../accounts/tables.js';
import { programs } from '../college/tables.js';
import { buildSearchParameters, matchesNameSearch } from './nameIndex.js';
import { applicantCounts, applicantNameWords, applicantProgress } from './tables.js';

const PAGE_SIZE = 40;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const VALUE_FILTERS = ['step', 'programId', 'status'];

const sortKeySchema = createTextSchema(500);
export const applicantQuerySchema = applicantFilterSchema.extend({
  cursor: createCursorSchema(sortKeySchema, sortKeySchema, idSchema),
});

/**
 * Returns `(context, parameters) => rows`, with one prepared statement per combination of filters.
 * `buildQuery(db, matchesFilters)` gets the filters' condition on `table`.
 */
function defineFilteredQuery(name, table, buildQuery) {
  const queries = new Map();
  return (context, parameters) => {
    const filterNames = VALUE_FILTERS.filter((filterName) => parameters[filterName]);
    const flag = ATTENTION_FLAGS[parameters.attention];
    const key = [name, ...filterNames, flag].join('_');
    if (!queries.has(key)) {
      const matchesFilters = and(
        ...filterNames.map((filterName) => eq(table[filterName], sql.placeholder(filterName))),
        table[flag]
      );
      queries.set(
        key,
        definePreparedQuery(key, (db) => buildQuery(db, matchesFilters))
      );
    }
    return queries.get(key)(context, parameters);
  };
}

function matchRowsAfterCursor(sortColumns) {
  const placeholders = Object.keys(sortColumns).map((name) => sql.placeholder(name));
  return sql`${Object.values(sortColumns)} > ${placeholders}`;
}

/** Selects the page after the cursor, in the order of `sortColumns`. */
const selectPage = (db, sortColumns, condition) =>
  db
    .select({
      ...sortColumns,
      legalName: users.legalName,
      preferredName: users.preferredName,
      avatarUrl: users.avatarUrl,
      programName: programs.name,
      status: applicantProgress.status,
      step: applicantProgress.step,
      isOverdue: applicantProgress.isOverdue,
      isIdle: applicantProgress.isIdle,
    })
    .from(applicantProgress)
    .innerJoin(users, eq(users.id, applicantProgress.userId))
    .leftJoin(programs, eq(programs.id, applicantProgress.programId))
    .where(and(condition, matchRowsAfterCursor(sortColumns)))
    .orderBy(...Object.values(sortColumns))
    // With a bound limit, PostgreSQL would plan the statement again on every call.
    .limit(sql.raw(String(PAGE_SIZE + 1)));

const NAME_ORDER = { sortName: applicantProgress.sortName, userId: applicantProgress.userId };
const WORD_ORDER = {
  word: applicantNameWords.word,
  sortName: applicantNameWords.sortName,
  userId: applicantNameWords.userId,
};

const selectAll = defineFilteredQuery('applicants', applicantProgress, (db, matchesFilters) =>
  selectPage(db, NAME_ORDER, matchesFilters)
);
const selectByName = defineFilteredQuery(
  'applicants_by_name',
  applicantProgress,
  (db, matchesFilters) =>
    selectPage(db, WORD_ORDER, and(matchesFilters, matchesNameSearch)).innerJoin(
      applicantNameWords,
      eq(applicantNameWords.userId, applicantProgress.userId)
    )
);
const selectByEmail = defineFilteredQuery(
  'applicants_by_email',
  applicantProgress,
  (db, matchesFilters) =>
    selectPage(db, NAME_ORDER, and(matchesFilters, eq(users.email, sql.placeholder('email'))))
);
const selectTotal = defineFilteredQuery('applicant_total', applicantCounts, (db, matchesFilters) =>
  db
    .select({ total: sum(applicantCounts.count).mapWith(Number) })
    .from(applicantCounts)
    .where(matchesFilters)
);

function selectRows(context, filters, searchText, cursor) {
  const search = buildSearchParameters(searchText);
  const [word, sortName, userId] = cursor ?? [search.prefix, '', NIL_UUID];
  const parameters = { ...filters, ...search, word, sortName, userId };
  if (searchText === '') return selectAll(context, parameters);
  return searchText.includes('@')
    ? selectByEmail(context, { ...parameters, email: searchText.toLowerCase() })
    : selectByName(context, parameters);
}

/** Returns `{ items, next, total }`. A search has a null `total`. */
export async function listApplicants(context, { q = '', cursor, ...filters }, language) {
  const total = (await selectTotal(context, filters))[0].total ?? 0;
  // Filters that match nobody would otherwise scan a whole index.
  const rows = total > 0 ? await selectRows(context, filters, q, cursor) : [];
  const page = buildPage(rows, {
    pageSize: PAGE_SIZE,
    getSortKey: ({ word = '', sortName, userId }) => [word, sortName, userId],
    serializeRow: ({ word, sortName, programName, ...fields }) => ({
      ...fields,
      programName: localizeText(programName, language),
    }),
  });
  return { ...page, total: q ? null : total };
}
