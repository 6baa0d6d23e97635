import { createHmac } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { rateLimits } from './tables.js';

/**
 * Allows `maxCount` calls of `consume(context, key)` per key and window, then throws a 429.
 * `storage` is 'database' (shared by all servers) or 'memory' (per server, for hot paths).
 * Call it outside a transaction: a database limit takes its own connection from the pool.
 */
export function defineRateLimit({ name, maxCount, windowSeconds, storage = 'database' }) {
  const options = { keyPrefix: name, points: maxCount, duration: windowSeconds };
  const limitersByPool = new WeakMap();

  const createLimiter = (pool) =>
    storage === 'memory'
      ? new RateLimiterMemory(options)
      : new RateLimiterPostgres({
          ...options,
          storeClient: pool,
          storeType: 'pool',
          tableName: getTableName(rateLimits),
          tableCreated: true,
        });

  function getLimiter({ pool }) {
    if (!limitersByPool.has(pool)) limitersByPool.set(pool, createLimiter(pool));
    return limitersByPool.get(pool);
  }

  // Keys hold email and IP addresses, so they are hashed before they reach the database.
  const getStorageKey = ({ config }, key) =>
    storage === 'memory'
      ? String(key)
      : createHmac('sha256', config.tokenSecret).update(String(key)).digest('base64url');

  return {
    async consume(context, key) {
      try {
        await getLimiter(context).consume(getStorageKey(context, key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const message = `Rate limit ${name} exceeded: ${maxCount} per ${windowSeconds} s.`;
        const error = new ApiError(429, 'rate_limited', message);
        error.retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw error;
      }
    },
    reset: (context, key) => getLimiter(context).delete(getStorageKey(context, key)),
  };
}
