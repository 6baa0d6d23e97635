import { LEARNER_ROLES } from '@larkway/domain/roles';
import { JourneyScreen } from './JourneyScreen.jsx';
import { MyCoursesScreen } from './MyCoursesScreen.jsx';

export const journeyRoutes = [
  {
    name: 'journey',
    component: JourneyScreen,
    roles: LEARNER_ROLES,
    path: 'journey',
    icon: 'school-outline',
    selectedIcon: 'school',
  },
  { name: 'my-courses', component: MyCoursesScreen, roles: LEARNER_ROLES, path: 'my-courses' },
];
