import { createLiveRoom, joinLiveRoom } from '../../support/live.js';
import { findMediaProcess } from '../../support/media/mediaProcesses.js';
import { startPeerServer } from '../../support/server.js';
import { createStudent } from '../../support/users.js';
import { getText } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { enterRoom, expectRoomName, getTile, getTiles } from '../support/live.js';
import { expectMedia } from '../support/media.js';

/** Takes one unmuted student into the room through each of `servers`, in order. */
async function enterStudents(openPhone, liveRoomId, servers) {
  const students = [];
  for (const server of servers) {
    const user = await createStudent(servers.at(-1));
    const page = await enterRoom(openPhone, { server, user, liveRoomId, isMicOn: true });
    students.push({ ...user, page });
    // The first student's server takes the lease.
    await expect.poll(() => findMediaProcess(servers[0].environment.MEDIA_PORT)).toBeDefined();
  }
  return students;
}

/** Waits until each of `students` sees and hears the others, and nobody else. */
async function expectMutualMedia(students) {
  await Promise.all(
    students.map(async (student) => {
      const others = students.filter((other) => other !== student);
      await expectMedia(student.page, { videoFrom: others, soundFrom: others });
      for (const { id } of others) {
        await expect(student.page.getByTestId(`video-${id}`)).toBeVisible();
      }
    })
  );
}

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
    const [ana, ben, carla] = await enterStudents(openPhone, liveRoomId, Array(3).fill(server));
    const hostClient = await joinLiveRoom(server, host, liveRoomId);
    await hostClient.send('poll:create', { question: 'Ready?', options: ['Yes', 'No'] });
    await hostClient.send('breakout:create', {
      roomCount: 2,
      mode: 'manual',
      assignments: [
        { userId: ana.id, roomNumber: 1 },
        { userId: ben.id, roomNumber: 1 },
        { userId: carla.id, roomNumber: 2 },
      ],
    });
    await ana.page.getByRole('button', { name: 'Raise hand' }).click();
    await expect(getTile(ben.page, ana)).toHaveAccessibleName(/hand raised, number 1/);
    await expectMutualMedia([ana, ben]);

    await causeFailure(server);

    await expect.poll(() => findMediaProcess(server.environment.MEDIA_PORT)).toBeDefined();
    await expectMutualMedia([ana, ben]);
    await expectMutualMedia([carla]);
    await expectRoomName(ben.page, 'Room 1');
    await expectRoomName(carla.page, 'Room 2');
    await expect(getTiles(ben.page)).toHaveCount(2);
    await expect(getTile(ben.page, ana)).toHaveAccessibleName(/hand raised, number 1/);
    await expect(getText(ben.page, 'Poll: Ready?')).toBeVisible();

    const returningHost = await joinLiveRoom(server, host, liveRoomId);
    await returningHost.send('breakout:close');
    await expectMutualMedia([ana, ben, carla]);
  });
}

test("people on two servers meet, and carry on when the room's server stops", async ({
  server,
  openPhone,
}) => {
  const { liveRoomId } = await createLiveRoom(server);
  const leaseHolder = await startPeerServer(server);
  let students;
  try {
    students = await enterStudents(openPhone, liveRoomId, [leaseHolder, server, server]);
    await expectMutualMedia(students);
    expect(findMediaProcess(server.environment.MEDIA_PORT)).toBeUndefined();
  } finally {
    await leaseHolder.stop();
  }

  await expect.poll(() => findMediaProcess(server.environment.MEDIA_PORT)).toBeDefined();
  await expectMutualMedia(students.slice(1));
});
