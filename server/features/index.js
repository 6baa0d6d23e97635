import { accountsFeature } from './accounts/index.js';
import { admissionsFeature } from './admissions/index.js';
import { collegeFeature } from './college/index.js';
import { healthFeature } from './health/index.js';
import { documentsFeature } from './documents/index.js';
import { reviewsFeature } from './reviews/index.js';
import { aidFeature } from './aid/index.js';
import { deadlinesFeature } from './deadlines/index.js';
import { calendarFeature } from './calendar/index.js';
import { liveFeature } from './live/index.js';
import { teachingFeature } from './teaching/index.js';
import { messagingFeature } from './messaging/index.js';
import { advisingFeature } from './advising/index.js';
import { noticesFeature } from './notices/index.js';
import { dashboardFeature } from './dashboard/index.js';

/**
 * A feature has any of `registerRoutes(router, context)`, `socketEvents`, `jobs`, `periodicTasks`,
 * `hooks` and `start(context)`. Hooks run in this order, so a feature follows those that it reads.
 */
export const features = [
  healthFeature,
  accountsFeature,
  collegeFeature,
  admissionsFeature,
  documentsFeature,
  reviewsFeature,
  aidFeature,
  deadlinesFeature,
  calendarFeature,
  liveFeature,
  teachingFeature,
  messagingFeature,
  advisingFeature,
  noticesFeature,
  dashboardFeature,
];
