import { writeFile } from 'node:fs/promises';
import { LEARNER_ROLES } from '@larkway/domain/roles';
import { getDayKey } from '@larkway/domain/time';
import { stringify } from 'csv-stringify/sync';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { users } from '../features/accounts/tables.js';
import { applications, enrollments } from '../features/admissions/tables.js';
import { getCollege } from '../features/college/service.js';
import { courseMembers, courses, programs, terms } from '../features/college/tables.js';
import { OperatorError } from '../platform/errors.js';

// The keys of a selection are the CSV's column headings.
const SHARED_COLUMNS = {
  'User ID': users.id,
  'Legal name': users.legalName,
  'Preferred name': users.preferredName,
  'Email': users.email,
  'Email confirmed': users.emailConfirmed,
  'Phone': users.phone,
  'Date of birth': users.dob,
  'Program': sql`${programs.name} ->> 'en'`,
  'Term': sql`${terms.name} ->> 'en'`,
};

const isCurrentApplication = and(eq(applications.userId, users.id), applications.isCurrent);

async function selectApplicants({ db }) {
  const columns = {
    ...SHARED_COLUMNS,
    'Application status': sql`coalesce(${applications.status}::text, 'not_started')`,
    'Highest education': applications.highestEducation,
    'School': applications.schoolName,
    'Graduation year': applications.gradYear,
    'Registered on': users.createdAt,
    'Submitted on': applications.submittedAt,
  };
  const rows = await db
    .select(columns)
    .from(users)
    .leftJoin(applications, isCurrentApplication)
    .leftJoin(programs, eq(programs.id, applications.programId))
    .leftJoin(terms, eq(terms.id, applications.termId))
    .where(inArray(users.role, LEARNER_ROLES))
    .orderBy(users.searchName, users.email);
  return { columns, rows };
}

async function selectEnrollments({ db }) {
  const courseCodes = db
    .select({ codes: sql`string_agg(${courses.code}, '; ' order by ${courses.code})` })
    .from(courseMembers)
    .innerJoin(courses, eq(courses.id, courseMembers.courseId))
    .where(and(eq(courseMembers.userId, users.id), not(courses.isArchived)));
  const columns = {
    ...SHARED_COLUMNS,
    'Enrollment status': enrollments.status,
    'Offered on': enrollments.offeredAt,
    'Confirmed on': enrollments.confirmedAt,
    'Courses': sql`${courseCodes}`,
  };
  const rows = await db
    .select(columns)
    .from(users)
    .innerJoin(applications, isCurrentApplication)
    .innerJoin(enrollments, eq(enrollments.applicationId, applications.id))
    .innerJoin(programs, eq(programs.id, enrollments.programId))
    .innerJoin(terms, eq(terms.id, enrollments.termId))
    .orderBy(users.searchName, users.email);
  return { columns, rows };
}

const SELECTORS = { applicants: selectApplicants, enrollments: selectEnrollments };
export const EXPORT_NAMES = Object.keys(SELECTORS);

export async function exportCsv(context, exportName, outputPath) {
  const { timeZone } = await getCollege(context);
  const { columns, rows } = await SELECTORS[exportName](context);
  const csv = stringify(rows, {
    columns: Object.keys(columns),
    header: true,
    // Excel reads UTF-8 only after a byte-order mark.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Quoted, so that a spreadsheet that splits on semicolons cannot start a cell inside a name.
    quoted_string: true,
    cast: {
      boolean: (value) => (value ? 'yes' : 'no'),
      date: (instant) => getDayKey(instant, timeZone),
    },
  });
  try {
    await writeFile(outputPath, csv, { flag: 'wx', mode: 0o600 });
  } catch (error) {
    const cause = error.code === 'EEXIST' ? 'it already exists' : error.message;
    throw new OperatorError(`Cannot write ${outputPath}: ${cause}.`);
  }
  return `Wrote ${rows.length} ${rows.length === 1 ? 'row' : 'rows'} to ${outputPath}.`;
}
