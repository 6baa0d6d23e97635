import { SECOND_MS } from '@larkway/domain/time';
import express from 'express';
import helmet from 'helmet';
import { createNotFoundError } from '../errors.js';
import { defineRateLimit } from '../rateLimits/limits.js';
import { createErrorHandler, MAX_JSON_BYTES } from './errorHandler.js';
import { createMetrics } from './metrics.js';
import { assertAccessDeclared, listRoutes } from './routeTable.js';

// Records the route pattern, because URLs hold search text and feed tokens.
const createRequestRecorder = (logger, metrics) => (req, res, next) => {
  const startTime = performance.now();
  res.on('finish', () => {
    const durationMs = performance.now() - startTime;
    const { method } = req;
    const route = req.route?.path ?? 'unmatched';
    const status = res.statusCode;
    logger.info({ method, route, status, durationMs: Math.round(durationMs) });
    metrics?.requestDuration.observe({ method, route, status }, durationMs / SECOND_MS);
  });
  next();
};

const createHeaderSetter = (clock) => (req, res, next) => {
  // The app corrects its clock by the Date header.
  res.setHeader('Date', clock.now().toUTCString());
  // Phones are shared, so responses must stay out of the system's HTTP cache.
  res.setHeader('Cache-Control', 'no-store');
  next();
};

/** Calls every feature's `registerRoutes(router, context)`. Returns the router and its route table. */
export function createRouter(context) {
  const router = express.Router();
  for (const feature of context.features) feature.registerRoutes?.(router, context);
  const routes = listRoutes(router);
  assertAccessDeclared(routes);
  return { router, routes };
}

function createRequestAuthenticator(context, authenticateToken) {
  const userRequestLimit = defineRateLimit({
    name: 'user_requests',
    maxCount: context.config.userRequestsPerMinute,
    windowSeconds: 60,
    storage: 'memory',
  });
  return async (accessToken) => {
    const session = await authenticateToken(accessToken);
    await userRequestLimit.consume(context, session.user.id);
    return session;
  };
}

export function createHttpApp(context, authenticateToken) {
  const { router, routes } = createRouter(context);
  const app = express();
  app.locals.authenticateToken = createRequestAuthenticator(context, authenticateToken);
  app.locals.metrics = context.config.metricsToken ? createMetrics(context) : null;
  app.set('trust proxy', context.config.trustedProxies);
  app.set('etag', false);
  app.use(createRequestRecorder(context.logger, app.locals.metrics));
  // Requests carry bearer tokens and no cookies, so cross-origin embedding exposes nothing private.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(createHeaderSetter(context.clock));
  app.use(express.json({ limit: MAX_JSON_BYTES }));
  app.use(router);
  app.use((req, res, next) => next(createNotFoundError()));
  app.use(createErrorHandler(context.logger));
  return { app, routes };
}
