import { registerRoutes } from './routes.js';
import { bindInstructor, unbindInstructor } from './staff.js';

export const collegeFeature = {
  registerRoutes,
  hooks: { onStaffJoined: bindInstructor, onAccountDeleting: unbindInstructor },
};
