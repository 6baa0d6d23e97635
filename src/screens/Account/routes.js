import { ROLES } from '@larkway/domain/roles';
import { AboutScreen } from '../Settings/AboutScreen.jsx';
import { AcceptInvitationScreen } from './AcceptInvitationScreen.jsx';
import { ConfirmEmailScreen } from './ConfirmEmailScreen.jsx';
import { CreateAccountScreen } from './CreateAccountScreen.jsx';
import { ForgotPasswordScreen } from './ForgotPasswordScreen.jsx';
import { ProfileSetupScreen } from './ProfileSetupScreen.jsx';
import { ResetPasswordScreen } from './ResetPasswordScreen.jsx';
import { SignInScreen } from './SignInScreen.jsx';
import { WelcomeScreen } from './WelcomeScreen.jsx';

export const signedOutRoutes = [
  { name: 'welcome', component: WelcomeScreen },
  { name: 'sign-in', component: SignInScreen },
  { name: 'create-account', component: CreateAccountScreen },
  { name: 'forgot-password', component: ForgotPasswordScreen },
  { name: 'reset-password', component: ResetPasswordScreen },
  { name: 'accept-invitation', component: AcceptInvitationScreen },
  { name: 'about', component: AboutScreen },
];

export const profileSetupRoute = { name: 'profile-setup', component: ProfileSetupScreen };

export const accountRoutes = [
  { name: 'confirm-email', component: ConfirmEmailScreen, roles: ROLES, path: 'confirm-email' },
];
