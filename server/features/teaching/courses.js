import { localizeText } from '@larkway/domain/languages';
import { and, desc, eq, not } from 'drizzle-orm';
import { courseMembers, courses, terms } from '../college/tables.js';

export async function listTaughtCourses({ db }, instructor) {
  const rows = await db
    .select({
      course: courses,
      term: terms,
      studentCount: db.$count(courseMembers, eq(courseMembers.courseId, courses.id)),
    })
    .from(courses)
    .innerJoin(terms, eq(terms.id, courses.termId))
    .where(and(eq(courses.instructorId, instructor.id), not(courses.isArchived)))
    .orderBy(desc(terms.startDate), courses.code);
  return rows.map(({ course, term, studentCount }) => ({
    id: course.id,
    code: course.code,
    title: localizeText(course.title, instructor.language),
    term: localizeText(term.name, instructor.language),
    studentCount,
  }));
}
