import { LEARNER_ROLES } from '@larkway/domain/roles';
import { allowRoles } from '../../platform/http/access.js';
import { getDashboard } from './service.js';

export function registerRoutes(router, context) {
  router.get('/dashboard', allowRoles(...LEARNER_ROLES), async (req, res) =>
    res.json(await getDashboard(context, req.user))
  );
}
