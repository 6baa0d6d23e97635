import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { THEMES } from '../../../src/constants/theme.js';
import { Refusal } from '../support/fakeApi.js';
import { createList } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';
import { AID, createRoutes, DEADLINE } from './records.js';

test('aid without an amount shows tuition and no $0', async () => {
  await renderApp({ link: 'aid', routes: createRoutes() });
  expect(await screen.findByText("Your aid isn't worked out yet")).toBeOnTheScreen();
  expect(screen.getByText('$4,000')).toBeOnTheScreen();
  expect(screen.queryByText('$0')).toBeNull();
});

test('an amount is an estimate until it is awarded', async () => {
  const aid = { ...AID, status: 'in_progress', aidAmount: 3500, outOfPocket: 500 };
  await renderApp({ link: 'aid', routes: { 'GET /aid': aid } });
  expect(await screen.findByText('Estimated out of pocket, Spring 2027')).toBeOnTheScreen();
});

test('a checklist item that fails to save says so and stays unchecked', async () => {
  const refuseRequest = () => Promise.reject(new Refusal(503, 'unavailable'));
  await renderApp({
    link: 'aid',
    routes: { ...createRoutes(), 'PATCH /aid/items/item-1': refuseRequest },
  });
  fireEvent.press(await screen.findByRole('checkbox'));
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('an overdue deadline is red and says so in words', async () => {
  const deadlines = [{ ...DEADLINE, dueAt: '2027-01-06T15:00:00Z' }];
  await renderApp({ link: 'deadlines', routes: createRoutes({ deadlines }) });
  expect(await screen.findByText('2 days overdue')).toBeOnTheScreen();
  expect(screen.getByText(DEADLINE.title)).toHaveStyle({ color: THEMES.light.colors.danger });
});

test.each([
  ['2027-01-09T04:59:00Z', /^Today, 11:59\sPM$/],
  ['2027-01-09T05:59:00Z', /^Tonight, 12:59\sAM$/],
  ['2027-01-13T05:59:00Z', 'Tuesday night'],
])('a deadline at %s reads %s in New York', async (dueAt, expectedLabel) => {
  const deadlines = [{ ...DEADLINE, dueAt }];
  await renderApp({ link: 'deadlines', routes: createRoutes({ deadlines }) });
  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('the summary opens the task of the first undone deadline', async () => {
  const doneDeadline = { ...DEADLINE, id: 'deadline-0', link: 'application', done: true };
  const deadlines = [doneDeadline, DEADLINE];
  await renderApp({ link: 'deadlines', routes: createRoutes({ deadlines }) });
  fireEvent.press(await screen.findByText('Next: File for aid'));
  expect(await screen.findByText('Aid checklist')).toBeOnTheScreen();
});

test('done deadlines are collapsed until their card is pressed', async () => {
  await renderApp({
    link: 'deadlines',
    routes: createRoutes({ deadlines: [{ ...DEADLINE, done: true }] }),
  });
  const header = await screen.findByText('1 done');
  expect(screen.queryByText(DEADLINE.title)).toBeNull();
  fireEvent.press(header);
  expect(screen.getByText(DEADLINE.title)).toBeOnTheScreen();
});

test("a deadline's screen adds the college's time when it differs", async () => {
  const routes = { ...createRoutes(), 'GET /college': { timeZone: 'America/Chicago' } };
  await renderApp({ link: `deadlines/${DEADLINE.id}`, routes });
  expect(await screen.findByText(/College time: Friday, January 15, 10:59\sPM/)).toBeOnTheScreen();
});

test('opening Notices marks the listed ones read', async () => {
  const notice = {
    id: 7,
    kind: 'document_accepted',
    link: 'documents',
    params: { title: 'Photo ID' },
    createdAt: '2027-01-08T14:00:00Z',
    readAt: null,
  };
  const { api } = await renderApp({
    link: 'notices',
    routes: { 'GET /notices': createList([notice]), 'POST /notices/read': null },
  });
  expect(await screen.findByText('Photo ID was accepted')).toBeOnTheScreen();
  await waitFor(() =>
    expect(api.listRequests('POST /notices/read')).toMatchObject([{ body: { throughId: 7 } }])
  );
});
