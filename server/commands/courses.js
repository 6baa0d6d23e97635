import { isEnrolled } from '@larkway/domain/enrollment';
import { and, eq, not } from 'drizzle-orm';
import { findAccountByEmail, lockUser } from '../features/accounts/users.js';
import { recordApplicantChange } from '../features/activity/service.js';
import { loadAdmission } from '../features/admissions/admission.js';
import { getCourseKey } from '../features/college/file/apply.js';
import { courseMembers, courses } from '../features/college/tables.js';
import { runTransaction } from '../platform/database/transaction.js';
import { OperatorError } from '../platform/errors.js';
import { emitInvalidation, getRoleRoom } from '../platform/realtime/emit.js';

async function getCourse({ db }, key) {
  const [course] = await db
    .select()
    .from(courses)
    .where(and(eq(courses.key, key), not(courses.isArchived)));
  if (!course) {
    throw new OperatorError(`There is no course ${key}: check the code, --term and --program.`);
  }
  return course;
}

/** Returns `{ courseKey, isChanged }`. The program and term default to the student's own. */
async function changeMembership(context, selection, action, writeMembership) {
  const { email, code, programKey, termKey } = selection;
  const account = await findAccountByEmail(context, email);
  if (!account) throw new OperatorError(`${email} has no account.`);

  return runTransaction(context, async (transaction) => {
    const { id: userId } = await lockUser(transaction, account.id);
    const { enrollment, program, term } = await loadAdmission(transaction, userId);
    if (!isEnrolled(enrollment?.status)) {
      throw new OperatorError(`${email} has no confirmed enrollment.`);
    }
    const courseKey = getCourseKey(programKey ?? program.key, termKey ?? term.key, code);
    const { id: courseId } = await getCourse(transaction, courseKey);
    const { rowCount } = await writeMembership(transaction, { courseId, userId });
    if (rowCount > 0) {
      const detail = { courseId };
      await recordApplicantChange(transaction, { userId, actorId: null, action, detail });
      emitInvalidation(transaction, [getRoleRoom('instructor')], ['Courses']);
    }
    return { courseKey, isChanged: rowCount > 0 };
  });
}

const insertMembership = ({ db }, membership) =>
  db.insert(courseMembers).values(membership).onConflictDoNothing();

const deleteMembership = ({ db }, { courseId, userId }) =>
  db
    .delete(courseMembers)
    .where(and(eq(courseMembers.courseId, courseId), eq(courseMembers.userId, userId)));

export async function addToCourse(context, selection) {
  const result = await changeMembership(context, selection, 'course_added', insertMembership);
  return result.isChanged
    ? `Added ${selection.email} to ${result.courseKey}.`
    : `${selection.email} is already in ${result.courseKey}.`;
}

export async function dropFromCourse(context, selection) {
  const result = await changeMembership(context, selection, 'course_dropped', deleteMembership);
  return result.isChanged
    ? `Dropped ${selection.email} from ${result.courseKey}.`
    : `${selection.email} is not in ${result.courseKey}.`;
}
