import { createLiveRoom, joinLiveRoom } from '../../support/live.js';
import { createStudent } from '../../support/users.js';
import { getButton, getText, pressButton, setOffline } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { enterRoom, expectRoomName, getTiles } from '../support/live.js';
import { expectCaptureReleased, expectMedia } from '../support/media.js';

/** Puts a host and a student in a room, both with the microphone and camera on. */
async function startClass(server, openPhone) {
  const student = await createStudent(server);
  const { liveRoomId, host } = await createLiveRoom(server);
  const [hostPage, page] = await Promise.all(
    [host, student].map((user) => enterRoom(openPhone, { user, liveRoomId, isMicOn: true }))
  );
  return { liveRoomId, host, student, hostPage, page };
}

test("muting stops a student's sound, and removing them stops everything", async ({
  server,
  openPhone,
}) => {
  const { student, hostPage, page } = await startClass(server, openPhone);
  await pressButton(hostPage, 'People: 2');
  await expectMedia(hostPage, { videoFrom: [student], soundFrom: [student] });

  await pressButton(hostPage, 'Mute Marisol Vega');
  await expect(getButton(page, 'Unmute')).toBeVisible();
  await expectMedia(hostPage, { videoFrom: [student], soundFrom: [] });

  await pressButton(hostPage, 'Remove Marisol Vega');
  await pressButton(hostPage, 'Remove');
  await expect(getText(page, 'You were removed from this room')).toBeVisible();
  await expectCaptureReleased(page);
  await Promise.all(
    [hostPage, page].map((one) => expectMedia(one, { videoFrom: [], soundFrom: [] }))
  );
});

test('a muted student who drops during breakouts returns to the same room, still muted', async ({
  server,
  openPhone,
}) => {
  const { host, student, hostPage, page } = await startClass(server, openPhone);
  await pressButton(page, 'Mute');
  await pressButton(hostPage, 'Breakouts');
  await pressButton(hostPage, 'Create breakout rooms');
  await pressButton(hostPage, 'Visit: Room 1');
  await expectRoomName(hostPage, 'Room 1');

  await setOffline(page, true);
  await expect(getText(page, /^You are offline\. We'll bring you back/)).toBeVisible();
  await setOffline(page, false);

  await expect(getText(page, /offline|Reconnecting/)).toHaveCount(0);
  await Promise.all([
    expectMedia(page, { videoFrom: [host], soundFrom: [host] }),
    expectMedia(hostPage, { videoFrom: [student], soundFrom: [] }),
  ]);
  await expectRoomName(page, 'Room 1');
  await expect(getTiles(hostPage)).toHaveCount(2);
});

test('video is received only for the page in view, and not in sound-only mode', async ({
  server,
  openPhone,
}) => {
  const { liveRoomId, host, page } = await startClass(server, openPhone);
  const addClassmate = async () => joinLiveRoom(server, await createStudent(server), liveRoomId);
  await Promise.all(Array.from({ length: 5 }, addClassmate));

  await pressButton(page, 'Next page');
  await expect(getTiles(page)).toHaveCount(2);
  await expectMedia(page, { videoFrom: [], soundFrom: [host] });

  await pressButton(page, 'Previous page');
  await expectMedia(page, { videoFrom: [host], soundFrom: [host] });

  await pressButton(page, 'Sound and video');
  await page.getByRole('switch', { name: 'Sound only' }).click();
  await expectMedia(page, { videoFrom: [], soundFrom: [host] });
});
