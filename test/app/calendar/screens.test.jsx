import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Platform } from 'react-native';
import { createTestDevice } from '../support/device/index.jsx';
import { createList, USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';

// The clock reads Friday 8 January, 10:00 in New York.
const MEETING = {
  id: 'meeting',
  kind: 'class',
  title: 'College Algebra',
  courseId: 'course',
  courseCode: 'MAT 110',
  hostName: 'Astrid Lindqvist',
  liveRoomId: 'room',
  startAt: '2027-01-08T15:10:30.000Z',
  endAt: '2027-01-08T16:30:00.000Z',
};
const SHIFT = {
  id: 'shift',
  kind: 'personal',
  title: 'Shift',
  note: null,
  startAt: '2027-01-08T22:00:00.000Z',
  endAt: '2027-01-08T23:00:00.000Z',
};
const DEADLINE = {
  id: 'essay',
  title: 'Essay',
  dueAt: '2027-01-08T14:00:00.000Z',
  done: false,
  link: 'deadlines',
};

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = async (name) => pressElement(await screen.findByLabelText(name));
const pressText = async (text) => pressElement(await screen.findByText(text));
const failRequest = () => Promise.reject(new Error('Network Error'));
const getHandle = () => screen.getByLabelText('Day panel height');
const adjustHandle = (actionName) =>
  fireEvent(getHandle(), 'accessibilityAction', { nativeEvent: { actionName } });

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(50);
}

function setLocale(device, changes) {
  const locale = { ...device.locale.read(), ...changes };
  device.locale.read = () => locale;
  return device;
}

const openLink = (link, { routes, ...options } = {}) =>
  renderApp({
    link,
    routes: {
      'GET /calendar': { ...createList([MEETING, SHIFT]), deadlines: [DEADLINE], holidays: [] },
      'GET /events/meeting': MEETING,
      'GET /events/shift': SHIFT,
      ...routes,
    },
    ...options,
  });

async function openCalendar(options) {
  const app = await openLink('calendar', options);
  fireEvent(await screen.findByTestId('calendar-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 660 } },
  });
  await advanceTime(50);
  return app;
}

async function pickDate(utcDateTime) {
  fireEvent(await screen.findByTestId('date-picker'), 'change', new Date(utcDateTime));
  await pressText('Done');
}

test('a day is spoken with its counts, and its list has Join and overdue marks', async () => {
  await openCalendar();
  expect(screen.getByTestId('day-2027-01-08')).toHaveAccessibleName(
    'Friday 8 January, 2 events, 1 deadline'
  );
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
  expect(screen.queryByText('Join')).toBeNull();
  await advanceTime(30_000);
  expect(screen.getByText('Join')).toBeOnTheScreen();
});

test.each([
  ['America/Los_Angeles', '2027-01-12T17:00:00.000Z'],
  ['Pacific/Auckland', '2027-01-11T20:00:00.000Z'],
])('tapping the 12th in %s adds an event on the 12th', async (timeZone, startAt) => {
  const { api } = await openCalendar({
    device: setLocale(createTestDevice(), { timeZone }),
    routes: { 'POST /events': ({ body }) => ({ ...SHIFT, ...body }) },
  });
  fireEvent.press(screen.getByTestId('day-2027-01-12'));
  expect(screen.getByRole('heading', { name: /^Tue.* 12$/ })).toBeOnTheScreen();

  await pressButton('Add an event');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Dentist');
  await pressText('Save');
  await waitFor(() =>
    expect(api.listRequests('POST /events')).toMatchObject([{ body: { startAt } }])
  );
});

test('dots, times and today follow a change of zone in the background', async () => {
  AppState.addEventListener.mockClear();
  const { device } = await openCalendar();
  const emitAppState = (appState) =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState))
    );

  await emitAppState('background');
  setLocale(device, { timeZone: 'Pacific/Auckland', uses24HourClock: true });
  await emitAppState('active');

  expect(screen.getAllByTestId(/^dots-/).map(({ props }) => props.testID)).toEqual([
    'dots-2027-01-09',
  ]);
  expect(screen.getByText('Today, January 9')).toBeOnTheScreen();
  expect(screen.getByText('11:00')).toBeOnTheScreen();
});

test("both views start the week on the device's first weekday", async () => {
  await openCalendar({ device: setLocale(createTestDevice(), { firstWeekday: 1 }) });
  const getFirstTestId = () => screen.getAllByTestId(/^day-\d/)[0].props.testID;
  expect(getFirstTestId()).toBe('day-2026-12-28');
  await pressText('Week');
  expect(getFirstTestId()).toBe('day-2027-01-04');
});

test("a screen reader's adjust reaches and announces every height", async () => {
  await openCalendar();
  for (const [actionName, text] of [
    ['decrement', 'Collapsed'],
    ['increment', 'Half height'],
    ['increment', 'Expanded'],
  ]) {
    adjustHandle(actionName);
    expect(getHandle()).toHaveAccessibilityValue({ text });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(text);
  }
});

test('a screen reader gets a list with its own scrolling in the expanded panel', async () => {
  const device = createTestDevice();
  device.screenReader.emit(true);
  await openCalendar({ device });
  adjustHandle('increment');
  expect(screen.getByTestId('panel-list')).toHaveProp('scrollEnabled', true);
});

test("Android's Back lowers the panel one height at a time", async () => {
  await openCalendar();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  adjustHandle('decrement');
  adjustHandle('increment');
  adjustHandle('increment');
  platform.restore();

  const [, pressBack] = addListener.mock.lastCall;
  for (const text of ['Half height', 'Collapsed']) {
    await act(async () => pressBack());
    expect(getHandle()).toHaveAccessibilityValue({ text });
  }
});

test('a month that failed to load does not look free, and Retry loads it', async () => {
  const { api } = await openCalendar({ routes: { 'GET /calendar': failRequest } });
  expect(screen.getByText('Not loaded yet')).toBeOnTheScreen();
  api.routes['GET /calendar'] = { ...createList([]), deadlines: [], holidays: [] };
  await pressText('Retry');
  expect(await screen.findByText('This day is free')).toBeOnTheScreen();
});

test('an event counts down to Join, and adds the college time in another zone', async () => {
  await openLink('events/meeting', {
    device: setLocale(createTestDevice(), { timeZone: 'America/Chicago' }),
  });
  expect(await screen.findByText(/^10:10 – 11:30.AM$/)).toBeOnTheScreen();
  expect(screen.getByText(/^The room opens in 0 min \d+ s$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
  await advanceTime(30_000);
  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
});

test.each([
  ['the day panel', openCalendar],
  ["an event's page", () => openLink('events/meeting')],
])('Join on %s opens the lobby', async (_screenName, openScreen) => {
  const { api } = await openScreen();
  await advanceTime(31_000);
  await pressText('Join');
  expect(screen.getByTestId('screen-live-room')).toBeOnTheScreen();
  expect(api.listRequests('GET /live-rooms/room')).not.toEqual([]);
});

test('each event returns to the calendar when overlapping deletions fail', async () => {
  const errand = { ...SHIFT, id: 'errand', title: 'Errand' };
  const failSlowly = () => new Promise((resolve) => setTimeout(resolve, 10_000)).then(failRequest);
  await openCalendar({
    routes: {
      'GET /calendar': { ...createList([SHIFT, errand]), deadlines: [], holidays: [] },
      'GET /events/errand': errand,
      'DELETE /events/shift': failSlowly,
      'DELETE /events/errand': failSlowly,
    },
  });
  for (const title of ['Shift', 'Errand']) {
    await pressText(title);
    await pressText('Delete');
  }
  expect(screen.getByTestId('day-2027-01-08')).toHaveAccessibleName(/nothing planned/);

  await advanceTime(10_000);
  expect(await screen.findByText(/We couldn't delete the event/)).toBeOnTheScreen();
  expect(screen.getByTestId('day-2027-01-08')).toHaveAccessibleName(/2 events/);
});

describe('the event form', () => {
  async function openForm(routes) {
    const app = await openCalendar({ routes });
    await pressButton('Add an event');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Dentist');
    return app;
  }

  test('notes a clash with a class, and refuses an end before the start', async () => {
    await openForm();
    expect(screen.getByText(/^This overlaps with College Algebra/)).toBeOnTheScreen();
    await pressButton(/^Ends:/);
    await pickDate('2027-01-08T09:00Z');
    expect(await screen.findByText('Choose an end that is after the start.')).toBeOnTheScreen();
  });

  test('says that it is offline, and asks before dropping what was typed', async () => {
    const { device } = await openForm();
    await act(async () => device.connectivity.emit(false));
    expect(screen.getByText(/What you type stays here/)).toBeOnTheScreen();
    await pressButton('Go back');
    await pressText('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  test('saves edits made after a lost reply to the same event', async () => {
    const { api } = await openForm({ 'POST /events': failRequest, 'PATCH /events/shift': SHIFT });
    await pressText('Save');
    await screen.findByRole('alert');

    api.routes['POST /events'] = SHIFT;
    fireEvent.changeText(screen.getByLabelText('Title'), 'Doctor');
    await pressText('Save');

    await waitFor(() =>
      expect(api.listRequests('PATCH /events/shift')).toMatchObject([{ body: { title: 'Doctor' } }])
    );
    const [firstKey, secondKey] = api
      .listRequests('POST /events')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(secondKey).toBe(firstKey);
  });
});

test("the feed's address is created and handed to the phone's calendar", async () => {
  const feed = { url: 'https://college.test/calendar/feeds/token/larkway.ics' };
  const { api, device } = await openLink('calendar-feed', {
    routes: { 'GET /calendar/feed': { url: null }, 'POST /calendar/feed': feed },
  });
  const createButton = await screen.findByText('Create my private address');
  api.routes['GET /calendar/feed'] = feed;
  fireEvent.press(createButton);
  await pressText('Open in my calendar app');
  await waitFor(() =>
    expect(device.links.openUrl).toHaveBeenCalledWith(
      'webcal://college.test/calendar/feeds/token/larkway.ics'
    )
  );
});

test('a birthday of 16 February picked at 02:08 in Kolkata is stored as the 16th', async () => {
  jest.setSystemTime(new Date('2027-01-08T02:08+05:30'));
  const { api } = await renderApp({
    user: { ...USER, dob: null },
    device: setLocale(createTestDevice(), { timeZone: 'Asia/Kolkata' }),
    routes: { 'PATCH /me': USER },
  });
  await pressButton('Pick from a calendar');
  await pickDate('2000-02-16T02:08Z');
  fireEvent(screen.getByLabelText('Phone'), 'submitEditing');
  await waitFor(() =>
    expect(api.listRequests('PATCH /me')).toMatchObject([{ body: { dob: '2000-02-16' } }])
  );
});
