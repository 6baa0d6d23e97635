import { act, fireEvent, screen } from '@testing-library/react-native';
import { createList } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';

// The clock reads Friday 8 January, 10:00 in New York.
export const MEETING = {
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
export const SHIFT = {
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
export const SMALL_LAYOUT = { width: 320, height: 400 };

export const createMonth = (events, deadlines = []) => ({
  ...createList(events),
  deadlines,
  holidays: [],
});
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
export const pressButton = async (name) => pressElement(await screen.findByLabelText(name));
export const pressText = async (text) => pressElement(await screen.findByText(text));
export const failRequest = () => Promise.reject(new Error('Network Error'));
export const getHandle = () => screen.getByLabelText('Day panel height');
export const adjustHandle = (actionName) =>
  fireEvent(getHandle(), 'accessibilityAction', { nativeEvent: { actionName } });

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(50);
}

export function setLocale(device, changes) {
  const locale = { ...device.locale.read(), ...changes };
  device.locale.read = () => locale;
  return device;
}

export const openLink = (link, { routes, ...options } = {}) =>
  renderApp({
    link,
    routes: {
      'GET /calendar': createMonth([MEETING, SHIFT], [DEADLINE]),
      'GET /events/meeting': MEETING,
      'GET /events/shift': SHIFT,
      ...routes,
    },
    ...options,
  });

export async function openCalendar({ layout = { width: 390, height: 660 }, ...options } = {}) {
  const app = await openLink('calendar', options);
  fireEvent(await screen.findByTestId('calendar-area'), 'layout', { nativeEvent: { layout } });
  await advanceTime(50);
  return app;
}

export async function pickDate(utcDateTime) {
  fireEvent(await screen.findByTestId('date-picker'), 'change', new Date(utcDateTime));
  await pressText('Done');
}
