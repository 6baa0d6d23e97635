import { eq } from 'drizzle-orm';
import { requireFound } from '../../platform/errors.js';
import { users } from '../accounts/tables.js';
import { documentRequirements } from '../college/tables.js';
import { recordStaffView } from '../documents/downloads.js';
import {
  documentColumns,
  listVersions,
  serializeDocument,
  serializeRequirement,
} from '../documents/records.js';
import { documents } from '../documents/tables.js';
import { holderColumns, holders, matchLeaseHolder, serializeHolder } from './holders.js';

/** Returns what the review screen shows, with the latest earlier version that was rejected. */
export async function getReview(context, advisor, documentId) {
  const [row] = await context.db
    .select({
      document: documentColumns,
      requirement: documentRequirements,
      applicant: { id: users.id, legalName: users.legalName, dob: users.dob },
      holder: holderColumns,
    })
    .from(documents)
    .innerJoin(users, eq(users.id, documents.userId))
    .innerJoin(documentRequirements, eq(documentRequirements.id, documents.requirementId))
    .leftJoin(holders, matchLeaseHolder(context.clock.now()))
    .where(eq(documents.id, documentId));
  const { document, requirement, applicant, holder } = requireFound(row);

  await recordStaffView(context, advisor, document);
  const versions = await listVersions(context, document.userId, document.requirementId);
  const earlierVersion = versions.find(
    ({ version, status }) => version < document.version && status === 'rejected'
  );
  return {
    document,
    earlierDocument: earlierVersion ? serializeDocument(earlierVersion) : null,
    requirement: serializeRequirement(requirement, advisor.language),
    applicant,
    holder: serializeHolder(holder),
  };
}
