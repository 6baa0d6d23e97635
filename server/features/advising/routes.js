import { inArray } from 'drizzle-orm';
import { allowRoles } from '../../platform/http/access.js';
import { applications } from '../admissions/tables.js';

export function registerRoutes(router, context) {
  router.get('/advising/overview', allowRoles('advisor'), async (req, res) => {
    const isUndecided = inArray(applications.status, ['submitted', 'under_review']);
    res.json({ undecidedCount: await context.db.$count(applications, isUndecided) });
  });
}
