import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDefaultRoutes, USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';

const DASHBOARD = createDefaultRoutes(USER)['GET /dashboard'];
const STARTED_DASHBOARD = { ...DASHBOARD, nextAction: { kind: 'continue_application' } };

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const neverRespond = () => new Promise(() => {});

test('a slow request shows a spinner only after 400 ms', async () => {
  await renderApp({ routes: { 'GET /dashboard': neverRespond } });
  await advanceTime(399);
  expect(screen.queryByLabelText('Loading')).toBeNull();
  await advanceTime(1);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('requests time out after 15 seconds', async () => {
  const { api } = await renderApp();
  expect(api.listRequests('GET /dashboard')[0].config.timeout).toBe(15_000);
});

test('a request that timed out can be retried', async () => {
  const timeOut = () =>
    Promise.reject(Object.assign(new Error('timeout'), { code: 'ECONNABORTED' }));
  const { api } = await renderApp({ routes: { 'GET /dashboard': timeOut } });
  await screen.findByText(/This is taking too long/);
  api.routes['GET /dashboard'] = DASHBOARD;
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByText('Start your application')).toBeOnTheScreen();
});

test('the dashboard paints from the cache without waiting for a response', async () => {
  const { device } = await renderApp();
  await screen.findByText('Start your application');
  screen.unmount();
  await renderApp({ device, routes: { 'GET /dashboard': neverRespond, 'GET /me': neverRespond } });
  expect(await screen.findByText('Start your application')).toBeOnTheScreen();
});

test('an invalidation that arrives during a request causes another request', async () => {
  const { api, socket } = await renderApp();
  await screen.findByText('Start your application');
  const invalidateDashboard = () =>
    act(async () => socket.receiveEvent('cache:invalidate', { tags: ['Dashboard'] }));
  api.routes['GET /dashboard'] = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, DASHBOARD));
  await invalidateDashboard();
  await advanceTime(100);

  api.routes['GET /dashboard'] = STARTED_DASHBOARD;
  await invalidateDashboard();

  expect(await screen.findByText('Finish your application')).toBeOnTheScreen();
});

test('placeholder syntax in a name stays literal', async () => {
  await renderApp({ user: { ...USER, preferredName: '%{name}$&' } });
  expect(await screen.findByText('Hi, %{name}$&')).toBeOnTheScreen();
});
