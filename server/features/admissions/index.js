import { joinAddedCourses } from './courses.js';
import { moveDraftsToOpenTerm } from './drafts.js';
import { activateEnrollments } from './enrollments.js';
import { assertIdentityEditable } from './identity.js';
import { registerRoutes } from './routes.js';

export const admissionsFeature = {
  registerRoutes,
  periodicTasks: [activateEnrollments, moveDraftsToOpenTerm],
  hooks: { onUserUpdated: assertIdentityEditable, onCollegeApplied: joinAddedCourses },
};
