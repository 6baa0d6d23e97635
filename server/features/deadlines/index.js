import { handleApplicantChange } from './applicantChanges.js';
import { syncDeadlines } from './collegeFile.js';
import { registerRoutes } from './routes.js';
import { expireDraftSchedules, sweepDeadlineSchedules } from './schedules.js';

export const deadlinesFeature = {
  registerRoutes,
  periodicTasks: [sweepDeadlineSchedules],
  hooks: {
    onCollegeApplied: syncDeadlines,
    onApplicantChanged: handleApplicantChange,
    onDraftsMoved: expireDraftSchedules,
  },
};
