import { createIdentitySchema } from '@larkway/domain/advising';
import { allowRoles } from '../../platform/http/access.js';
import { acceptQuery } from '../../platform/http/input.js';
import { acceptBodyForToday } from '../college/input.js';
import { correctIdentity, viewApplicant } from './applicant.js';
import { historyQuerySchema, listHistory } from './history.js';
import { applicantQuerySchema, listApplicants } from './list.js';
import { getAdvisingOverview } from './overview.js';

export function registerRoutes(router, context) {
  const allowAdvisors = allowRoles('advisor');

  router.get('/advising/overview', allowAdvisors, async (req, res) =>
    res.json(await getAdvisingOverview(context, req.user))
  );
  router.get('/applicants', allowAdvisors, acceptQuery(applicantQuerySchema), async (req, res) =>
    res.json(await listApplicants(context, req.query, req.user.language))
  );
  router.get('/applicants/:userId', allowAdvisors, async (req, res) =>
    res.json(await viewApplicant(context, req.user, req.params.userId))
  );
  router.get(
    '/applicants/:userId/history',
    allowAdvisors,
    acceptQuery(historyQuerySchema),
    async (req, res) =>
      res.json(await listHistory(context, req.params.userId, req.query, req.user.language))
  );
  router.put(
    '/applicants/:userId/identity',
    allowAdvisors,
    acceptBodyForToday(context, createIdentitySchema),
    async (req, res) => {
      await correctIdentity(context, req.user, req.params.userId, req.body);
      res.json(req.body);
    }
  );
}
