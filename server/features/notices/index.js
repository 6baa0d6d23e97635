import { notifyOfDecision } from './decisions.js';
import { sendNoticeMail } from './outbox.js';
import { registerRoutes } from './routes.js';
import { notifyStaff } from './staffNotices.js';

export const noticesFeature = {
  registerRoutes,
  periodicTasks: [sendNoticeMail],
  hooks: {
    async onApplicantChanged(transaction, change) {
      await notifyOfDecision(transaction, change);
      await notifyStaff(transaction, change);
    },
  },
};
