import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Platform, StyleSheet } from 'react-native';
import { MIN_ROW_HEIGHT } from '../../../src/components/Calendar/geometry.js';
import { TEXT_VARIANTS } from '../../../src/constants/theme.js';
import { createTestDevice } from '../support/device/index.jsx';
import {
  adjustHandle,
  advanceTime,
  createMonth,
  failRequest,
  getHandle,
  MEETING,
  openCalendar,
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

test('a short collapsed panel says in one line that a month is not stored', async () => {
  const routes = { 'GET /calendar': failRequest };
  const { device } = await openCalendar({ layout: SMALL_LAYOUT, routes });
  await act(async () => device.connectivity.emit(false));
  adjustHandle('decrement');
  await pressText('Go online to see this month');
  expect(screen.getByText(/^This month isn't saved/)).toBeOnTheScreen();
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
