import { localizeText } from '@larkway/domain/languages';
import { convertCentsToDollars } from '@larkway/domain/money';
import { getDayKey } from '@larkway/domain/time';
import { and, gte, not } from 'drizzle-orm';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { ApiError } from '../../platform/errors.js';
import { colleges, programs, terms } from './tables.js';

const selectCollege = definePreparedQuery('college', (db) => db.select().from(colleges));

export async function findCollege(context) {
  const [college] = await selectCollege(context);
  return college;
}

export async function getCollege(context) {
  const college = await findCollege(context);
  if (!college) {
    throw new ApiError(409, 'college_not_configured', 'No college file has been applied.');
  }
  return college;
}

/** Returns today's day key in the college's time zone. */
export async function getCollegeToday(context) {
  const { timeZone } = await getCollege(context);
  return getDayKey(context.clock.now(), timeZone);
}

/** Returns the earliest term that still takes applications. */
export async function findNextOpenTerm(context) {
  const today = await getCollegeToday(context);
  const [term] = await context.db
    .select()
    .from(terms)
    .where(and(gte(terms.applyByDate, today), not(terms.isArchived)))
    .orderBy(terms.startDate)
    .limit(1);
  return term;
}

export const createNoOpenTermError = () =>
  new ApiError(409, 'no_open_term', 'No term is open for applications.');

export const serializeProgram = (program, term, language) => ({
  id: program.id,
  name: localizeText(program.name, language),
  degree: localizeText(program.degree, language),
  description: localizeText(program.description, language),
  tuitionCost: convertCentsToDollars(program.tuitionCents),
  term: localizeText(term?.name, language),
  termStart: term?.startDate ?? null,
});

export async function listPrograms(context, language) {
  const term = await findNextOpenTerm(context);
  const rows = await context.db
    .select()
    .from(programs)
    .where(not(programs.isArchived))
    .orderBy(programs.sortIndex);
  return rows.map((program) => serializeProgram(program, term, language));
}
