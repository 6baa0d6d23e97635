import { LANGUAGES } from '@larkway/domain/languages';
import { ROLES } from '@larkway/domain/roles';
import { idSchema } from '@larkway/domain/validation';
import { ApiError, createNotFoundError } from '../errors.js';

export const ID_PARAMETER_PATTERN = /^id$|Id$/;

export const getBearerToken = (req) => req.get('authorization')?.replace(/^Bearer /i, '');

// Accept-Language overrides the stored language, because each of a user's phones has its own.
const getRequestLanguage = (req, user) =>
  req.acceptsLanguages(user.language, ...LANGUAGES) || user.language;

export function assertRole(user, roles) {
  if (!roles.includes(user.role)) {
    throw new ApiError(403, 'forbidden', `Requires role ${roles.join(' or ')}.`);
  }
}

function assertValidIds(parameters) {
  for (const [name, value] of Object.entries(parameters)) {
    if (ID_PARAMETER_PATTERN.test(name) && !idSchema.safeParse(value).success) {
      throw createNotFoundError();
    }
  }
}

/** Declares a route that needs no access token. */
export function allowAnyone() {
  const middleware = (req, res, next) => {
    assertValidIds(req.params);
    next();
  };
  return Object.assign(middleware, { declaration: { isPublic: true } });
}

/** Declares a route for `roles`, and sets `req.user` and `req.sessionId`. */
export function allowRoles(...roles) {
  const middleware = async (req, res, next) => {
    const { user, sessionId } = await req.app.locals.authenticateToken(getBearerToken(req));
    assertRole(user, roles);
    assertValidIds(req.params);
    req.user = { ...user, language: getRequestLanguage(req, user) };
    req.sessionId = sessionId;
    next();
  };
  return Object.assign(middleware, { declaration: { roles } });
}

export const allowSignedIn = () => allowRoles(...ROLES);
