import express from 'express';
import helmet from 'helmet';
import { createNotFoundError } from '../errors.js';
import { createErrorHandler, MAX_JSON_BYTES } from './errorHandler.js';
import { assertAccessDeclared, listRoutes } from './routeTable.js';

// Logs the route pattern, because URLs hold search text and feed tokens.
const createRequestLogger = (logger) => (req, res, next) => {
  const startTime = performance.now();
  res.on('finish', () => {
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ method: req.method, route: req.route?.path, status: res.statusCode, durationMs });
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

/** Builds the Express app from every feature's `registerRoutes(router, context)`. */
export function createHttpApp(context, authenticateToken) {
  const router = express.Router();
  for (const feature of context.features) feature.registerRoutes?.(router, context);
  const routes = listRoutes(router);
  assertAccessDeclared(routes);

  const app = express();
  app.locals.authenticateToken = authenticateToken;
  app.set('trust proxy', context.config.trustedProxies);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  // Requests carry bearer tokens and no cookies, so cross-origin embedding exposes nothing private.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(createHeaderSetter(context.clock));
  app.use(express.json({ limit: MAX_JSON_BYTES }));
  app.use(router);
  app.use((req, res, next) => next(createNotFoundError()));
  app.use(createErrorHandler(context.logger));
  return { app, routes };
}
