import { ROLES } from '@larkway/domain/roles';
import { CalendarFeedScreen } from './CalendarFeedScreen.jsx';
import { CalendarScreen } from './CalendarScreen.jsx';
import { EventFormScreen } from './EventFormScreen.jsx';
import { EventScreen } from './EventScreen.jsx';

export const calendarRoutes = [
  {
    name: 'calendar',
    component: CalendarScreen,
    roles: ROLES,
    path: 'calendar',
    icon: 'calendar-month-outline',
    selectedIcon: 'calendar-month',
  },
  { name: 'event', component: EventScreen, roles: ROLES, path: 'events/:eventId' },
  { name: 'event-form', component: EventFormScreen, roles: ROLES },
  { name: 'calendar-feed', component: CalendarFeedScreen, roles: ROLES, path: 'calendar-feed' },
];
