import { ROLES } from '@larkway/domain/roles';
import { AboutScreen } from './AboutScreen.jsx';
import { ChangeEmailScreen } from './ChangeEmailScreen.jsx';
import { ChangePasswordScreen } from './ChangePasswordScreen.jsx';
import { ProfileScreen } from './ProfileScreen.jsx';
import { SettingsScreen } from './SettingsScreen.jsx';

export const settingsRoutes = [
  { name: 'settings', component: SettingsScreen, roles: ROLES, path: 'settings' },
  { name: 'profile', component: ProfileScreen, roles: ROLES, path: 'settings/profile' },
  { name: 'change-email', component: ChangeEmailScreen, roles: ROLES, path: 'settings/email' },
  {
    name: 'change-password',
    component: ChangePasswordScreen,
    roles: ROLES,
    path: 'settings/password',
  },
  { name: 'about', component: AboutScreen, roles: ROLES, path: 'about' },
];
