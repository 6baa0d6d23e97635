import { createLiveRoom, joinLiveRoom } from '../../support/live.js';
import { findMediaProcess } from '../../support/media/mediaProcesses.js';
import { startPeerServer } from '../../support/server.js';
import { createStudent } from '../../support/users.js';
import { getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { enterRoom, expectRoomName, getTile, getTiles } from '../support/live.js';
import { expectMedia } from '../support/media.js';

/** Takes two unmuted students into the room, and returns their records, each with its `page`. */
function enterStudents(openPhone, server, liveRoomId) {
  async function enterStudent(legalName) {
    const user = await createStudent(server, { legalName });
    return { ...user, page: await enterRoom(openPhone, { user, liveRoomId, isMicOn: true }) };
  }
  return Promise.all(['Ana', 'Ben'].map(enterStudent));
}

async function expectMediaFrom(page, sender) {
  await expectMedia(page, { videoFrom: [sender], soundFrom: [sender] });
  await expect(page.getByTestId(`video-${sender.id}`)).toBeVisible();
}

const expectMutualMedia = (ana, ben) =>
  Promise.all([expectMediaFrom(ana.page, ben), expectMediaFrom(ben.page, ana)]);

const expectMediaProcess = (server) =>
  expect.poll(() => findMediaProcess(server.environment.MEDIA_PORT)).toBeDefined();

async function killMediaProcess(server) {
  const child = findMediaProcess(server.environment.MEDIA_PORT);
  child.kill('SIGKILL');
  await expect.poll(() => child.signalCode).toBe('SIGKILL');
}

const FAILURES = {
  'the media process is killed': killMediaProcess,
  'the server restarts': (server) => server.restart(),
};

for (const [failureName, causeFailure] of Object.entries(FAILURES)) {
  test(`a class resumes with its hands, poll and breakouts after ${failureName}`, async ({
    server,
    openPhone,
  }) => {
    const { liveRoomId, host } = await createLiveRoom(server);
    const [ana, ben] = await enterStudents(openPhone, server, liveRoomId);
    const hostClient = await joinLiveRoom(server, host, liveRoomId);
    await hostClient.send('poll:create', { question: 'Ready?', options: ['Yes', 'No'] });
    const assignments = [ana, ben].map(({ id }) => ({ userId: id, roomNumber: 2 }));
    await hostClient.send('breakout:create', { roomCount: 2, mode: 'manual', assignments });
    await pressButton(ana.page, 'Raise hand');
    await expect(getTile(ben.page, ana)).toHaveAccessibleName(/hand raised, number 1/);

    await causeFailure(server);

    await expectMediaProcess(server);
    await expectMutualMedia(ana, ben);
    await expectRoomName(ben.page, 'Room 2');
    await expect(getTiles(ben.page)).toHaveCount(2);
    await expect(getTile(ben.page, ana)).toHaveAccessibleName(/hand raised, number 1/);
    await expect(getText(ben.page, 'Poll: Ready?')).toBeVisible();
  });
}

test('a class whose media is on another server carries on when that server stops', async ({
  server,
  openPhone,
}) => {
  const { liveRoomId, host } = await createLiveRoom(server);
  const leaseHolder = await startPeerServer(server);
  let students;
  try {
    // The first media connection's server takes the lease.
    const hostClient = await joinLiveRoom(leaseHolder, host, liveRoomId);
    await hostClient.send('media:connect');
    students = await enterStudents(openPhone, server, liveRoomId);
    await expectMutualMedia(...students);
    expect(findMediaProcess(server.environment.MEDIA_PORT)).toBeUndefined();
  } finally {
    await leaseHolder.stop();
  }

  await expectMediaProcess(server);
  await expectMutualMedia(...students);
});
