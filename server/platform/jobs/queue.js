import { sql } from 'drizzle-orm';

/**
 * Queues a job in the caller's transaction. `payload` holds ids only, never personal data.
 * A job with the same `jobKey` replaces the pending one.
 */
export async function enqueueJob({ db }, name, payload, { delayMs = 0, jobKey = null } = {}) {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      job_key => ${jobKey}
    )`);
}
