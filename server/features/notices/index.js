import { notifyOfDecision } from './decisions.js';
import { sendNoticeMail } from './outbox.js';
import { registerRoutes } from './routes.js';

export const noticesFeature = {
  registerRoutes,
  periodicTasks: [sendNoticeMail],
  hooks: { onApplicantChanged: notifyOfDecision },
};
