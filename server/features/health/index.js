import { sql } from 'drizzle-orm';
import { ApiError } from '../../platform/errors.js';
import { allowAnyone } from '../../platform/http/access.js';

function registerRoutes(router, context) {
  router.get('/health', allowAnyone(), async (req, res) => {
    try {
      await context.db.execute(sql`select 1`);
    } catch {
      throw new ApiError(503, 'database_unavailable', 'The database is unreachable.');
    }
    res.json({ status: 'ok' });
  });
}

export const healthFeature = { registerRoutes };
