import { allowAnyone, allowSignedIn } from '../../platform/http/access.js';
import { getCollege, listPrograms } from './service.js';

export function registerRoutes(router, context) {
  router.get('/college', allowAnyone(), async (req, res) => res.json(await getCollege(context)));
  router.get('/programs', allowSignedIn(), async (req, res) =>
    res.json({ items: await listPrograms(context, req.user.language), next: null })
  );
}
