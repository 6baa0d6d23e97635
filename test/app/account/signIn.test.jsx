import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../support/fakeApi.js';
import { createAuthResponse, USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';

async function submitSignIn() {
  fireEvent.press(await screen.findByTestId('sign-in-open'));
  fireEvent.changeText(await screen.findByTestId('email'), USER.email);
  fireEvent.changeText(screen.getByTestId('password'), 'a long password');
  fireEvent.press(screen.getByTestId('sign-in-submit'));
}

test('signing in opens the dashboard', async () => {
  await renderApp({ user: null });
  await submitSignIn();
  expect(await screen.findByText('Hi, Marisol')).toBeOnTheScreen();
});

test('the first sign-in opens profile setup', async () => {
  const newUser = { ...USER, legalName: null, dob: null, phone: null };
  await renderApp({
    user: null,
    routes: { 'POST /auth/login': createAuthResponse(newUser), 'GET /me': newUser },
  });
  await submitSignIn();
  expect(await screen.findByText('Tell us about you')).toBeOnTheScreen();
});

test('a registration whose response was lost signs in on the retry', async () => {
  const { api } = await renderApp({
    user: null,
    routes: { 'POST /auth/register': () => Promise.reject(new Error('Network Error')) },
  });
  fireEvent.press(await screen.findByText('Create account'));
  fireEvent.changeText(await screen.findByTestId('email'), USER.email);
  fireEvent.changeText(screen.getByTestId('password'), 'a long password');
  fireEvent(screen.getByTestId('password'), 'submitEditing');
  await screen.findByText(/We couldn't reach the college/);

  api.routes['POST /auth/register'] = () => Promise.reject(new Refusal(409, 'email_taken'));
  fireEvent(screen.getByTestId('password'), 'submitEditing');

  expect(await screen.findByText('Hi, Marisol')).toBeOnTheScreen();
});

test('a reset code can be entered without requesting another', async () => {
  const { api } = await renderApp({ user: null });
  fireEvent.press(await screen.findByTestId('sign-in-open'));
  fireEvent.press(await screen.findByText('Forgot password?'));
  fireEvent.changeText(await screen.findByTestId('reset-email'), USER.email);
  fireEvent.press(screen.getByText('I already have a code'));
  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  expect(api.listRequests('POST /auth/forgot-password')).toEqual([]);
});

test('a refused sign-in shows its reason inline', async () => {
  const refuseLogin = () => Promise.reject(new Refusal(401, 'invalid_credentials'));
  await renderApp({ user: null, routes: { 'POST /auth/login': refuseLogin } });
  await submitSignIn();
  expect(await screen.findByText(/That email and password don't match/)).toBeOnTheScreen();
});

test("an account keeps the language chosen at sign-in when the phone's changes", async () => {
  const { device } = await renderApp({ user: null });
  fireEvent.press(await screen.findByText('Español'));
  await submitSignIn();
  await screen.findByText('Hola, Marisol');
  screen.unmount();
  await device.keychain.clear();
  await renderApp({ device, user: null });
  fireEvent.press(await screen.findByText('English'));
  screen.unmount();

  await renderApp({ device });

  expect(await screen.findByText('Hola, Marisol')).toBeOnTheScreen();
});
