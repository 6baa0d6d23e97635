import { LEARNER_ROLES } from '@larkway/domain/roles';
import { DashboardScreen } from './DashboardScreen.jsx';

export const homeRoutes = [
  { name: 'home', component: DashboardScreen, roles: LEARNER_ROLES, path: 'home' },
];
