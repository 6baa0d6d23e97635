import { DAY_MS } from '@larkway/domain/time';
import { act, screen } from '@testing-library/react-native';
import { createLocalPushGateway } from '../../../dev/pushGateway.js';
import { createTestDevice } from '../support/device/index.jsx';
import { Refusal } from '../support/fakeApi.js';
import { USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';
import { createRoutes, DEADLINE, SESSION } from './records.js';

const REMINDER_TIMES = ['2027-01-13T04:59:00.000Z', '2027-01-15T04:59:00.000Z'];
const SESSION_REMINDER_TIME = '2027-01-12T18:50:00.000Z';

const advanceTimers = (durationMs = 100) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const listScheduledTimes = ({ device }) =>
  [...device.notifications.scheduled.values()].map(({ showAt }) => new Date(showAt).toISOString());

async function launchApp(records, options) {
  const app = await renderApp({ routes: createRoutes(records), ...options });
  await advanceTimers();
  return app;
}

async function changeRoutes({ api, socket }, routes) {
  Object.assign(api.routes, routes);
  act(() => socket.receiveEvent('cache:invalidate', { tags: ['Deadlines', 'Calendar', 'Me'] }));
  await advanceTimers();
}

describe('reminders', () => {
  test('a deadline has reminders 72 and 24 hours before it', async () => {
    expect(listScheduledTimes(await launchApp())).toEqual(REMINDER_TIMES);
  });

  test('a time that has passed is not scheduled', async () => {
    const app = await launchApp({ deadlines: [{ ...DEADLINE, dueAt: '2027-01-10T15:00:00Z' }] });
    expect(listScheduledTimes(app)).toEqual(['2027-01-09T15:00:00.000Z']);
  });

  test('finishing the task cancels its reminders', async () => {
    const app = await launchApp();
    await changeRoutes(app, createRoutes({ deadlines: [{ ...DEADLINE, done: true }] }));
    expect(listScheduledTimes(app)).toEqual([]);
  });

  test('reminders move with the deadline', async () => {
    const app = await launchApp();
    await changeRoutes(
      app,
      createRoutes({ deadlines: [{ ...DEADLINE, dueAt: '2027-01-24T00:00:00Z' }] })
    );
    expect(listScheduledTimes(app)).toEqual([
      '2027-01-21T00:00:00.000Z',
      '2027-01-23T00:00:00.000Z',
    ]);
  });

  test('a class has a reminder ten minutes before it, unless it is cancelled', async () => {
    const cancelled = {
      ...SESSION,
      id: 'event-2',
      liveRoomId: 'room-2',
      cancelledAt: '2027-01-07T00:00:00Z',
    };
    const app = await launchApp({ deadlines: [], sessions: [SESSION, cancelled] });
    expect([...app.device.notifications.scheduled.values()]).toMatchObject([
      { link: 'live/room-1', showAt: Date.parse(SESSION_REMINDER_TIME) },
    ]);
  });

  test.each([
    ['notifyDeadlines', [SESSION_REMINDER_TIME]],
    ['notifyLiveSessions', REMINDER_TIMES],
  ])('turning %s off cancels only its own reminders', async (toggleName, expectedTimes) => {
    const app = await launchApp({ sessions: [SESSION] });
    await changeRoutes(app, { 'GET /me': { ...USER, [toggleName]: false } });
    expect(listScheduledTimes(app)).toEqual(expectedTimes);
  });

  test('only the nearest 48 are scheduled', async () => {
    const deadlines = Array.from({ length: 30 }, (_, index) => ({
      ...DEADLINE,
      id: `deadline-${index}`,
      dueAt: new Date(Date.parse(DEADLINE.dueAt) + index * 7 * DAY_MS).toISOString(),
    })).reverse();
    const times = listScheduledTimes(await launchApp({ deadlines }));
    expect(times).toHaveLength(48);
    expect(times.slice(0, 2)).toEqual(REMINDER_TIMES);
  });

  test('starting offline restores the reminders that a force-stop dropped', async () => {
    const { device } = await launchApp({ sessions: [SESSION] });
    screen.unmount();
    await advanceTimers();
    device.notifications.scheduled.clear();
    device.connectivity.emit(false);
    const failRequest = () => Promise.reject(new Error('Network Error'));
    await renderApp({
      device,
      routes: { 'GET /deadlines': failRequest, 'GET /calendar': failRequest },
    });
    await advanceTimers();
    expect(listScheduledTimes({ device })).toEqual([SESSION_REMINDER_TIME, ...REMINDER_TIMES]);
  });

  test('the end of a sign-in cancels every reminder', async () => {
    const app = await launchApp();
    const refuseRequest = () => Promise.reject(new Refusal(401, 'unauthorized'));
    await changeRoutes(app, { 'GET /me': refuseRequest, 'POST /auth/refresh': refuseRequest });
    expect(listScheduledTimes(app)).toEqual([]);
  });

  test("lock-screen text leaves out the deadline's title", async () => {
    const { device } = await launchApp();
    const [{ title, body }] = device.notifications.scheduled.values();
    expect(title).toBe('A deadline is coming up');
    expect(body).toMatch(/^Tap to see what's due Friday, January 15, 11:59\sPM$/);
  });
});

describe('notices', () => {
  test('a tap that starts the app opens its item', async () => {
    const device = createTestDevice();
    device.notifications.press('aid');
    await launchApp({}, { device });
    expect(await screen.findByText('Aid checklist')).toBeOnTheScreen();
  });

  test("a decision is shown, but not the server's copy of a reminder", async () => {
    const { socket, device } = await launchApp();
    socket.receiveEvent('notice:new', { kind: 'deadline_reminder', link: 'aid' });
    socket.receiveEvent('notice:new', { kind: 'aid_denied', link: 'aid' });
    expect(device.notifications.displayed).toMatchObject([
      { title: 'News about your financial aid', link: 'aid' },
    ]);
  });

  test('a push gateway delivers messages once its token is on the server', async () => {
    const device = { ...createTestDevice(), pushGateway: createLocalPushGateway() };
    const { api } = await launchApp({}, { device, routes: { 'PUT /me/device-token': null } });
    device.pushGateway.scheduleMessage({ kind: 'aid_awarded', link: 'aid' }, 50);
    await advanceTimers();
    expect(api.listRequests('PUT /me/device-token')).toMatchObject([{ body: { platform: 'ios' } }]);
    expect(device.notifications.displayed).toMatchObject([{ link: 'aid' }]);
  });

  test('a refused permission is not requested again at the next start', async () => {
    const device = createTestDevice();
    device.permissions.check.mockResolvedValue(false);
    device.permissions.request.mockResolvedValue(false);
    await launchApp({}, { device });
    screen.unmount();
    await advanceTimers();
    await launchApp({}, { device, link: 'deadlines' });
    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
    expect(device.permissions.request).toHaveBeenCalledTimes(1);
  });
});
