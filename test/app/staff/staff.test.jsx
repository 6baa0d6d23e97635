import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../support/fakeApi.js';
import { createList } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  ADVISING_OVERVIEW,
  ADVISOR,
  APPLICANT_PATH,
  APPLICANT_ROW,
  COURSE,
  createApplicantPage,
  INSTRUCTOR,
  SESSION,
} from './records.js';

async function pressButton(label) {
  const button = await screen.findByText(label);
  await act(async () => fireEvent.press(button));
}

const settleRequests = () => act(() => jest.advanceTimersByTimeAsync(1000));

describe('an advisor', () => {
  const renderAdvisorApp = (link, routes) =>
    renderApp({
      user: ADVISOR,
      link,
      routes: {
        'GET /advising/overview': ADVISING_OVERVIEW,
        'GET /applicants': { ...createList([APPLICANT_ROW]), total: 1 },
        [`GET /${APPLICANT_PATH}`]: createApplicantPage('under_review'),
        [`GET /${APPLICANT_PATH}/history`]: createList([]),
        ...routes,
      },
    });

  test('opens the filtered list from Home', async () => {
    const { api } = await renderAdvisorApp();
    fireEvent.press(await screen.findByText('12 people are overdue'));
    expect(await screen.findByText('Marisol Vega')).toBeOnTheScreen();
    expect(api.listRequests('GET /applicants')).toMatchObject([
      { params: { attention: 'overdue' } },
    ]);
  });

  test('sends one search request after typing stops', async () => {
    const { api } = await renderAdvisorApp('applicants');
    const searchField = await screen.findByLabelText('Name or email');
    for (const text of ['m', 'ma', 'mar']) fireEvent.changeText(searchField, text);
    await settleRequests();
    expect(api.listRequests('GET /applicants').map(({ params }) => params.q)).toEqual([
      undefined,
      'mar',
    ]);
  });

  async function loadSixPages() {
    const app = await renderAdvisorApp('applicants', {
      'GET /applicants': ({ params: { cursor } }) => ({
        items: [{ ...APPLICANT_ROW, userId: `user-${cursor}` }],
        next: Number(cursor) < 5 ? String(Number(cursor) + 1) : null,
        total: 6,
      }),
    });
    await screen.findByText('6 people');
    while (screen.queryByText('Show more')) {
      fireEvent.press(screen.getByText('Show more'));
      await settleRequests();
    }
    return app;
  }

  test('reloads the first page of a list of six on returning to its top', async () => {
    const { api } = await loadSixPages();
    fireEvent(screen.getByTestId('applicant-list'), 'startReached');
    await settleRequests();
    expect(api.listRequests('GET /applicants').slice(6)).toMatchObject([
      { params: { cursor: null } },
    ]);
  });

  test('does not refetch a list of six pages when an applicant changes', async () => {
    const { api, socket } = await loadSixPages();
    act(() => socket.receiveEvent('cache:invalidate', { tags: ['Applicants'] }));
    await settleRequests();
    expect(api.listRequests('GET /applicants')).toHaveLength(6);
  });

  test('sets a deadline for the chosen task, a week ahead by default', async () => {
    const tasks = [
      { linkType: 'application', linkId: null, title: 'Submit your application' },
      { linkType: 'enrollment', linkId: null, title: 'Confirm your enrollment' },
    ];
    const { api } = await renderAdvisorApp(APPLICANT_PATH, {
      [`GET /${APPLICANT_PATH}/deadlines`]: { ...createList([]), tasks },
      [`POST /${APPLICANT_PATH}/deadlines`]: { id: 'deadline-1' },
    });
    for (const label of ['Set a deadline', 'Confirm your enrollment', 'Set deadline']) {
      await pressButton(label);
    }
    await screen.findByText('Deadline set. It appears once an offer is made.');
    expect(api.listRequests(`POST /${APPLICANT_PATH}/deadlines`)).toMatchObject([
      { body: { ...tasks[1], scope: 'person', dueAt: '2027-01-16T04:59:00.000Z' } },
    ]);
  });

  test('can offer after the request that opens the application was lost', async () => {
    const startReview = jest
      .fn()
      .mockRejectedValueOnce(new Refusal(503, 'unavailable'))
      .mockResolvedValue({});
    await renderAdvisorApp(APPLICANT_PATH, {
      [`GET /${APPLICANT_PATH}`]: createApplicantPage('submitted'),
      [`POST /${APPLICANT_PATH}/review`]: startReview,
      [`POST /${APPLICANT_PATH}/decision`]: {},
    });
    await waitFor(() => expect(startReview).toHaveBeenCalledTimes(1));
    await pressButton('Offer');
    await pressButton('Send offer');
    expect(await screen.findByText('Offer sent to Marisol Vega')).toBeOnTheScreen();
    expect(startReview).toHaveBeenCalledTimes(2);
  });

  test('is told when another advisor decided first', async () => {
    const { api } = await renderAdvisorApp(APPLICANT_PATH, {
      [`POST /${APPLICANT_PATH}/decision`]: () =>
        Promise.reject(new Refusal(409, 'invalid_transition')),
    });
    await pressButton('Decline');
    api.routes[`GET /${APPLICANT_PATH}`] = createApplicantPage('offered');
    await pressButton('Decline application');
    await settleRequests();
    expect(screen.getByText(/This changed in the meantime/)).toBeOnTheScreen();
  });
});

describe('an instructor', () => {
  const renderInstructorApp = (link, routes) =>
    renderApp({
      user: INSTRUCTOR,
      link,
      routes: { 'GET /teaching/overview': { sessions: [SESSION], courses: [COURSE] }, ...routes },
    });

  test('gets Join on Home ten minutes before class', async () => {
    await renderInstructorApp();
    await screen.findByText(/Your next class/);
    expect(screen.queryByText('Join')).toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(screen.getByText('Join')).toBeOnTheScreen();
  });

  test('opens a roster from Courses', async () => {
    await renderInstructorApp('courses', {
      [`GET /courses/${COURSE.id}/students`]: createList([
        { id: 'theo', displayName: 'Theo', avatarUrl: null },
      ]),
    });
    await pressButton(/1 student/);
    expect(await screen.findByLabelText('Message Theo')).toBeOnTheScreen();
  });

  async function closeEditedDeadlineSheet() {
    await renderInstructorApp(`courses/${COURSE.id}`, {
      [`GET /courses/${COURSE.id}/students`]: createList([]),
    });
    await pressButton('Set a deadline');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'Essay'));
    fireEvent.press(screen.getByLabelText('Close'));
  }

  test('keeps a typed deadline title by declining to discard it', async () => {
    await closeEditedDeadlineSheet();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');
  });

  test('closes an edited deadline sheet by discarding it', async () => {
    await closeEditedDeadlineSheet();
    await pressButton('Discard');
    expect(screen.queryByLabelText('Close')).toBeNull();
  });

  test('cannot edit a cancelled session', async () => {
    await renderInstructorApp('sessions', {
      'GET /sessions': createList([{ ...SESSION, cancelledAt: '2027-01-07T15:00:00.000Z' }]),
    });
    await screen.findByText('Cancelled');
    expect(screen.queryByLabelText(/Move or cancel/)).toBeNull();
  });

  test('retries a failed addition with the same title and idempotency key', async () => {
    const addSession = jest
      .fn()
      .mockRejectedValueOnce(new Refusal(503, 'unavailable'))
      .mockResolvedValue(SESSION);
    const { api } = await renderInstructorApp('sessions/new', { 'POST /sessions': addSession });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Office hours');
    await pressButton('Add and tell students');
    await screen.findByRole('alert');
    await pressButton('Add and tell students');
    await screen.findByText(/Session added/);
    const [first, second] = api.listRequests('POST /sessions');
    expect(second.body.title).toBe('Office hours');
    expect(second.headers['Idempotency-Key']).toMatch(first.headers['Idempotency-Key']);
  });
});
