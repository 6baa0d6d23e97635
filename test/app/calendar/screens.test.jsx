import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Platform, StyleSheet } from 'react-native';
import { MIN_ROW_HEIGHT } from '../../../src/components/Calendar/geometry.js';
import { TEXT_VARIANTS } from '../../../src/constants/theme.js';
import { createTestDevice } from '../support/device/index.jsx';
import { USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  adjustHandle,
  advanceTime,
  createMonth,
  failRequest,
  getHandle,
  MEETING,
  openCalendar,
  openLink,
  pickDate,
  pressButton,
  pressElement,
  pressText,
  setLocale,
  SHIFT,
  SMALL_LAYOUT,
} from './support.js';

test('a day is spoken with its counts', async () => {
  await openCalendar();
  expect(screen.getByTestId('day-2027-01-08')).toHaveAccessibleName(
    'Friday 8 January, 2 events, 1 deadline'
  );
});

test('the list marks an overdue deadline', async () => {
  await openCalendar();
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('Join appears in the list ten minutes before the start', async () => {
  await openCalendar();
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
  api.routes['GET /calendar'] = createMonth([]);
  await pressText('Retry');
  expect(await screen.findByText('This day is free')).toBeOnTheScreen();
});

test('a short collapsed panel offers Retry in one line', async () => {
  const routes = { 'GET /calendar': failRequest };
  const { api } = await openCalendar({ layout: SMALL_LAYOUT, routes });
  adjustHandle('decrement');
  api.routes['GET /calendar'] = createMonth([SHIFT]);
  await pressText("That didn't load · Retry");
  expect(await screen.findByText('5:00 PM · Shift')).toBeOnTheScreen();
});

test("the next day's events are drawn ahead of a swipe, hidden from screen readers", async () => {
  await openCalendar();
  await pressElement(screen.getByTestId('day-2027-01-07'));
  await advanceTime(1000);
  expect(screen.getByText('College Algebra', { includeHiddenElements: true })).not.toBeVisible();
});

test('a timeline block that shares its hour with three others has Join', async () => {
  const shifts = ['a', 'b', 'c'].map((id) => ({ ...SHIFT, id, startAt: MEETING.startAt }));
  await openCalendar({ routes: { 'GET /calendar': createMonth([MEETING, ...shifts]) } });
  adjustHandle('increment');
  await advanceTime(31_000);
  await pressElement(within(screen.getByTestId('panel-timeline')).getByLabelText('Join'));
  expect(screen.getByTestId('screen-live-room')).toBeOnTheScreen();
});

// React Native's Jest preset reports a font scale of 2.
test('at 200% text and 320 wide, a number fits its row in a six-row month', async () => {
  await openCalendar({ layout: SMALL_LAYOUT });
  const number = screen.getByText('20');
  const { fontSize, lineHeight } = StyleSheet.flatten(number.props.style);
  expect(number).toHaveProp('allowFontScaling', false);
  expect(fontSize).toBeGreaterThan(TEXT_VARIANTS.bodyStrong.fontSize);
  expect(fontSize).toBeLessThan(lineHeight);
  expect(lineHeight).toBeLessThan(MIN_ROW_HEIGHT);
});

test("an event adds the college's time in another zone", async () => {
  const device = setLocale(createTestDevice(), { timeZone: 'America/Chicago' });
  await openLink('events/meeting', { device });
  expect(await screen.findByText('College time: 10:10 – 11:30 AM')).toBeOnTheScreen();
});

test('a cancelled event says so in place of Join', async () => {
  const event = { ...MEETING, cancelledAt: '2027-01-07T15:00:00.000Z' };
  await openLink('events/meeting', { routes: { 'GET /events/meeting': event } });
  expect(await screen.findByText(/^This session was cancelled/)).toBeOnTheScreen();
  expect(screen.queryByText('Join')).toBeNull();
});

test('an event counts down to Join', async () => {
  await openLink('events/meeting');
  expect(await screen.findByText(/^The room opens in 0 min \d+ s$/)).toBeOnTheScreen();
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
      'GET /calendar': createMonth([SHIFT, errand]),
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
  const createButton = await screen.findByText('Create my private link');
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
