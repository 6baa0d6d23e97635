import { createStudent } from '../../support/users.js';
import { getButton, getText, openTab, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('a classmate found by name receives a GIF, and the sender sees Read', async ({
  server,
  openPhone,
}) => {
  const sender = await createStudent(server, { legalName: 'Theo Brandt' });
  const recipient = await createStudent(server, { legalName: 'Rosa Núñez' });
  const senderPage = await openPhone({ user: sender });
  const recipientPage = await openPhone({ user: recipient, reducedMotion: 'no-preference' });

  await openTab(senderPage, 'messages');
  await expect(getText(senderPage, 'No conversations yet')).toBeVisible();
  await pressButton(senderPage, 'New chat');
  await expect(senderPage.getByRole('searchbox')).toBeFocused();
  await senderPage.keyboard.type('rosa nunez');
  await senderPage.getByRole('button', { name: 'Rosa Núñez' }).click();
  await pressButton(senderPage, 'Send a GIF');
  await senderPage.getByRole('searchbox', { name: 'Search GIFs' }).fill('congratulations');
  await expect(getButton(senderPage, '¡Felicidades!')).toBeVisible();
  await pressButton(senderPage, 'Congrats!');
  await expect(getText(senderPage, 'Delivered')).toBeVisible();

  await openTab(recipientPage, 'messages');
  await recipientPage.getByRole('button', { name: /Theo Brandt.*1 unread/ }).click();
  const gif = recipientPage.getByRole('group', { name: 'Congrats!' }).locator('img');
  await expect(gif).toHaveAttribute('src', `${server.url}/gifs/congrats-en.gif`);
  await expect(gif).toHaveJSProperty('naturalWidth', 300);
  await expect(getText(senderPage, 'Read')).toBeVisible();
});
