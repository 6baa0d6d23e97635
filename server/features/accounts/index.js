import { deleteExpiredCodes, sendCodeMail } from './codes.js';
import { registerRoutes } from './routes.js';
import { revokeExpiredSessions } from './sessions.js';

export const accountsFeature = {
  registerRoutes,
  jobs: { sendCodeMail },
  periodicTasks: [deleteExpiredCodes, revokeExpiredSessions],
};
