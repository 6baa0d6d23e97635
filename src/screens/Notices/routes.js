import { ROLES } from '@larkway/domain/roles';
import { NoticesScreen } from './NoticesScreen.jsx';

export const noticesRoutes = [
  { name: 'notices', component: NoticesScreen, roles: ROLES, path: 'notices' },
];
