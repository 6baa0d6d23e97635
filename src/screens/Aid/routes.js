import { LEARNER_ROLES } from '@larkway/domain/roles';
import { AidScreen } from './AidScreen.jsx';

export const aidRoutes = [{ name: 'aid', component: AidScreen, roles: LEARNER_ROLES, path: 'aid' }];
