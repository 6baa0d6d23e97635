import { and, eq, gt, inArray, not, or, sql } from 'drizzle-orm';
import { mediaLeases } from './tables.js';

const LEASE_SECONDS = 7;

// Leases use the database's clock, because the servers' clocks can disagree.
const expiresAt = sql`now() + make_interval(secs => ${LEASE_SECONDS})`;
const isUnexpired = gt(mediaLeases.expiresAt, sql`now()`);

/** Returns the id of the server that holds the room's lease, or null. */
export async function findLeaseHolder({ db }, liveRoomId) {
  const [lease] = await db
    .select({ serverId: mediaLeases.serverId })
    .from(mediaLeases)
    .where(and(eq(mediaLeases.liveRoomId, liveRoomId), isUnexpired));
  return lease?.serverId ?? null;
}

/** Takes or renews the room's lease, unless another server holds it. Returns the holder's id. */
export async function acquireLease(context, liveRoomId, serverId) {
  const { rowCount } = await context.db
    .insert(mediaLeases)
    .values({ liveRoomId, serverId, expiresAt })
    .onConflictDoUpdate({
      target: mediaLeases.liveRoomId,
      set: { serverId, expiresAt },
      setWhere: or(eq(mediaLeases.serverId, serverId), not(isUnexpired)),
    });
  if (rowCount > 0) return serverId;
  // The other server's lease can expire between the two statements.
  const holderId = await findLeaseHolder(context, liveRoomId);
  return holderId ?? acquireLease(context, liveRoomId, serverId);
}

/** Extends the server's leases on `liveRoomIds`, and returns the ids that it still holds. */
export async function renewLeases({ db }, liveRoomIds, serverId) {
  const leases = await db
    .update(mediaLeases)
    .set({ expiresAt })
    .where(and(eq(mediaLeases.serverId, serverId), inArray(mediaLeases.liveRoomId, liveRoomIds)))
    .returning({ liveRoomId: mediaLeases.liveRoomId });
  return leases.map(({ liveRoomId }) => liveRoomId);
}

export async function releaseLeases({ db }, serverId) {
  await db.delete(mediaLeases).where(eq(mediaLeases.serverId, serverId));
}

export async function deleteExpiredLeases({ db }) {
  await db.delete(mediaLeases).where(not(isUnexpired));
}
