import { JOURNEY_STEPS } from '@larkway/domain/journey';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { MEETING } from '../calendar/support.js';
import { DEADLINE } from '../deadlines/records.js';
import { createDefaultRoutes, PROGRAM, USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';

const DASHBOARD = createDefaultRoutes(USER)['GET /dashboard'];

afterEach(() => jest.restoreAllMocks());

test('courses replace the stepper after the first class, even with aid undecided', async () => {
  const steps = JOURNEY_STEPS.map((name) => ({ name, isComplete: name !== 'aid' }));
  await renderApp({
    routes: {
      'GET /dashboard': {
        ...DASHBOARD,
        journey: { steps, currentStep: 'aid', outcome: null },
        nextAction: { kind: 'wait_aid' },
      },
      'GET /enrollment': {
        program: PROGRAM,
        courses: [{ id: 'course-1', code: 'MAT 110', title: 'Algebra' }],
      },
    },
  });
  expect(await screen.findByText('Algebra')).toBeOnTheScreen();
});

test('the overdue badge counts a deadline that passed after the dashboard was fetched', async () => {
  const deadlines = [{ ...DEADLINE, dueAt: '2027-01-08T14:00:00.000Z' }];
  await renderApp({ routes: { 'GET /dashboard': { ...DASHBOARD, deadlines, overdueCount: 0 } } });
  expect(await screen.findByLabelText('Deadlines, 1 waiting')).toBeOnTheScreen();
});

test("the next session is counted among today's events but listed once", async () => {
  const dashboard = { ...DASHBOARD, events: [MEETING], nextSession: MEETING };
  await renderApp({ routes: { 'GET /dashboard': dashboard } });
  expect(await screen.findByText('1 event')).toBeOnTheScreen();
  expect(screen.getAllByText(MEETING.title)).toHaveLength(1);
});

test('with large text, the shortcuts are two to a row', async () => {
  const window = { ...Dimensions.get('window'), width: 390, fontScale: 2 };
  jest.spyOn(Dimensions, 'get').mockReturnValue(window);
  await renderApp();
  expect(await screen.findByTestId('shortcut-aid')).toHaveStyle({ width: '50%' });
});

test('the greeting uses the whole preferred name', async () => {
  await renderApp({ user: { ...USER, preferredName: 'María José' } });
  expect(await screen.findByText('Hi, María José')).toBeOnTheScreen();
});
