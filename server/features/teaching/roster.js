import { createTextSchema, idSchema } from '@larkway/domain/validation';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { buildPage, createCursorSchema } from '../../platform/paging.js';
import { users } from '../accounts/tables.js';
import { courseMembers } from '../college/tables.js';
import { assertCourseTaught } from './courses.js';

const PAGE_SIZE = 50;

export const rosterQuerySchema = z.strictObject({
  cursor: createCursorSchema(createTextSchema(500), idSchema),
});

// Sorting by the legal name would reveal it through the order and the cursor.
const displayName = sql`coalesce(${users.preferredName}, ${users.legalName})`;

export async function listRoster(context, instructor, courseId, cursor) {
  await assertCourseTaught(context, instructor, courseId);
  const rows = await context.db
    .select({ id: users.id, displayName, avatarUrl: users.avatarUrl })
    .from(courseMembers)
    .innerJoin(users, eq(users.id, courseMembers.userId))
    .where(
      and(
        eq(courseMembers.courseId, courseId),
        cursor && sql`(lower(${displayName}), ${users.id}) > (lower(${cursor[0]}), ${cursor[1]})`
      )
    )
    .orderBy(sql`lower(${displayName})`, users.id)
    .limit(PAGE_SIZE + 1);
  return buildPage(rows, {
    pageSize: PAGE_SIZE,
    getSortKey: (student) => [student.displayName, student.id],
    serializeRow: (student) => student,
  });
}
