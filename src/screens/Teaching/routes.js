import { InstructorHomeScreen } from './InstructorHomeScreen.jsx';

export const teachingRoutes = [
  { name: 'home', component: InstructorHomeScreen, roles: ['instructor'], path: 'home' },
];
