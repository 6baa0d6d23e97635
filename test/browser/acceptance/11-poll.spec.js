import { createLiveRoom } from '../../support/live.js';
import { createStudent } from '../../support/users.js';
import { getText, getTextbox, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { enterRoom } from '../support/live.js';
import { expectMedia } from '../support/media.js';

const getTotal = (page, name) => page.getByRole('img', { name, exact: true });

async function castVote(page, option) {
  await page.getByRole('radio', { name: option }).click();
  await pressButton(page, 'Send my vote');
}

test('a changed vote is counted once, on the new option', async ({ server, openPhone }) => {
  const student = await createStudent(server);
  const { liveRoomId, host } = await createLiveRoom(server);
  const hostPage = await enterRoom(openPhone, { user: host, liveRoomId, isMicOn: true });
  await pressButton(hostPage, 'Polls');
  await pressButton(hostPage, 'Create poll');
  await getTextbox(hostPage, 'Question').fill('Which is the slope?');
  await getTextbox(hostPage, 'Option 1').fill('Two');
  await getTextbox(hostPage, 'Option 2').fill('Three');
  await pressButton(hostPage, 'Start poll');
  const page = await enterRoom(openPhone, { user: student, liveRoomId });

  await pressButton(page, 'Vote');
  await castVote(page, 'Two');
  await expect(getTotal(hostPage, 'Two, 1 vote, most votes')).toBeVisible();
  await pressButton(page, 'Change my vote');
  await castVote(page, 'Three');

  await expect(getTotal(page, 'Three, 1 vote, most votes, Your vote')).toBeVisible();
  await expect(getTotal(hostPage, 'Three, 1 vote, most votes')).toBeVisible();
  await expect(getTotal(hostPage, 'Two, 0 votes')).toBeVisible();
  await expect(getText(hostPage, '1 of 1 voted')).toBeVisible();
  await expectMedia(page, { videoFrom: [host], soundFrom: [host] });
});
