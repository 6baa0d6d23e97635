import { networkInterfaces } from 'node:os';
import { getLaunchOptions } from '../../support/chromium.js';
import { createLiveRoom } from '../../support/live.js';
import { createStudent } from '../../support/users.js';
import { test } from '../support/fixtures.js';
import { enterRoom } from '../support/live.js';
import { expectMedia } from '../support/media.js';

const PERMISSIVE_FLAG_PATTERN = /^--(allow-loopback|autoplay-policy|use-fake-ui)/;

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
  const launchOptions = getLaunchOptions();
  const browser = await playwright.chromium.launch({
    ...launchOptions,
    args: launchOptions.args.filter((flag) => !PERMISSIVE_FLAG_PATTERN.test(flag)),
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
