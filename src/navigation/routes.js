import { accountRoutes } from '../screens/Account/routes.js';
import { admissionsRoutes } from '../screens/Admissions/routes.js';
import { homeRoutes } from '../screens/Home/routes.js';
import { documentsRoutes } from '../screens/Documents/routes.js';
import { reviewRoutes } from '../screens/Review/routes.js';
import { calendarRoutes } from '../screens/Calendar/routes.js';
import { aidRoutes } from '../screens/Aid/routes.js';
import { deadlinesRoutes } from '../screens/Deadlines/routes.js';
import { noticesRoutes } from '../screens/Notices/routes.js';
import { advisingRoutes } from '../screens/Advising/routes.js';
import { teachingRoutes } from '../screens/Teaching/routes.js';
import { messagesRoutes } from '../screens/Messages/routes.js';
import { liveRoutes } from '../screens/Live/routes.js';
import { journeyRoutes } from '../screens/Journey/routes.js';
import { settingsRoutes } from '../screens/Settings/routes.js';

/**
 * Every signed-in screen, as `{ name, component, roles, path }`; `path` is its link pattern.
 * A tab also has `icon`, `selectedIcon` and, optionally, the hook `useBadgeCount`.
 */
const ROUTES = [
  ...accountRoutes,
  ...admissionsRoutes,
  ...homeRoutes,
  ...documentsRoutes,
  ...reviewRoutes,
  ...calendarRoutes,
  ...aidRoutes,
  ...deadlinesRoutes,
  ...noticesRoutes,
  ...advisingRoutes,
  ...teachingRoutes,
  ...messagesRoutes,
  ...liveRoutes,
  ...journeyRoutes,
  ...settingsRoutes,
];

const LEARNER_TAB_NAMES = ['journey', 'documents', 'home', 'calendar', 'messages'];
const TAB_NAMES_BY_ROLE = {
  applicant: LEARNER_TAB_NAMES,
  student: LEARNER_TAB_NAMES,
  advisor: ['applicants', 'review', 'home', 'calendar', 'messages'],
  instructor: ['courses', 'live', 'home', 'calendar', 'messages'],
};

const listRoleRoutes = (role) => ROUTES.filter((route) => route.roles.includes(role));

export const listTabs = (role) =>
  TAB_NAMES_BY_ROLE[role].flatMap((name) =>
    listRoleRoutes(role).filter((route) => route.name === name)
  );

export const listStackRoutes = (role) =>
  listRoleRoutes(role).filter((route) => !TAB_NAMES_BY_ROLE[role].includes(route.name));
