import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { getAdvisor } from '../support/users.js';

/** Reports each expected value that is not stored exactly once, and each stored value not expected. */
function compareValues(kind, expectedValues, storedValues) {
  const storedCounts = new Map(expectedValues.map((value) => [value, 0]));
  const unexpectedValues = storedValues.filter((value) => !storedCounts.has(value));
  for (const value of storedValues) storedCounts.set(value, storedCounts.get(value) + 1);
  return [
    ...expectedValues
      .filter((value) => storedCounts.get(value) !== 1)
      .map((value) => `${kind} ${value} exists ${storedCounts.get(value)} times`),
    ...unexpectedValues.map((value) => `${kind} ${value} exists but is not expected`),
  ];
}

async function listFileKeys({ environment }) {
  const entries = await readdir(environment.FILES_DIR, { recursive: true, withFileTypes: true });
  return [
    ...new Set(
      entries.filter((entry) => entry.isFile()).map((entry) => basename(entry.parentPath))
    ),
  ];
}

async function listCorruptUploads(observer, uploads) {
  const advisor = await getAdvisor(observer);
  const problems = [];
  for (const { id, bytes } of uploads) {
    const { status, body } = await advisor.api.request('GET', `/documents/${id}/file`);
    if (status !== 200 || !bytes.equals(body))
      problems.push(`Document ${id} does not return its bytes`);
  }
  return problems;
}

/** Returns every difference between the ledger and what the database and the file store hold. */
export async function auditLedger(observer, ledger) {
  async function selectColumn(text) {
    const { rows } = await observer.context.pool.query({ text, rowMode: 'array' });
    return rows.flat();
  }
  const lastVotes = new Map(
    ledger.votes.map(({ userId, optionIndex }) => [userId, `${userId} ${optionIndex}`])
  );

  return [
    compareValues(
      'Upload',
      ledger.uploads.map(({ key }) => key),
      await selectColumn('select upload_key from documents where not is_received')
    ),
    compareValues(
      'Decision',
      ledger.decisions,
      await selectColumn("select id from documents where status = 'rejected'")
    ),
    compareValues(
      'Decision record',
      ledger.decisions,
      await selectColumn(
        "select detail ->> 'documentId' from activity where action = 'document_rejected'"
      )
    ),
    compareValues('Message', ledger.messages, await selectColumn('select body from messages')),
    compareValues(
      'Event',
      ledger.events,
      await selectColumn("select title ->> 'en' from events where kind = 'personal'")
    ),
    compareValues(
      'Vote',
      [...lastVotes.values()],
      await selectColumn("select user_id || ' ' || option_index from poll_votes")
    ),
    compareValues(
      'File',
      await selectColumn('select file_key from documents where file_key is not null'),
      await listFileKeys(observer)
    ),
    await listCorruptUploads(observer, ledger.uploads),
  ].flat();
}

/** Mail is delivered at least once: a server that dies after sending cannot record that it did. */
export const auditReminders = (smtp, users) =>
  users
    .filter(({ email }) => !smtp.messages.some(({ to }) => to === email))
    .map(({ id }) => `User ${id} got no reminder mail`);
