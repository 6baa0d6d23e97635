import {
  calculateOutOfPocketCents,
  findAidAmountError,
  isAidDecided,
  resolveAidItems,
  resolveAidStatus,
} from '@larkway/domain/aid';
import { getAdmissionOutcome } from '@larkway/domain/enrollment';
import { localizeText } from '@larkway/domain/languages';
import { convertCentsToDollars, convertDollarsToCents } from '@larkway/domain/money';
import { eq, sql } from 'drizzle-orm';
import { defineFactsQuery, selectJsonRecord } from '../../platform/database/facts.js';
import { runTransaction } from '../../platform/database/transaction.js';
import { createValidationError } from '../../platform/errors.js';
import { recordApplicantChange } from '../activity/service.js';
import { isCurrentApplication } from '../admissions/facts.js';
import { lockOpenAdmission } from '../admissions/openAdmission.js';
import { applications } from '../admissions/tables.js';
import { programs, terms } from '../college/tables.js';
import { buildDeadlines, deadlineFacts } from '../deadlines/facts.js';
import { createNotices } from '../notices/service.js';
import { aidRecords } from './tables.js';

const selectAidFacts = defineFactsQuery('aid', {
  ...deadlineFacts,
  aid: (db) =>
    db
      .select(
        selectJsonRecord({
          applicationId: applications.id,
          status: aidRecords.status,
          aidCents: aidRecords.aidCents,
          tuitionCents: sql`coalesce(${aidRecords.tuitionCents}, ${programs.tuitionCents})`,
          termName: terms.name,
        })
      )
      .from(applications)
      .innerJoin(programs, eq(programs.id, applications.programId))
      .leftJoin(terms, eq(terms.id, applications.termId))
      .leftJoin(aidRecords, eq(aidRecords.applicationId, applications.id))
      .where(isCurrentApplication),
});

const convertOptionalCents = (cents) => (cents === null ? null : convertCentsToDollars(cents));

function serializeItem({ id, title, done, doneAt, requirement }, deadlines, language) {
  const deadline = deadlines.find(({ linkId }) => [id, requirement?.id].includes(linkId));
  const deadlineLink = deadline ? `deadlines/${deadline.id}` : null;
  return {
    id,
    title: localizeText(title, language),
    done,
    doneAt: doneAt && new Date(doneAt),
    documentStatus: requirement?.status ?? null,
    dueAt: deadline?.dueAt ?? null,
    link: requirement ? `documents/${requirement.id}` : deadlineLink,
  };
}

/** Returns the AidRecord with its checklist, or null until the application names a program. */
export async function getAid(context, userId, language) {
  const facts = await selectAidFacts(context, { userId });
  const { aid } = facts;
  if (!aid) return null;
  const items = resolveAidItems(facts.aidItems, facts.requirements);
  const deadlines = buildDeadlines(facts, { language });
  return {
    id: aid.applicationId,
    userId,
    status: resolveAidStatus(aid, items),
    tuitionCost: convertCentsToDollars(aid.tuitionCents),
    aidAmount: convertOptionalCents(aid.aidCents),
    outOfPocket: convertOptionalCents(calculateOutOfPocketCents(aid.tuitionCents, aid.aidCents)),
    term: localizeText(aid.termName, language),
    isReadOnly: Boolean(getAdmissionOutcome(facts.admission)),
    items: items.map((item) => serializeItem(item, deadlines, language)),
  };
}

function mergeAidChanges(aid, { status = aid.status ?? 'not_started', tuitionCost, aidAmount }) {
  const merged = { status, tuitionCents: aid.tuitionCents, aidCents: aid.aidCents };
  if (tuitionCost !== undefined) merged.tuitionCents = convertDollarsToCents(tuitionCost);
  // A denial replaces an earlier amount, and its zero is not carried into a later status.
  if ([status, aid.status].includes('denied')) merged.aidCents = null;
  if (aidAmount !== undefined) {
    merged.aidCents = aidAmount === null ? null : convertDollarsToCents(aidAmount);
  }
  const errorCode = findAidAmountError(status, merged.aidCents);
  if (errorCode) throw createValidationError({ aidAmount: errorCode });
  return status === 'denied' ? { ...merged, aidCents: 0 } : merged;
}

/** Saving the stored values again changes nothing and sends no second notice. */
export function updateAid(context, advisor, userId, changes) {
  return runTransaction(context, async (transaction) => {
    const { application, program } = await lockOpenAdmission(transaction, userId);
    const { aid } = await selectAidFacts(transaction, { userId });
    const merged = mergeAidChanges(aid, changes);
    const stored = { ...aid, status: aid.status ?? 'not_started' };
    if (Object.keys(merged).every((field) => merged[field] === stored[field])) return;

    const tuitionCents = merged.tuitionCents === program.tuitionCents ? null : merged.tuitionCents;
    const row = { ...merged, tuitionCents, applicationId: application.id };
    await transaction.db
      .insert(aidRecords)
      .values(row)
      .onConflictDoUpdate({ target: aidRecords.applicationId, set: row });
    await recordApplicantChange(transaction, {
      userId,
      actorId: advisor.id,
      action: 'aid_updated',
    });
    await createNotices(transaction, [userId], {
      kind: isAidDecided(merged.status) ? `aid_${merged.status}` : 'aid_updated',
      link: 'aid',
      mailDelayMs: 0,
    });
  });
}
