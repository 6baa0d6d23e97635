import { getDisplayName } from '@larkway/domain/names';
import { and, eq, gt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.js';
import { documents } from '../documents/tables.js';

export const holders = alias(users, 'holders');

export const holderColumns = {
  id: holders.id,
  legalName: holders.legalName,
  preferredName: holders.preferredName,
};

/** The join condition for the advisor whose lease on a document runs past `now`. */
export const matchLeaseHolder = (now) =>
  and(eq(holders.id, documents.holderId), gt(documents.leaseExpiresAt, now));

export const serializeHolder = (holder) =>
  holder && { id: holder.id, name: getDisplayName(holder) };
