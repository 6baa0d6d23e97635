import { AddSessionScreen } from './AddSessionScreen.jsx';
import { CourseScreen } from './CourseScreen.jsx';
import { CoursesScreen } from './CoursesScreen.jsx';
import { EditSessionScreen } from './EditSessionScreen.jsx';
import { InstructorHomeScreen } from './InstructorHomeScreen.jsx';
import { SessionsScreen } from './SessionsScreen.jsx';

const roles = ['instructor'];

export const teachingRoutes = [
  { name: 'home', component: InstructorHomeScreen, roles, path: 'home' },
  {
    name: 'courses',
    component: CoursesScreen,
    roles,
    path: 'courses',
    icon: 'book-open-variant-outline',
    selectedIcon: 'book-open-variant',
  },
  {
    name: 'live',
    component: SessionsScreen,
    roles,
    path: 'sessions',
    icon: 'video-outline',
    selectedIcon: 'video',
  },
  {
    name: 'course',
    component: CourseScreen,
    roles,
    path: 'courses/:courseId',
    getId: ({ params }) => params.courseId,
  },
  { name: 'add-session', component: AddSessionScreen, roles, path: 'sessions/new' },
  {
    name: 'edit-session',
    component: EditSessionScreen,
    roles,
    path: 'sessions/:eventId',
    getId: ({ params }) => params.eventId,
  },
];
