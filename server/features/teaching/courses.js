import { localizeText } from '@larkway/domain/languages';
import { getDayKey } from '@larkway/domain/time';
import { and, eq, lt, not } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/errors.js';
import { courseMembers, courses, programs, terms } from '../college/tables.js';

/** Matches the instructor's courses or, with `courseId`, that one of them. */
export const matchTaughtCourses = (instructor, courseId) =>
  and(
    eq(courses.instructorId, instructor.id),
    not(courses.isArchived),
    courseId && eq(courses.id, courseId)
  );

export async function assertCourseTaught({ db }, instructor, courseId) {
  const courseCount = await db.$count(courses, matchTaughtCourses(instructor, courseId));
  if (courseCount === 0) throw createNotFoundError();
}

/** Lists the instructor's courses by term, with past terms last. */
export async function listTaughtCourses({ db, clock }, instructor) {
  const rows = await db
    .select({
      course: courses,
      term: terms,
      programName: programs.name,
      studentCount: db.$count(courseMembers, eq(courseMembers.courseId, courses.id)),
    })
    .from(courses)
    .innerJoin(terms, eq(terms.id, courses.termId))
    .innerJoin(programs, eq(programs.id, courses.programId))
    .where(matchTaughtCourses(instructor))
    .orderBy(
      lt(terms.endDate, getDayKey(clock.now(), 'UTC')),
      terms.startDate,
      courses.code,
      programs.sortIndex
    );
  const localize = (text) => localizeText(text, instructor.language);
  return rows.map(({ course, term, programName, studentCount }) => ({
    id: course.id,
    programId: course.programId,
    instructorId: course.instructorId,
    code: course.code,
    title: localize(course.title),
    programName: localize(programName),
    term: localize(term.name),
    termStart: term.startDate,
    termEnd: term.endDate,
    studentCount,
  }));
}
