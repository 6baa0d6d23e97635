import { createHash, timingSafeEqual } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/errors.js';
import { allowAnyone, getBearerToken } from '../../platform/http/access.js';
import { declareResponseType } from '../../platform/http/routeTable.js';

// timingSafeEqual requires inputs of equal length.
const hashToken = (token) => createHash('sha256').update(token).digest();

const isMetricsToken = ({ metricsToken }, token) =>
  Boolean(metricsToken && token) && timingSafeEqual(hashToken(metricsToken), hashToken(token));

function registerRoutes(router, context) {
  router.get('/health', allowAnyone(), async (req, res) => {
    await context.db.execute(sql`select 1`);
    res.json({ status: 'ok' });
  });

  router.get('/metrics', allowAnyone(), declareResponseType('text/plain'), async (req, res) => {
    if (!isMetricsToken(context.config, getBearerToken(req))) throw createNotFoundError();
    const { registry } = req.app.locals.metrics;
    res.type(registry.contentType).send(await registry.metrics());
  });
}

export const healthFeature = { registerRoutes };
