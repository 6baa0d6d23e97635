import { getNoticeCategory, isCategoryEnabled } from '@larkway/domain/notices';
import { listDueReminders } from '@larkway/domain/reminders';
import { DAY_MS, MINUTE_MS, SECOND_MS, toEpochMs } from '@larkway/domain/time';
import { eq, inArray, lte } from 'drizzle-orm';
import { runBatches } from '../../platform/jobs/batches.js';
import { users } from '../accounts/tables.js';
import { userColumns } from '../accounts/users.js';
import { getCollege } from '../college/service.js';
import { loadResolvedDeadlines } from '../deadlines/facts.js';
import { composeNoticeMail } from './noticeMail.js';
import { notices } from './tables.js';

const BATCH_SIZE = 10;
const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const MAX_MAIL_AGE_MS = 7 * DAY_MS;

/** Mail that waited out an outage is obsolete if its deadline is done, moved, past or due a later reminder. */
async function isDeadlineNoticeCurrent(transaction, { userId, params, createdAt }) {
  const deadlines = await loadResolvedDeadlines(transaction, userId);
  return listDueReminders(deadlines, 0, transaction.clock.now()).some(
    ({ deadline, remindAt }) =>
      deadline.id === params.deadlineId &&
      deadline.dueAt === params.dueAt &&
      remindAt <= toEpochMs(createdAt)
  );
}

async function shouldSendMail(transaction, { notice, user }) {
  if (!user.emailConfirmed || user.deactivatedAt) return false;
  if (!isCategoryEnabled(user, getNoticeCategory(notice.kind))) return false;
  if (transaction.clock.now() - notice.createdAt > MAX_MAIL_AGE_MS) return false;
  return !notice.params.deadlineId || isDeadlineNoticeCurrent(transaction, notice);
}

async function scheduleRetry({ db, clock, logger }, { id, mailFailureCount }, error) {
  logger.warn({ error, noticeId: id }, 'Notice mail failed and will be retried');
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** mailFailureCount, MAX_RETRY_DELAY_MS);
  await db
    .update(notices)
    .set({
      mailAt: new Date(clock.now().getTime() + delayMs),
      mailFailureCount: mailFailureCount + 1,
    })
    .where(eq(notices.id, id));
}

/** Locks one batch of due mail and clears its `mailAt`. A rollback or a crash makes it due again. */
async function claimDueMail({ db, clock }) {
  const rows = await db
    .select({ notice: notices, user: { ...userColumns, deactivatedAt: users.deactivatedAt } })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .where(lte(notices.mailAt, clock.now()))
    .orderBy(notices.mailAt)
    .limit(BATCH_SIZE)
    .for('update', { of: notices, skipLocked: true });
  const noticeIds = rows.map(({ notice }) => notice.id);
  if (noticeIds.length > 0) {
    await db.update(notices).set({ mailAt: null }).where(inArray(notices.id, noticeIds));
  }
  return rows;
}

/** Returns whether to go on: false once nothing more is due, or the mail server accepts nothing. */
async function sendMailBatch(transaction) {
  const rows = await claimDueMail(transaction);
  if (rows.length === 0) return false;
  const college = await getCollege(transaction);
  const sendableRows = [];
  for (const row of rows) {
    if (await shouldSendMail(transaction, row)) sendableRows.push(row);
  }
  const results = await Promise.allSettled(
    sendableRows.map(async ({ notice, user }) =>
      transaction.mailer.sendMail(composeNoticeMail(notice, user, college))
    )
  );
  for (const [index, { status, reason }] of results.entries()) {
    if (status === 'rejected') await scheduleRetry(transaction, sendableRows[index].notice, reason);
  }
  const isOutage = results.length > 0 && results.every(({ status }) => status === 'rejected');
  return rows.length === BATCH_SIZE && !isOutage;
}

export const sendNoticeMail = (context) => runBatches(context, sendMailBatch);
