import { createAdapter } from '@socket.io/postgres-adapter';

const EVENTS_LOST_EVENT = 'events:lost';
const ANNOUNCEMENT_DELAY_MS = 1000;

/**
 * Relays events between servers through PostgreSQL's LISTEN and NOTIFY.
 *
 * An event is lost if its publisher or a listener has no database connection at that moment. The
 * affected servers then close their clients' transports. Reconnecting authenticates again, which
 * drops the sessions revoked meanwhile, and makes each app catch up.
 */
export function attachPostgresAdapter(io, { pool, logger }) {
  let connectionAttemptCount = 0;
  let announcementTimer = null;

  function reconnectClients() {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  // If the announcement fails too, it schedules the next one.
  function scheduleLossAnnouncement() {
    announcementTimer ??= setTimeout(() => {
      announcementTimer = null;
      if (!pool.ending) io.serverSideEmit(EVENTS_LOST_EVENT);
    }, ANNOUNCEMENT_DELAY_MS).unref();
  }

  const monitoredPool = {
    // The adapter calls this for its listening connection, and again after losing it.
    async connect() {
      connectionAttemptCount += 1;
      const client = await pool.connect();
      // The adapter never returns a dead connection, which would hold a pool slot forever.
      client.once('end', () => client.release(true));
      if (connectionAttemptCount > 1) reconnectClients();
      return client;
    },

    async query(text, values) {
      try {
        return await pool.query(text, values);
      } catch (error) {
        scheduleLossAnnouncement();
        throw error;
      }
    },
  };

  const errorHandler = (error) => logger.warn({ error }, 'Socket adapter failed');
  io.adapter(createAdapter(monitoredPool, { errorHandler }));
  io.on(EVENTS_LOST_EVENT, reconnectClients);
}
