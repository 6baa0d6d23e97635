import { createPageJpeg } from '../../support/documents.js';
import { getTextbox, openLink, pressButton } from '../support/actions.js';
import { pickFiles } from '../support/documents.js';

// A visit is `[routeName, openScreen({ page, t, user })]`, and may build on the visit before it.

const visitLink = (routeName, path = routeName) => [routeName, ({ page }) => openLink(page, path)];

const visitByButton = (routeName, labelKey) => [
  routeName,
  ({ page, t }) => pressButton(page, t(labelKey)),
];

/** Opens the link that `buildLink` makes from the response to `apiPath`. */
const visitRecord = (routeName, apiPath, buildLink) => [
  routeName,
  async ({ page, user }) => openLink(page, buildLink(await user.api.get(apiPath))),
];

const visitListItem = (routeName, apiPath, buildLink) =>
  visitRecord(routeName, apiPath, ({ items }) => buildLink(items));

const UPCOMING_EVENTS_PATH = '/calendar?from=2027-01-08T15:00:00Z&to=2027-02-08T00:00:00Z';

const visitLiveEvent = (routeName, buildLink) =>
  visitListItem(routeName, UPCOMING_EVENTS_PATH, (events) =>
    buildLink(events.find(({ liveRoomId }) => liveRoomId))
  );

const SHARED_VISITS = [
  visitLink('home'),
  visitLink('notices'),
  visitLink('settings'),
  visitLink('profile', 'settings/profile'),
  visitLink('change-email', 'settings/email'),
  visitLink('confirm-email'),
  visitLink('change-password', 'settings/password'),
  visitLink('about'),
  visitLink('calendar-feed'),
  visitLink('messages'),
  visitLink('new-chat', 'messages/new'),
  visitLink('blocked-people', 'messages/blocked'),
  visitListItem(
    'chat',
    '/conversations',
    (items) => `messages/${items.find(({ type }) => type === 'direct').id}`
  ),
  visitByButton('chat-details', 'screens.chatDetails.titles.direct'),
  visitLiveEvent('event', ({ id }) => `events/${id}`),
  visitLiveEvent('live-room', ({ liveRoomId }) => `live/${liveRoomId}`),
  visitLink('calendar'),
  visitByButton('event-form', 'screens.calendar.addEvent'),
];

const visitDocument = (hasDocument) =>
  visitListItem('document', '/documents', (items) => {
    const item = items.find(({ document }) => Boolean(document?.pageCount) === hasDocument);
    return `documents/${item.requirement.id}`;
  });

const LEARNER_VISITS = [
  visitLink('journey'),
  visitLink('application'),
  visitLink('aid'),
  visitLink('enrollment'),
  visitLink('my-courses'),
  visitLink('deadlines'),
  visitListItem('deadline', '/deadlines', ([{ id }]) => `deadlines/${id}`),
  visitLink('documents'),
];

export const VISITS_BY_ROLE = {
  applicant: [
    ...LEARNER_VISITS,
    visitDocument(true),
    [
      'document-viewer',
      ({ page, t }) =>
        page
          .getByRole('button', {
            name: t('screens.documentPages.page').replace('%{pageNumber}', 1),
          })
          .click(),
    ],
    visitDocument(false),
    [
      'document-pages',
      async ({ page, t }) => {
        await pressButton(page, t('screens.document.add'));
        await pickFiles(page, t('screens.addPages.takePhoto'), [await createPageJpeg()]);
      },
    ],
    ...SHARED_VISITS,
  ],
  student: [...LEARNER_VISITS, ...SHARED_VISITS],
  advisor: [
    visitLink('applicants'),
    visitListItem('applicant', '/applicants?q=marisol', ([{ userId }]) => `applicants/${userId}`),
    visitListItem(
      'applicant-identity',
      '/applicants?q=marisol',
      ([{ userId }]) => `applicants/${userId}/identity`
    ),
    visitLink('review'),
    visitLink('review-document', 'review/next'),
    visitLink('reports'),
    ...SHARED_VISITS,
  ],
  instructor: [
    visitLink('courses'),
    visitRecord('course', '/teaching/overview', ({ courses }) => `courses/${courses[0].id}`),
    visitLink('live', 'sessions'),
    visitLink('add-session', 'sessions/new'),
    visitLiveEvent('edit-session', ({ id }) => `sessions/${id}`),
    ...SHARED_VISITS,
  ],
};

export const SIGNED_OUT_VISITS = [
  ['welcome', () => {}],
  visitByButton('sign-in', 'screens.welcome.signIn'),
  visitByButton('accept-invitation', 'screens.signIn.invitation'),
  visitByButton('sign-in', 'actions.goBack'),
  visitByButton('forgot-password', 'screens.signIn.forgotPassword'),
  [
    'reset-password',
    async ({ page, t }) => {
      await getTextbox(page, t('fields.email')).fill('rosa@example.test');
      await pressButton(page, t('screens.forgotPassword.submit'));
    },
  ],
  ['welcome', ({ page }) => page.reload()],
  visitByButton('create-account', 'screens.welcome.createAccount'),
  [
    'profile-setup',
    async ({ page, t }) => {
      await getTextbox(page, t('fields.email')).fill('rosa@example.test');
      await getTextbox(page, t('fields.password')).fill('a few good words');
      await pressButton(page, t('screens.welcome.createAccount'));
    },
  ],
];

/** These routes show nothing of their own: they open a chat and replace themselves with it. */
export const REDIRECT_ROUTE_NAMES = ['advisor-chat', 'direct-chat'];
