import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, describe, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { cleanup } from 'node-datachannel';
import { acquireLease, findLeaseHolder } from '../../../server/features/liveMedia/leases.js';
import { mediaLeases } from '../../../server/features/liveMedia/tables.js';
import { waitUntil } from '../../support/assertions.js';
import { startServerForFile } from '../../support/fileServer.js';
import { connectRoomClient, createLiveRoom, joinLiveRoom } from '../../support/live.js';
import { findMediaProcess } from '../../support/media/mediaProcesses.js';
import { joinWithMedia } from '../../support/media/roomMedia.js';
import { startPeerServer } from '../../support/server.js';
import { createStudent } from '../../support/users.js';

// Registered first, so that the peer stops before the database is dropped.
after(() => peerServer.stop());
after(cleanup);
const server = await startServerForFile();
const peerServer = await startPeerServer(server);
const [ana, ben] = [await createStudent(server), await createStudent(server)];

const openClients = [];
afterEach(() => {
  for (const client of openClients.splice(0)) {
    client.media?.close();
    client.socket.close();
  }
});

async function trackClient(clientPromise) {
  const client = await clientPromise;
  openClients.push(client);
  return client;
}

const countPackets = (receiver, kind, sender) => receiver.media.getPacketCount(kind, sender.userId);
const waitForClosure = (client) => waitUntil(() => client.listEvents('media:closed').length > 0);

async function waitForPackets(receiver, kind, sender) {
  const initialCount = countPackets(receiver, kind, sender);
  await waitUntil(() => countPackets(receiver, kind, sender) >= initialCount + 8);
}

/** The host and `listener` are on the lease holder, and `speaker` is on the other server. */
async function startClass() {
  const { liveRoomId, host: hostUser } = await createLiveRoom(server);
  const listener = await trackClient(joinWithMedia(server, ben, liveRoomId));
  const [host, speaker] = await Promise.all([
    trackClient(joinWithMedia(server, hostUser, liveRoomId)),
    trackClient(joinWithMedia(peerServer, ana, liveRoomId)),
  ]);
  await listener.media.subscribeTo([speaker.userId]);
  await waitUntil(() => countPackets(listener, 'video', speaker) > 0);

  /** Counts the speaker's packets over a period measured in the host's, after those in flight. */
  async function countNewPackets(kind) {
    await waitForPackets(listener, 'audio', host);
    const initialCount = countPackets(listener, kind, speaker);
    await waitForPackets(listener, 'audio', host);
    return countPackets(listener, kind, speaker) - initialCount;
  }
  const waitForSilence = (kind) => waitUntil(async () => (await countNewPackets(kind)) === 0);

  return { liveRoomId, host, listener, speaker, waitForSilence };
}

describe('access', () => {
  test('a socket that has not joined is refused, and takes no lease', async () => {
    const { liveRoomId } = await createLiveRoom(server);
    const client = await trackClient(connectRoomClient(server, ana, liveRoomId));
    assert.equal((await client.emit('media:connect')).error.code, 'not_found');
    assert.equal(await findLeaseHolder(server.context, liveRoomId), null);
  });

  test("another person's connection cannot be controlled", async () => {
    const { host, listener } = await startClass();
    const subscription = { connectionId: listener.media.connectionId, revision: 9, userIds: [] };
    const { error } = await host.socket.emitWithAck('media:subscribe', subscription);
    assert.equal(error.code, 'not_found');
  });

  test('the 31st connection in a minute is refused', async () => {
    const user = await createStudent(server);
    const client = await trackClient(connectRoomClient(server, user, randomUUID()));
    for (let count = 0; count < 30; count += 1) await client.emit('media:connect');
    assert.equal((await client.emit('media:connect')).error.code, 'rate_limited');
  });
});

describe('a client that keeps sending', () => {
  test('is not heard after the host mutes it, and is still seen', async () => {
    const { host, listener, speaker, waitForSilence } = await startClass();
    await host.send('participant:mute', { userId: speaker.userId });
    await waitForSilence('audio');
    await waitForPackets(listener, 'video', speaker);
  });

  test('is disconnected after the host removes it', async () => {
    const { host, speaker, waitForSilence } = await startClass();
    await host.send('participant:remove', { userId: speaker.userId });
    await Promise.all([waitForClosure(speaker), waitForSilence('audio'), waitForSilence('video')]);
  });
});

describe('two servers', () => {
  test('only the lease holder starts a media process', async () => {
    await startClass();
    assert.equal(findMediaProcess(peerServer.environment.MEDIA_PORT), undefined);
  });

  test('a malformed answer is refused through the relay', async () => {
    const { speaker } = await startClass();
    const { connectionId } = await speaker.send('media:connect');
    const { error } = await speaker.socket.emitWithAck('media:answer', {
      connectionId,
      sdp: 'v=0',
    });
    assert.deepEqual(error.fields, { sdp: 'invalid' });
  });

  test('servers that ask for a lease at once agree on one holder', async () => {
    const liveRoomId = randomUUID();
    const requests = Array.from({ length: 6 }, () =>
      acquireLease(server.context, liveRoomId, randomUUID())
    );
    assert.equal(new Set(await Promise.all(requests)).size, 1);
  });

  test("a crashed server's room is taken over once its lease expires", async () => {
    const { liveRoomId } = await createLiveRoom(server);
    const lease = { liveRoomId, serverId: randomUUID(), expiresAt: new Date(0) };
    await server.context.db.insert(mediaLeases).values(lease);
    const client = await trackClient(joinLiveRoom(server, ana, liveRoomId));
    const { sdp } = await client.send('media:connect');
    assert.ok(sdp.includes(` ${server.environment.MEDIA_PORT} typ host`));
  });

  test('a server that has lost the lease closes its connections', async () => {
    const { liveRoomId, listener, speaker } = await startClass();
    await server.context.db
      .update(mediaLeases)
      .set({ serverId: randomUUID() })
      .where(eq(mediaLeases.liveRoomId, liveRoomId));
    await Promise.all([waitForClosure(listener), waitForClosure(speaker)]);
  });
});
