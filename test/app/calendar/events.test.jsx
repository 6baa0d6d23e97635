import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../support/device/index.jsx';
import { USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  advanceTime,
  createMonth,
  failRequest,
  MEETING,
  openCalendar,
  openLink,
  pickDate,
  pressButton,
  pressText,
  setLocale,
  SHIFT,
} from './support.js';

test("an event adds the college's time in another zone", async () => {
  const device = setLocale(createTestDevice(), { timeZone: 'America/Chicago' });
  await openLink('events/meeting', { device });
  expect(await screen.findByText('10:10 – 11:30 AM college time')).toBeOnTheScreen();
});

test('a cancelled event says so in place of Join', async () => {
  const event = { ...MEETING, cancelledAt: '2027-01-07T15:00:00.000Z' };
  await openLink('events/meeting', { routes: { 'GET /events/meeting': event } });
  expect(await screen.findByText(/^This session was cancelled/)).toBeOnTheScreen();
  expect(screen.queryByText('Join')).toBeNull();
});

test('a missing event leads to the calendar', async () => {
  await openLink('events/deleted');
  await pressText('See your calendar');
  expect(screen.getByTestId('calendar-area')).toBeOnTheScreen();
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

  test('notes a clash with a class', async () => {
    await openForm();
    expect(screen.getByText(/^This overlaps with College Algebra/)).toBeOnTheScreen();
  });

  test('refuses an end before the start', async () => {
    await openForm();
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
