import { bindHost, eraseHostEmail, syncCollegeEvents } from './collegeSync.js';
import { revokeFeed } from './feed.js';
import { registerRoutes } from './routes.js';

export const calendarFeature = {
  registerRoutes,
  hooks: {
    onCollegeApplied: syncCollegeEvents,
    onStaffJoined: bindHost,
    // Whoever knew the old password may have copied the feed's address.
    onPasswordReset: (transaction, { user }) => revokeFeed(transaction, user.id),
    onAccountDeleting: eraseHostEmail,
  },
};
