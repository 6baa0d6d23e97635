import { fireEvent, screen } from '@testing-library/react-native';
import { createList, USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';
import { createDocument, REQUIREMENT } from './records.js';

const ADVISOR = { ...USER, id: 'advisor-1', role: 'advisor' };
const DOCUMENT = createDocument();

const openQueue = (holder) =>
  renderApp({
    user: ADVISOR,
    link: 'review',
    routes: {
      'GET /reviews': createList([
        { ...DOCUMENT, legalName: USER.legalName, label: REQUIREMENT.label, holder },
      ]),
      'POST /documents/document-1/claim': DOCUMENT,
      'GET /documents/document-1/review': {
        document: DOCUMENT,
        earlierDocument: null,
        requirement: REQUIREMENT,
        applicant: USER,
        holder,
      },
    },
  });

test('a rejection without a reason is not sent', async () => {
  const { api } = await openQueue(null);
  for (const text of [USER.legalName, 'Reject', 'Reject and open next']) {
    fireEvent.press(await screen.findByText(text));
  }
  await screen.findByText(/^Pick a reason/);
  expect(api.listRequests('POST /documents/document-1/decision')).toEqual([]);
});

test('leaving a typed rejection note asks first', async () => {
  await openQueue(null);
  for (const text of [USER.legalName, 'Reject']) fireEvent.press(await screen.findByText(text));
  fireEvent.changeText(screen.getByLabelText('Note to the applicant'), 'The seal is missing.');
  fireEvent.press(screen.getByLabelText('Go back'));
  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});

test("a document in another advisor's hands is read-only", async () => {
  await openQueue({ id: 'advisor-2', name: 'Omar' });
  fireEvent.press(await screen.findByText('With Omar'));
  await screen.findByText('Omar is reviewing this right now.');
  expect(screen.queryByText('Reject')).toBeNull();
});

test("after Undo, the next document still follows the queue's filters", async () => {
  const { api } = await openQueue(null);
  Object.assign(api.routes, {
    'POST /documents/document-1/decision': DOCUMENT,
    'POST /documents/document-1/reopen': DOCUMENT,
    'POST /reviews/next': null,
  });
  async function acceptDocument() {
    fireEvent.press(await screen.findByRole('button', { name: /^Accept/, disabled: false }));
    await screen.findByText('All caught up');
  }
  fireEvent.press(await screen.findByText(/^Sent again/));
  fireEvent.press(await screen.findByText(USER.legalName));
  await acceptDocument();
  fireEvent.press(screen.getByText('Undo'));
  await acceptDocument();
  expect(api.listRequests('POST /reviews/next').map(({ body }) => body)).toEqual([
    { resent: 'true' },
    { resent: 'true' },
  ]);
});
