import { subtle } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@larkway/domain/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../platform/errors.js';

export const TOKEN_LIFETIMES_MS = { access: 15 * MINUTE_MS, refresh: 90 * DAY_MS };

export const createUnauthorizedError = () =>
  new ApiError(401, 'unauthorized', 'The token is missing, expired or revoked.');

// jose imports a raw secret on every call, which costs more than verifying.
const keysByConfig = new WeakMap();

function getSigningKey(config) {
  if (!keysByConfig.has(config)) {
    const secret = Buffer.from(config.tokenSecret);
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    keysByConfig.set(config, subtle.importKey('raw', secret, algorithm, false, ['sign', 'verify']));
  }
  return keysByConfig.get(config);
}

/** `kind` is 'access' or 'refresh'. */
export async function signToken({ config, clock }, kind, claims) {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(kind)
    .setExpirationTime(new Date(clock.now().getTime() + TOKEN_LIFETIMES_MS[kind]))
    .sign(await getSigningKey(config));
}

/** Returns the token's claims, or throws a 401. */
export async function verifyToken({ config, clock }, kind, token) {
  try {
    const options = { audience: kind, algorithms: ['HS256'], currentDate: clock.now() };
    return (await jwtVerify(token, await getSigningKey(config), options)).payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? createUnauthorizedError() : error;
  }
}
