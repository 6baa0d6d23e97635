import { setTimeout as delay } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@larkway/domain/time';
import fc from 'fast-check';
import { waitUntil } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';
import { createApplicant } from '../support/users.js';
import { auditLedger, auditReminders } from './audit.js';
import { createRetryingClient } from './client.js';
import { startCluster } from './cluster.js';
import { createWorkloads } from './workloads.js';

const MAX_ITERATIONS = 2000;
const ITERATION_DELAY_MS = 60;
const PROGRESS_STEP = 25;

// Its 72-hour reminder is due 30 minutes after the test clock starts.
const DEADLINE = {
  key: 'photo-id',
  title: 'Photo ID',
  term: 'spring',
  program: 'technology',
  task: 'document',
  item: 'photo_id',
  date: '2027-01-11',
  time: '10:30',
};

function createIndexPicker(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 1009 });
  let callCount = 0;
  return (length) => numbers[callCount++ % numbers.length] % length;
}

const FAULTS = [
  async function killServer({ cluster, pickIndex, waitForProgress }) {
    const index = pickIndex(cluster.nodes.length);
    await cluster.nodes[index].kill();
    await waitForProgress();
    await cluster.respawnNode(index);
  },
  function cutDatabaseConnections({ cluster }) {
    return cluster.terminateDatabaseConnections();
  },
  async function fillFilesVolume({ cluster, client: { retryCounts } }) {
    const refusalCount = retryCounts.storage_full;
    cluster.setControls({ isVolumeFull: true });
    await waitUntil(() => retryCounts.storage_full > refusalCount);
    cluster.setControls({ isVolumeFull: false });
  },
];

/** Mail, which is down when the reminders fall due, returns after the first round. */
async function injectFaults(scenario, { seed, roundCount }) {
  const { cluster, waitForProgress } = scenario;
  const rounds = fc.sample(fc.shuffledSubarray(FAULTS, { minLength: FAULTS.length }), {
    seed,
    numRuns: roundCount,
  });
  for (const faults of rounds) {
    for (const injectFault of faults) {
      await waitForProgress();
      await injectFault(scenario);
    }
    cluster.mailProxy.isDown = false;
  }
  await waitForProgress();
}

/** Runs each workload in a loop. The returned function stops them and resolves with their errors. */
function startWorkloads(workloads) {
  let isRunning = true;
  const runs = workloads.map(async (runIteration) => {
    for (let iteration = 0; isRunning && iteration < MAX_ITERATIONS; iteration += 1) {
      await runIteration(iteration);
      await delay(ITERATION_DELAY_MS);
    }
  });
  const results = Promise.allSettled(runs);
  return async () => {
    isRunning = false;
    return (await results).flatMap(({ reason }) => reason?.stack ?? []);
  };
}

/** Moves past every retry delay, and waits for the pending mail and the sweep of abandoned uploads. */
async function waitForRecovery({ context }, cluster) {
  cluster.advanceClock(6 * HOUR_MS);
  const pendingWork =
    'select from unreferenced_files union all select from notices where mail_at is not null';
  await waitUntil(async () => {
    // An attempt that was in flight schedules its retry from the advanced clock.
    cluster.advanceClock(5 * SECOND_MS);
    return (await context.pool.query(pendingWork)).rowCount === 0;
  });
}

/** Drives a mixed load against two servers under faults, then audits everything they acknowledged. */
export async function runFaultScenario(options) {
  const observer = await startTestServer({
    editCollege: (college) => Object.assign(college, { deadlines: [DEADLINE] }),
  });
  const cluster = await startCluster(observer);
  const pickIndex = createIndexPicker(options.seed);
  const client = createRetryingClient(cluster, pickIndex);
  const ledger = { uploads: [], decisions: [], messages: [], votes: [], events: [] };

  function waitForProgress() {
    const countEntries = () => Object.values(ledger).flat().length;
    const targetCount = countEntries() + PROGRESS_STEP;
    const uploadCount = ledger.uploads.length;
    return waitUntil(() => countEntries() >= targetCount && ledger.uploads.length > uploadCount);
  }

  try {
    const remindedUsers = await Promise.all(
      [1, 2, 3].map(() => createApplicant(observer, { stage: 'submitted', programIndex: 1 }))
    );
    const workloads = await createWorkloads(observer, client, ledger);
    cluster.mailProxy.isDown = true;
    cluster.advanceClock(31 * MINUTE_MS);
    await waitUntil(() => cluster.mailProxy.droppedCount > 0);

    const stopWorkloads = startWorkloads(workloads);
    const problems = [];
    const reportError = (error) => problems.push(error.stack);
    await injectFaults({ cluster, client, pickIndex, waitForProgress }, options).catch(reportError);
    problems.push(...(await stopWorkloads()));
    problems.push(
      ...cluster.nodes
        .filter(({ child }) => child.exitCode !== null)
        .map(({ port }) => `The server on port ${port} crashed`)
    );

    await waitForRecovery(observer, cluster).catch(reportError);
    problems.push(
      ...(await auditLedger(observer, ledger)),
      ...auditReminders(cluster.smtp, remindedUsers)
    );
    return {
      problems,
      acknowledgedCounts: Object.fromEntries(
        Object.entries(ledger).map(([kind, entries]) => [kind, entries.length])
      ),
      retryCounts: client.retryCounts,
    };
  } finally {
    client.close();
    await cluster.close();
    await observer.close();
  }
}
