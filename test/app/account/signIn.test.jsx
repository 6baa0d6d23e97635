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

test('a refused sign-in shows its reason inline', async () => {
  const refuseLogin = () => Promise.reject(new Refusal(401, 'invalid_credentials'));
  await renderApp({ user: null, routes: { 'POST /auth/login': refuseLogin } });
  await submitSignIn();
  expect(await screen.findByText(/That email and password don't match/)).toBeOnTheScreen();
});
