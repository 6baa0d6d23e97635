import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { findFreeUdpPort } from '../support/ports.js';
import { spawnServer } from '../support/processes.js';
import { startSmtpServer } from '../support/smtp.js';

/** Forwards to the SMTP server, or drops each connection while `isDown`. */
async function startMailProxy(smtpUrl) {
  const proxy = { isDown: false, droppedCount: 0 };
  const listener = net.createServer((socket) => {
    if (proxy.isDown) {
      proxy.droppedCount += 1;
      socket.destroy();
      return;
    }
    // A killed server resets its connection, which is not an error here.
    pipeline(socket, net.connect(Number(new URL(smtpUrl).port), '127.0.0.1'), socket, () => {});
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(proxy, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => listener.close(),
  });
}

/** Starts two server processes on the database, files and clock of the test server `observer`. */
export async function startCluster(observer) {
  const smtp = await startSmtpServer();
  const mailProxy = await startMailProxy(smtp.url);
  const controls = { clockOffsetMs: observer.clock.now() - Date.now(), isVolumeFull: false };

  const spawnNode = async (port) =>
    spawnServer(['test/faults/serverProcess.js'], {
      ...observer.environment,
      PORT: String(port),
      MEDIA_PORT: String(await findFreeUdpPort()),
      SMTP_URL: mailProxy.url,
      LOG_LEVEL: 'silent',
      PGAPPNAME: 'larkway_faults',
      FAULT_CONTROLS: JSON.stringify(controls),
    });
  const nodes = await Promise.all([spawnNode(0), spawnNode(0)]);

  function setControls(changes) {
    Object.assign(controls, changes);
    nodes.forEach(({ child }) => child.connected && child.send(controls));
  }

  return {
    nodes,
    smtp,
    mailProxy,
    setControls,
    advanceClock(durationMs) {
      observer.clock.advance(durationMs);
      setControls({ clockOffsetMs: controls.clockOffsetMs + durationMs });
    },
    async respawnNode(index) {
      nodes[index] = await spawnNode(nodes[index].port);
    },
    terminateDatabaseConnections: () =>
      observer.context.pool.query(
        "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'larkway_faults'"
      ),
    async close() {
      await Promise.all(nodes.map((node) => node.kill()));
      mailProxy.close();
      await smtp.close();
    },
  };
}
