import { LEARNER_ROLES } from '@larkway/domain/roles';
import { DeadlineScreen } from './DeadlineScreen.jsx';
import { DeadlinesScreen } from './DeadlinesScreen.jsx';

export const deadlinesRoutes = [
  { name: 'deadlines', component: DeadlinesScreen, roles: LEARNER_ROLES, path: 'deadlines' },
  {
    name: 'deadline',
    component: DeadlineScreen,
    roles: [...LEARNER_ROLES, 'instructor'],
    path: 'deadlines/:id',
  },
];
