import { isDeepStrictEqual } from 'node:util';
import { CACHE_TAGS } from '@larkway/domain/cacheTags';
import { convertDollarsToCents } from '@larkway/domain/money';
import { ROLES } from '@larkway/domain/roles';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import { runTransaction } from '../../../platform/database/transaction.js';
import { runHooks } from '../../../platform/hooks.js';
import { emitInvalidation, getRoleRoom } from '../../../platform/realtime/emit.js';
import { findCollege } from '../service.js';
import { mapStaffIdsByEmail } from '../staff.js';
import { colleges, courses, documentRequirements, programs, terms } from '../tables.js';
import { syncRows } from './syncRows.js';

export const getRequirementKey = (programKey, type) => `${programKey}/${type}`;
export const getCourseKey = (programKey, termKey, code) => `${programKey}/${termKey}/${code}`;

async function syncCollege(transaction, file, changes) {
  const row = {
    id: 1,
    name: file.name,
    timeZone: file.timeZone,
    supportEmail: file.support.email,
    supportPhone: file.support.phone ?? null,
    privacyUrl: file.privacyUrl,
  };
  const storedRow = await findCollege(transaction);
  if (isDeepStrictEqual(storedRow, row)) return;
  await transaction.db
    .insert(colleges)
    .values(row)
    .onConflictDoUpdate({ target: colleges.id, set: row });
  changes.push({
    action: storedRow ? 'update' : 'add',
    table: 'colleges',
    key: row.name,
    fields: [],
  });
}

const buildTermRows = (file) =>
  file.terms.map((term) => ({
    key: term.key,
    name: term.name,
    startDate: term.start,
    endDate: term.end,
    applyByDate: term.applyBy ?? term.start,
  }));

const buildProgramRows = (file) =>
  file.programs.map((program, sortIndex) => ({
    key: program.key,
    name: program.name,
    degree: program.degree,
    description: program.description ?? null,
    tuitionCents: convertDollarsToCents(program.tuition),
    sortIndex,
  }));

const buildRequirementRows = (file, programIds) =>
  file.programs.flatMap((program) =>
    program.documents.map((requirement, sortIndex) => ({
      ...requirement,
      key: getRequirementKey(program.key, requirement.type),
      programId: programIds.get(program.key),
      sortIndex,
    }))
  );

const buildCourseRows = (file, { programIds, termIds, instructorIds }) =>
  file.programs.flatMap((program) =>
    program.courses.map((course) => ({
      key: getCourseKey(program.key, course.term, course.code),
      programId: programIds.get(program.key),
      termId: termIds.get(course.term),
      code: course.code,
      title: course.title,
      instructorEmail: course.instructor,
      instructorId: instructorIds.get(course.instructor) ?? null,
    }))
  );

/**
 * Makes the database match a parsed college file, in one transaction, and returns the changes.
 * Each `onCollegeApplied` hook gets the file, `changes`, and Maps from file keys to record ids.
 */
export function applyCollegeFile(context, file) {
  return runTransaction(context, async (transaction) => {
    await transaction.db.execute(sql`select pg_advisory_xact_lock(hashtext('larkway_college'))`);
    const changes = [];
    const syncTable = (table, rows) => syncRows(transaction, table, rows, changes);

    await syncCollege(transaction, file, changes);
    const termIds = await syncTable(terms, buildTermRows(file));
    const programIds = await syncTable(programs, buildProgramRows(file));
    const requirementIds = await syncTable(
      documentRequirements,
      buildRequirementRows(file, programIds)
    );
    const instructorIds = await mapStaffIdsByEmail(transaction, ['instructor']);
    const courseIds = await syncTable(
      courses,
      buildCourseRows(file, { programIds, termIds, instructorIds })
    );

    await runHooks(transaction, 'onCollegeApplied', {
      file,
      changes,
      termIds,
      programIds,
      requirementIds,
      courseIds,
    });
    if (changes.length > 0) emitInvalidation(transaction, ROLES.map(getRoleRoom), CACHE_TAGS);
    return changes;
  });
}

/** Returns the changes that applying `file` would make, by applying it and rolling back. */
export async function previewCollegeFile(context, file) {
  let changes;
  try {
    await runTransaction(context, async (transaction) => {
      changes = await applyCollegeFile(transaction, file);
      transaction.db.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return changes;
}
