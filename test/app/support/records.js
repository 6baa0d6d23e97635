import { JOURNEY_STEPS } from '@larkway/domain/journey';

export const USER = {
  id: '00000000-0000-4000-8000-000000000001',
  authId: '00000000-0000-4000-8000-000000000002',
  role: 'applicant',
  email: 'marisol@college.test',
  emailConfirmed: true,
  legalName: 'Marisol Vega',
  preferredName: null,
  dob: '1992-03-04',
  phone: '202-555-0143',
  avatarUrl: null,
  language: 'en',
  notifyDeadlines: true,
  notifyMessages: true,
  notifyLiveSessions: true,
  createdAt: '2027-01-04T15:00:00.000Z',
};

export const PROGRAM = {
  id: '00000000-0000-4000-8000-000000000003',
  name: 'Business',
  degree: 'Associate of Arts',
  description: null,
  tuitionCost: 4000,
  term: 'Spring 2027',
  termStart: '2027-02-01',
};

const EMPTY_DASHBOARD = {
  journey: {
    steps: JOURNEY_STEPS.map((name) => ({ name, isComplete: false })),
    currentStep: 'application',
    outcome: null,
  },
  nextAction: { kind: 'start_application' },
  termStart: null,
  deadlines: [],
  overdueCount: 0,
  unreadCount: 0,
  unreadNoticeCount: 0,
  events: [],
  nextSession: null,
};

export const createList = (items) => ({ items, next: null });

export const createAuthResponse = (user, generation = 1) => ({
  accessToken: `access-${generation}`,
  refreshToken: `refresh-${generation}`,
  user,
});

export const createDefaultRoutes = (user) => ({
  'POST /auth/login': createAuthResponse(user),
  'POST /auth/logout': null,
  'GET /me': user,
  'GET /college': {
    name: 'Test College',
    timeZone: 'America/New_York',
    supportEmail: 'help@college.test',
    supportPhone: null,
    privacyUrl: 'https://college.test/privacy',
  },
  'GET /programs': createList([PROGRAM]),
  'GET /application': null,
  'GET /enrollment': null,
  'GET /dashboard': EMPTY_DASHBOARD,
  'GET /deadlines': createList([]),
  'GET /documents': createList([]),
  'GET /calendar': { ...createList([]), deadlines: [], holidays: [] },
  'GET /conversations': createList([]),
  'GET /blocks': createList([]),
});
