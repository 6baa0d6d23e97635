import { createSecretKey } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@larkway/domain/time';
import jwt from 'jsonwebtoken';
import { ApiError } from '../../platform/errors.js';

export const TOKEN_LIFETIMES_MS = { access: 15 * MINUTE_MS, refresh: 90 * DAY_MS };

export const createUnauthorizedError = () =>
  new ApiError(401, 'unauthorized', 'The token is missing, expired or revoked.');

// Given a string, jsonwebtoken first tries to parse it as a public key, which is slow.
const createSigningKey = (config) => createSecretKey(config.tokenSecret, 'utf8');

const getEpochSeconds = (clock) => Math.floor(clock.now() / SECOND_MS);

/** `kind` is 'access' or 'refresh'. */
export const signToken = ({ config, clock }, kind, claims) =>
  jwt.sign({ ...claims, iat: getEpochSeconds(clock) }, createSigningKey(config), {
    algorithm: 'HS256',
    audience: kind,
    expiresIn: TOKEN_LIFETIMES_MS[kind] / SECOND_MS,
  });

/** Returns the token's claims, or throws a 401. */
export function verifyToken({ config, clock }, kind, token) {
  const options = { algorithms: ['HS256'], audience: kind, clockTimestamp: getEpochSeconds(clock) };
  try {
    return jwt.verify(token, createSigningKey(config), options);
  } catch {
    throw createUnauthorizedError();
  }
}
