import { AdvisorHomeScreen } from './AdvisorHomeScreen.jsx';
import { ApplicantIdentityScreen } from './ApplicantIdentityScreen.jsx';
import { ApplicantScreen } from './ApplicantScreen.jsx';
import { ApplicantsScreen } from './ApplicantsScreen.jsx';

const roles = ['advisor'];
const getId = ({ params }) => params.userId;

export const advisingRoutes = [
  { name: 'home', component: AdvisorHomeScreen, roles, path: 'home' },
  {
    name: 'applicants',
    component: ApplicantsScreen,
    roles,
    path: 'applicants',
    icon: 'account-group-outline',
    selectedIcon: 'account-group',
  },
  { name: 'applicant', component: ApplicantScreen, roles, path: 'applicants/:userId', getId },
  {
    name: 'applicant-identity',
    component: ApplicantIdentityScreen,
    roles,
    path: 'applicants/:userId/identity',
    getId,
  },
];
