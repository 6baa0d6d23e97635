import { defineRateLimit } from '../../platform/rateLimits/limits.js';

/** Per IP address, and high, because a whole class can share one address. */
export const addressLimit = defineRateLimit({
  name: 'auth_per_address',
  maxCount: 1000,
  windowSeconds: 600,
});

/** Per email address. A correct password resets it. */
export const passwordAttemptLimit = defineRateLimit({
  name: 'password_attempts',
  maxCount: 10,
  windowSeconds: 900,
});

/** Per email address. */
export const codeRequestLimit = defineRateLimit({
  name: 'code_requests',
  maxCount: 5,
  windowSeconds: 3600,
});
