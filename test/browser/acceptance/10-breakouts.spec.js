import { createLiveRoom, joinLiveRoom } from '../../support/live.js';
import { createStudent } from '../../support/users.js';
import { getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { enterRoom, expectRoomName, getTiles } from '../support/live.js';
import { expectMedia } from '../support/media.js';

const NAMES = ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay'];

const expectMediaFrom = (page, users) => expectMedia(page, { videoFrom: users, soundFrom: users });

test('six people split into two automatic breakouts of three, and return when they close', async ({
  server,
  openPhone,
}) => {
  const students = await Promise.all(
    NAMES.map((legalName) => createStudent(server, { legalName }))
  );
  const [ana, ben, cleo, ...studentsWithoutMedia] = students;
  const { liveRoomId, host } = await createLiveRoom(server);
  const enterAs = (user) => enterRoom(openPhone, { user, liveRoomId, isMicOn: true });
  // Automatic rooms alternate in order of arrival, so Ana and Cleo share the first.
  const [hostPage, anaPage] = await Promise.all([enterAs(host), enterAs(ana)]);
  const benPage = await enterAs(ben);
  await enterAs(cleo);
  for (const student of studentsWithoutMedia) await joinLiveRoom(server, student, liveRoomId);

  await pressButton(hostPage, 'Breakouts');
  await pressButton(hostPage, 'Create breakout rooms');

  await expect(getText(hostPage, 'Room 1 · 3 people')).toBeVisible();
  await expect(getText(hostPage, 'Room 2 · 3 people')).toBeVisible();
  await expectRoomName(anaPage, 'Room 1');
  await expectRoomName(benPage, 'Room 2');
  await expect(getTiles(anaPage)).toHaveCount(3);
  await expect(getTiles(benPage)).toHaveCount(3);
  await Promise.all([
    expectMediaFrom(anaPage, [cleo]),
    expectMediaFrom(benPage, []),
    expectMediaFrom(hostPage, []),
  ]);

  await pressButton(hostPage, 'Visit: Room 2');
  await Promise.all([expectMediaFrom(benPage, [host]), expectMediaFrom(anaPage, [cleo])]);

  await pressButton(hostPage, 'Close breakouts');

  await expectRoomName(anaPage, 'Main room');
  await expectRoomName(benPage, 'Main room');
  await pressButton(hostPage, 'People: 7');
  await expect(getText(hostPage, 'Main room · 7')).toBeVisible();
  await Promise.all([
    expectMediaFrom(anaPage, [host, ben, cleo]),
    expectMediaFrom(benPage, [host, ana, cleo]),
  ]);
});
