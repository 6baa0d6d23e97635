import { createLiveRoom } from '../../support/live.js';
import { createStudent } from '../../support/users.js';
import { getButton, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { enterRoom, expectPlayingVideo, getTile, unmuteInLobby } from '../support/live.js';
import { expectCaptureReleased, expectMedia, observeMedia } from '../support/media.js';

test('Join opens a lobby with a preview, and enters the room with the chosen mic state', async ({
  server,
  openPhone,
}) => {
  const student = await createStudent(server);
  const { liveRoomId, host } = await createLiveRoom(server);
  const [hostPage, page] = await Promise.all([
    enterRoom(openPhone, { user: host, liveRoomId }),
    openPhone({ user: student, onContext: observeMedia }),
  ]);

  await getButton(page, /^Join/).first().click();
  await expect(getText(page, /^Starts in \d minutes$/)).toBeVisible();
  await expect(getText(page, 'Astrid Lindqvist is here')).toBeVisible();
  await expectPlayingVideo(page, 'live-preview');
  await unmuteInLobby(page);
  await page.getByTestId('live-join').click();

  await expect(getButton(page, 'Mute')).toBeVisible();
  await expect(getTile(page, host)).toHaveAccessibleName('Astrid Lindqvist · Host, muted');
  await expectPlayingVideo(page, `video-${host.id}`);
  await Promise.all([
    expectMedia(hostPage, { videoFrom: [student], soundFrom: [student] }),
    expectMedia(page, { videoFrom: [host], soundFrom: [] }),
  ]);

  await pressButton(page, 'Leave');
  await expectCaptureReleased(page);
  await expect(getTile(hostPage, student)).toHaveCount(0);
});
