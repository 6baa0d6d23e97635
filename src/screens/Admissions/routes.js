import { LEARNER_ROLES } from '@larkway/domain/roles';
import { ApplicationScreen } from './ApplicationScreen.jsx';
import { EnrollmentScreen } from './EnrollmentScreen.jsx';

export const admissionsRoutes = [
  { name: 'application', component: ApplicationScreen, roles: LEARNER_ROLES, path: 'application' },
  { name: 'enrollment', component: EnrollmentScreen, roles: LEARNER_ROLES, path: 'enrollment' },
];
