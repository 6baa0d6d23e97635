import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { cleanup } from 'node-datachannel';
import { createSupervisor } from '../../../server/media/supervisor.js';
import { waitUntil } from '../../support/assertions.js';
import { findMediaProcess } from '../../support/media/mediaProcesses.js';
import { createSyntheticClient } from '../../support/media/syntheticClient.js';
import { findFreeUdpPort } from '../../support/ports.js';

after(cleanup);

async function startSupervisor(testContext) {
  const port = await findFreeUdpPort();
  const logger = { warn: testContext.mock.fn(), error: testContext.mock.fn() };
  const onExit = testContext.mock.fn();
  const endpoint = { address: '127.0.0.1', port };
  const supervisor = createSupervisor({ endpoint, logger, onExit, onEvent: () => {} });
  testContext.after(supervisor.close);
  const members = [];
  const runCommand = (command, parameters) =>
    supervisor.runCommand(command, { liveRoomId: 'room', ...parameters });
  const sendMembers = () => runCommand('route', { members });

  async function connectClient() {
    const id = randomUUID();
    members.push({ userId: id, socketId: id, breakoutRoomId: null, isMicOn: true });
    await sendMembers();
    const offer = await runCommand('join', { socketId: id, connectionId: id });
    const client = createSyntheticClient(offer);
    testContext.after(client.close);
    await runCommand('answer', { connectionId: id, sdp: client.answer });
    await waitUntil(client.isConnected);
    return { ...client, userId: id };
  }

  return { ...supervisor, port, logger, onExit, sendMembers, connectClient };
}

test('the process starts on the first command', async (testContext) => {
  const { port, sendMembers } = await startSupervisor(testContext);
  assert.equal(findMediaProcess(port), undefined);
  await sendMembers();
  assert.ok(findMediaProcess(port));
});

test('forwarding continues after truncated RTCP packets', async (testContext) => {
  const { connectClient, onExit } = await startSupervisor(testContext);
  const [sender, listener] = [await connectClient(), await connectClient()];
  for (const packetType of [200, 201, 202, 205, 206]) {
    for (const declaredWordCount of [0, 1, 2, 7, 255]) {
      sender.sendPacket(
        Buffer.from([0x9f, packetType, 0, declaredWordCount, 0, 0, 0, 1, 1, 0, 0, 1])
      );
    }
  }
  const countBefore = listener.getPacketCount('audio', sender.userId);
  await waitUntil(() => listener.getPacketCount('audio', sender.userId) > countBefore + 10);
  const lateClient = await connectClient();
  await waitUntil(() => lateClient.getPacketCount('audio', sender.userId) > 0);
  assert.equal(onExit.mock.callCount(), 0);
});

test('the process exits cleanly while clients are sending', async (testContext) => {
  const { port, connectClient, close } = await startSupervisor(testContext);
  const [sender, listener] = [await connectClient(), await connectClient()];
  await waitUntil(() => listener.getPacketCount('audio', sender.userId) > 0);
  const child = findMediaProcess(port);
  await close();
  assert.equal(child.exitCode, 0);
});

test('a killed process is reported and replaced on the next command', async (testContext) => {
  const { port, sendMembers, onExit } = await startSupervisor(testContext);
  await sendMembers();
  findMediaProcess(port).kill('SIGKILL');
  await waitUntil(() => onExit.mock.callCount() === 1);
  await sendMembers();
  assert.ok(findMediaProcess(port));
});

test('a process that stops responding is killed', async (testContext) => {
  const { port, sendMembers } = await startSupervisor(testContext);
  testContext.mock.timers.enable({ apis: ['setTimeout'] });
  await sendMembers();
  const child = findMediaProcess(port);
  child.kill('SIGSTOP');
  const exit = once(child, 'exit');
  const refusal = assert.rejects(sendMembers(), { code: 'media_unavailable' });
  await yieldToEventLoop();
  testContext.mock.timers.tick(10_000);
  await refusal;
  assert.deepEqual(await exit, [null, 'SIGKILL']);
});

test('an idle process is stopped, and a command sent meanwhile gets a new one', async (testContext) => {
  const { port, sendMembers, close } = await startSupervisor(testContext);
  testContext.mock.timers.enable({ apis: ['setTimeout'] });
  await sendMembers();
  const idleChild = findMediaProcess(port);
  testContext.mock.timers.tick(60_000);
  await sendMembers();
  assert.equal(idleChild.exitCode, 0);
  assert.ok(findMediaProcess(port));
  await close();
});

test('a UDP port that is taken refuses the join and is named in the log', async (testContext) => {
  const { port, logger, connectClient } = await startSupervisor(testContext);
  const socket = dgram.createSocket('udp4').bind(port, '127.0.0.1');
  testContext.after(() => socket.close());
  await once(socket, 'listening');
  await assert.rejects(connectClient(), { code: 'media_unavailable' });
  assert.equal(logger.warn.mock.calls[0].arguments[0].port, port);
});
