import { act, fireEvent, screen } from '@testing-library/react-native';
import { USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';

test('saving the profile sends only the changed fields', async () => {
  const { api } = await renderApp({ link: 'settings/profile', routes: { 'PATCH /me': USER } });
  fireEvent.changeText(await screen.findByLabelText('Phone'), '312 555 0100');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Your profile is saved.');
  expect(api.listRequests('PATCH /me')[0].body).toEqual({ phone: '312 555 0100' });
});

test('a saved profile supersedes an edit left in the application', async () => {
  const { device } = await renderApp({ link: 'application' });
  fireEvent.changeText(await screen.findByLabelText('Phone'), '312');
  screen.unmount();
  await renderApp({ device, link: 'settings/profile', routes: { 'PATCH /me': USER } });
  fireEvent.changeText(await screen.findByLabelText('Phone'), '312 555 0100');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Your profile is saved.');
  await act(async () => device.links.emit('larkway://application'));
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('a notification toggle is saved on the server', async () => {
  const { api } = await renderApp({
    link: 'settings',
    routes: { 'PATCH /me': ({ body }) => ({ ...USER, ...body }) },
  });
  fireEvent.press(await screen.findByText('3 days and 1 day before'));
  await screen.findByRole('switch', { checked: false });
  expect(api.listRequests('PATCH /me').map(({ body }) => body)).toEqual([
    { notifyDeadlines: false },
  ]);
});

test("choosing a language refetches the college's texts in it", async () => {
  const { api } = await renderApp({ link: 'settings' });
  fireEvent.press(await screen.findByText('Language'));
  fireEvent.press(await screen.findByText('Español'));
  await screen.findByText('Ajustes');
  expect(api.listRequests('GET /dashboard').at(-1).headers['Accept-Language']).toBe('es');
});
