import { DAY_MS } from '@larkway/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectClockOffsetMs } from '../../../src/store/connection.js';
import { createAccountStore } from '../../../src/store/createAccountStore.js';
import { createTestDevice } from '../support/device/index.jsx';
import { Refusal } from '../support/fakeApi.js';
import { createFakeSocket } from '../support/fakeSocket.js';
import { USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';

const SCHOOL_NAME = 'Eastside Adult Learning';

/** Leaves a draft edit that the server has not acknowledged. */
async function renderWithUnsavedDraft(routes) {
  const app = await renderApp({
    link: 'application',
    routes: { 'PATCH /application': () => Promise.reject(new Error('Network Error')), ...routes },
  });
  fireEvent.press(await screen.findByText('Next: your education'));
  fireEvent.changeText(await screen.findByLabelText('School or test center'), SCHOOL_NAME);
  return app;
}

async function signOutFromSettings(device) {
  await act(async () => device.links.emit('larkway://settings'));
  fireEvent.press(await screen.findByText('Sign out'));
  fireEvent.press(screen.getAllByText('Sign out').at(-1));
  await screen.findByTestId('sign-in-open');
}

const listAccountKeys = async ({ storage }) =>
  (await storage.getAllKeys()).filter((key) => key.includes(USER.id));

test('an expired session returns to Sign in and keeps the draft', async () => {
  const refuseToken = () => Promise.reject(new Refusal(401, 'unauthorized'));
  const { device } = await renderWithUnsavedDraft({
    'PATCH /application': refuseToken,
    'POST /auth/refresh': refuseToken,
  });
  await screen.findByText(/Please sign in again/);
  screen.unmount();
  await renderApp({ device, link: 'application' });
  expect(await screen.findByDisplayValue(SCHOOL_NAME)).toBeOnTheScreen();
});

test('signing out removes the cache and keeps the drafts', async () => {
  const { device } = await renderWithUnsavedDraft();
  await signOutFromSettings(device);
  const retentions = (await listAccountKeys(device)).map((key) => key.split('/')[3]);
  expect([...new Set(retentions)]).toEqual(['draft']);
});

test("another account on the same phone does not see the first one's draft", async () => {
  const { device } = await renderWithUnsavedDraft();
  await signOutFromSettings(device);
  screen.unmount();
  await renderApp({ device, link: 'application', user: { ...USER, id: 'another-user' } });
  fireEvent.press(await screen.findByText('Next: your education'));
  expect(await screen.findByLabelText('School or test center')).toHaveDisplayValue('');
});

test('deleting the account removes everything stored for it', async () => {
  const { device } = await renderWithUnsavedDraft({ 'DELETE /me': null });
  await act(async () => device.links.emit('larkway://settings'));
  fireEvent.press(await screen.findByText('Delete account'));
  fireEvent.changeText(screen.getByTestId('password'), 'a long password');
  fireEvent.press(screen.getByText('Delete for good'));
  await screen.findByTestId('sign-in-open');
  expect(await listAccountKeys(device)).toEqual([]);
  expect(await device.keychain.read()).toBeNull();
});

test('an account deleted from another phone is erased from this one', async () => {
  const { device } = await renderWithUnsavedDraft({
    'PATCH /application': () => Promise.reject(new Refusal(401, 'unauthorized')),
    'POST /auth/refresh': () => Promise.reject(new Refusal(401, 'account_deleted')),
  });
  await screen.findByText('Your account has been deleted.');
  expect(await listAccountKeys(device)).toEqual([]);
});

test("the offset from the server's clock is known after a restart, before any response", async () => {
  const headers = { date: new Date(Date.now() + DAY_MS).toUTCString() };
  const device = {
    ...createTestDevice(),
    httpAdapter: async () => ({ status: 200, headers }),
    createSocket: () => createFakeSocket(),
  };
  const options = { device, session: { getCredentials: () => null }, userId: null };
  const account = await createAccountStore(options);
  await account.services.http.request({ url: '/college' });
  await account.stop();

  const { store } = await createAccountStore(options);

  expect(selectClockOffsetMs(store.getState())).toBe(DAY_MS);
});
