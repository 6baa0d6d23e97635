import { expect } from '@playwright/test';
import { getButton, pressButton } from './actions.js';
import { expectMediaConnected, observeMedia } from './media.js';

export const getTile = (page, user) => page.getByTestId(`tile-${user.id}`);
export const getTiles = (page) => page.getByTestId(/^tile-/);

export const expectRoomName = (page, roomName) =>
  expect(page.getByTestId('live-room-name')).toContainText(roomName);

/** Waits until the VideoView with `testId` has a picture and its playback position advances. */
export async function expectPlayingVideo(page, testId) {
  const video = page.getByTestId(testId).locator('xpath=descendant-or-self::video');
  const getPosition = () =>
    video.evaluate(({ videoWidth, currentTime }) => (videoWidth > 0 ? currentTime : 0));
  await expect.poll(getPosition).toBeGreaterThan(await getPosition());
}

/** Waits for the last device row first, because each row that appears moves the toggle. */
export async function unmuteInLobby(page) {
  await expect(getButton(page, /^Microphone: /)).toBeVisible();
  await pressButton(page, 'Muted. Unmute');
}

/** Takes `user` through the lobby into the room, camera on, and returns the page. */
export async function enterRoom(openPhone, { user, liveRoomId, isMicOn = false, ...phoneOptions }) {
  const page = await openPhone({
    user,
    link: `live/${liveRoomId}`,
    onContext: observeMedia,
    ...phoneOptions,
  });
  await expect(page.getByTestId('live-preview')).toBeVisible();
  if (isMicOn) await unmuteInLobby(page);
  await page.getByTestId('live-join').click();
  // Until then, the connection banner can appear or disappear and move a control during a click.
  await expectMediaConnected(page);
  return page;
}
