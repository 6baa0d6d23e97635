import { expect } from '@playwright/test';
import { getButton, pressButton } from './actions.js';
import { observeMedia } from './media.js';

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

/** Takes `user` through the lobby into the room, camera on, and returns the page. */
export async function enterRoom(openPhone, { user, liveRoomId, isMicOn = false, ...phoneOptions }) {
  const page = await openPhone({
    user,
    link: `live/${liveRoomId}`,
    onContext: observeMedia,
    ...phoneOptions,
  });
  await expect(page.getByTestId('live-preview')).toBeVisible();
  if (isMicOn) await pressButton(page, 'Muted. Unmute');
  await page.getByTestId('live-join').click();
  await expect(getButton(page, 'Leave')).toBeVisible();
  return page;
}
