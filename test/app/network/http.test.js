import { createHttpClient } from '../../../src/network/http.js';
import { createSession } from '../../../src/network/session.js';
import { createTestDevice } from '../support/device/index.jsx';
import { createFakeApi, Refusal } from '../support/fakeApi.js';
import { createAuthResponse, USER } from '../support/records.js';

/** Returns a client whose first access token has expired. */
async function createExpiredClient(handleRefresh = () => createAuthResponse(USER, 2)) {
  const api = createFakeApi({
    'POST /auth/refresh': handleRefresh,
    'GET /me': ({ headers }) =>
      headers.Authorization === 'Bearer access-2'
        ? USER
        : Promise.reject(new Refusal(401, 'unauthorized')),
  });
  const session = createSession(createTestDevice().keychain, () => {});
  await session.start(createAuthResponse(USER));
  const http = createHttpClient({ session, userId: USER.id, adapter: api.adapter });
  return { api, session, requestMe: () => http.request({ url: '/me' }) };
}

test('five requests that get 401 at once share one refresh', async () => {
  const { api, requestMe } = await createExpiredClient();
  const users = await Promise.all(Array.from({ length: 5 }, requestMe));
  expect(users).toEqual(Array(5).fill(USER));
  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh ends the session', async () => {
  const { session, requestMe } = await createExpiredClient(() =>
    Promise.reject(new Refusal(401, 'unauthorized'))
  );
  await expect(requestMe()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(session.getCredentials()).toBeNull();
});

test('a refresh that fails on the network keeps the session', async () => {
  const { session, requestMe } = await createExpiredClient(() =>
    Promise.reject(new Error('Network Error'))
  );
  await expect(requestMe()).rejects.toEqual({ code: 'network' });
  expect(session.getCredentials().userId).toBe(USER.id);
});

test('a session starts even if the keychain cannot store it', async () => {
  const handleChange = jest.fn();
  const keychain = { write: () => Promise.reject(new Error('Keystore unavailable')) };
  await createSession(keychain, handleChange).start(createAuthResponse(USER));
  expect(handleChange).toHaveBeenCalledWith({ user: USER });
});

test("a client never sends another account's token", async () => {
  const { api, session, requestMe } = await createExpiredClient();
  await session.start(createAuthResponse({ ...USER, id: 'another-user' }, 2));
  await expect(requestMe()).rejects.toMatchObject({ status: 401 });
  expect(api.listRequests('GET /me')[0].headers.Authorization).toBeUndefined();
});
