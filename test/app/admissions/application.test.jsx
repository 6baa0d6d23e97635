import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../support/fakeApi.js';
import { PROGRAM, USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';

const DRAFT = {
  status: 'draft',
  programId: PROGRAM.id,
  highestEducation: 'ged',
  schoolName: 'Eastside',
  gradYear: 2015,
};

const failRequest = () => Promise.reject(new Error('Network Error'));
const updateUser = ({ body }) => ({ ...USER, ...body });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const listBodies = (api, route) => api.listRequests(route).map(({ body }) => body);

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function pressButtons(...labels) {
  for (const label of labels) {
    const button = await screen.findByText(label);
    await act(async () => fireEvent.press(button));
  }
}

const submitForm = () =>
  pressButtons('Next: your education', 'Next: your program', 'Next: review', 'Submit application');

test('half-typed personal details are restored after a restart', async () => {
  const { device } = await renderApp({ link: 'application' });
  await typeText('Phone', '312');
  screen.unmount();
  await renderApp({ device });
  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('312');
});

test('half-typed personal details are not sent', async () => {
  const { api } = await renderApp({ link: 'application' });
  await typeText('Legal name', 'Mar');
  await advanceTime(1000);
  expect(listBodies(api, 'PATCH /me')).toEqual([]);
});

test('personal details changed offline are sent on reconnecting', async () => {
  const { api, device } = await renderApp({
    link: 'application',
    routes: { 'PATCH /me': failRequest },
  });
  await act(async () => device.connectivity.emit(false));
  await typeText('Phone', '312 555 0100');
  await pressButtons('Next: your education', 'Next: your program');
  await advanceTime(1000);

  api.routes['PATCH /me'] = updateUser;
  await act(async () => device.connectivity.emit(true));

  await screen.findByText('Saved');
  expect(listBodies(api, 'PATCH /me').at(-1)).toEqual({ phone: '312 555 0100' });
});

test('an edit of a name that another phone has submitted is dropped, and the rest is saved', async () => {
  const refuseName = (request) =>
    request.body.legalName
      ? Promise.reject(new Refusal(409, 'identity_locked'))
      : updateUser(request);
  const { api } = await renderApp({ link: 'application', routes: { 'PATCH /me': refuseName } });
  await typeText('Legal name', 'Marisol Vega Ruiz');
  await typeText('Phone', '312 555 0100');
  await pressButtons('Next: your education');
  await screen.findByText('Saved');
  expect(listBodies(api, 'PATCH /me').at(-1)).toEqual({ phone: '312 555 0100' });
});

test('an application that was never opened can be filled in offline', async () => {
  const { device } = await renderApp();
  await screen.findByText('Start your application');
  await advanceTime(100);
  screen.unmount();
  await renderApp({
    device,
    link: 'application',
    routes: { 'GET /application': failRequest, 'GET /programs': failRequest },
  });
  await pressButtons('Next: your education', 'Next: your program');
  expect(await screen.findByText(PROGRAM.name)).toBeOnTheScreen();
});

test('a failed autosave is retried without another edit', async () => {
  const { api } = await renderApp({
    link: 'application',
    routes: { 'PATCH /application': failRequest },
  });
  await pressButtons('Next: your education', 'GED or HiSET');
  await advanceTime(1000);
  api.routes['PATCH /application'] = DRAFT;
  await advanceTime(11_000);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a submitted application shows without waiting for a refetch', async () => {
  const { api } = await renderApp({
    link: 'application',
    routes: {
      'GET /application': DRAFT,
      'POST /application/submit': { ...DRAFT, status: 'submitted' },
    },
  });
  await screen.findByText('Next: your education');
  api.routes['GET /application'] = failRequest;
  await submitForm();
  expect(await screen.findByText('Your application is in')).toBeOnTheScreen();
});

test('submitting an invalid answer opens its step', async () => {
  await renderApp({
    link: 'application',
    routes: { 'GET /application': { ...DRAFT, gradYear: 15 } },
  });
  await submitForm();
  expect(await screen.findByLabelText('Year finished')).toHaveDisplayValue('15');
});

test('the footer counts the invalid answers of the open step', async () => {
  await renderApp({
    link: 'application',
    routes: { 'GET /application': { ...DRAFT, gradYear: 15, programId: null } },
  });
  await submitForm();
  expect(await screen.findByText('Check 1 answer.')).toBeOnTheScreen();
});

test('a program that is no longer offered must be chosen again', async () => {
  const archivedProgramId = '00000000-0000-4000-8000-000000000009';
  await renderApp({
    link: 'application',
    routes: { 'GET /application': { ...DRAFT, programId: archivedProgramId } },
  });
  await submitForm();
  expect(await screen.findByText('This is needed to continue.')).toBeOnTheScreen();
});
