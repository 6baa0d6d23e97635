import { bindHost, eraseHostEmail, syncCollegeEvents } from './collegeSync.js';
import { registerRoutes } from './routes.js';

export const calendarFeature = {
  registerRoutes,
  hooks: {
    onCollegeApplied: syncCollegeEvents,
    onStaffJoined: bindHost,
    onAccountDeleting: eraseHostEmail,
  },
};
