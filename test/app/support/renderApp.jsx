import { act, configure, render } from '@testing-library/react-native';
import { App } from '../../../App.jsx';
import { getKeyPrefix } from '../../../src/store/persistence/keys.js';
import { createTestDevice } from './device/index.jsx';
import { createFakeApi } from './fakeApi.js';
import { createFakeSocket } from './fakeSocket.js';
import { createAuthResponse, createDefaultRoutes, USER } from './records.js';

// Fake timers make debounces and animations independent of the machine's speed.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T15:00:00Z') }));
configure({ asyncUtilTimeout: 5000 });

async function storeSession(device, user) {
  const { accessToken, refreshToken } = createAuthResponse(user);
  await device.keychain.write(JSON.stringify({ accessToken, refreshToken, userId: user.id }));
  await device.storage.setMany({
    [`${getKeyPrefix(user.id, 'cache')}slice/account`]: JSON.stringify({ user }),
  });
}

/**
 * Renders the whole app as native, over the in-memory routes. `user: null` starts signed out.
 * Passing the `device` of an earlier render restarts the app on the same phone.
 */
export async function renderApp({
  user = USER,
  routes,
  socketHandlers,
  link,
  device = createTestDevice(),
} = {}) {
  const api = createFakeApi({ ...createDefaultRoutes(user ?? USER), ...routes });
  const socket = createFakeSocket(socketHandlers);
  if (user) await storeSession(device, user);
  if (link) device.links.emit(`larkway://${link}`);

  render(
    <App
      device={{ ...device, httpAdapter: api.adapter, createSocket: () => socket }}
      serverUrl="https://college.test"
    />
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { api, socket, device };
}
