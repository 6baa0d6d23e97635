import { AdvisorHomeScreen } from './AdvisorHomeScreen.jsx';

export const advisingRoutes = [
  { name: 'home', component: AdvisorHomeScreen, roles: ['advisor'], path: 'home' },
];
