import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.4, 1, 5, 15];

async function countJobs({ pool }) {
  const { rows } = await pool.query(`
    select count(*) filter (where last_error is null)::int as waiting,
           count(*) filter (where last_error is not null)::int as failed
    from graphile_worker.jobs`);
  return rows[0];
}

/** Registers a gauge that calls `getCountsByState()` on each scrape, so requests pay nothing. */
function registerStateGauge(registry, name, help, getCountsByState) {
  const gauge = new Gauge({
    name,
    help,
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      const counts = await getCountsByState();
      gauge.reset();
      for (const [state, count] of Object.entries(counts)) gauge.set({ state }, count);
    },
  });
}

/** Returns `{ registry, requestDuration }` for one server. */
export function createMetrics(context) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerStateGauge(registry, 'larkway_sockets', 'Sockets on this server', () => ({
    connected: context.io.sockets.sockets.size,
  }));
  registerStateGauge(registry, 'larkway_database_connections', 'Pooled connections', () => ({
    open: context.pool.totalCount,
    idle: context.pool.idleCount,
    waiting: context.pool.waitingCount,
  }));
  // The other metrics must stay readable while the database is down.
  registerStateGauge(registry, 'larkway_jobs', 'Queued jobs of all servers', () =>
    countJobs(context).catch(() => ({}))
  );
  const requestDuration = new Histogram({
    name: 'larkway_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  return { registry, requestDuration };
}
