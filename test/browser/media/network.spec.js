import dgram from 'node:dgram';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { getLaunchOptions } from '../../support/chromium.js';
import { createLiveRoom } from '../../support/live.js';
import { createStudent } from '../../support/users.js';
import { expect, test } from '../support/fixtures.js';
import { enterRoom, getTile } from '../support/live.js';
import { expectMedia } from '../support/media.js';

/** Runs in the page. Points the server's candidate at another loopback port. */
function redirectCandidate(port) {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    setRemoteDescription({ type, sdp }) {
      return super.setRemoteDescription({ type, sdp: sdp.replace(/\d+(?= typ host)/, port) });
    }
  };
}

test('a network that drops UDP is explained, and hands still work', async ({
  server,
  openPhone,
}) => {
  const { liveRoomId } = await createLiveRoom(server);
  const user = await createStudent(server);
  const discardSocket = dgram.createSocket('udp4').bind(0, '127.0.0.1').unref();
  await once(discardSocket, 'listening');
  const onContext = (context) =>
    context.addInitScript(redirectCandidate, discardSocket.address().port);
  const page = await enterRoom(openPhone, { user, liveRoomId, onContext });

  await expect(page.getByText('This network blocks sound and video')).toBeVisible({
    timeout: 60_000,
  });
  await page.getByRole('button', { name: 'Raise hand' }).click();
  await expect(getTile(page, user)).toHaveAccessibleName(/hand raised/);
  discardSocket.close();
});

test('a browser without network or autoplay flags gets media', async ({
  playwright,
  server,
  openPhone,
}) => {
  const interfaces = Object.values(networkInterfaces()).flat();
  test.skip(
    !interfaces.some(({ family, internal }) => family === 'IPv4' && !internal),
    'Without a network interface, Chromium gathers no candidates.'
  );
  const { liveRoomId, host } = await createLiveRoom(server);
  const browser = await playwright.chromium.launch({
    ...getLaunchOptions(),
    args: ['--use-fake-device-for-media-stream'],
  });
  try {
    const options = { browser, liveRoomId, permissions: ['camera', 'microphone'] };
    await enterRoom(openPhone, { ...options, user: host, isMicOn: true });
    const page = await enterRoom(openPhone, { ...options, user: await createStudent(server) });
    await expectMedia(page, { videoFrom: [host], soundFrom: [host] });
  } finally {
    await browser.close();
  }
});
