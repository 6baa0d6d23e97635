import * as schemas from '@larkway/domain/accounts';
import { createUserUpdateSchema } from '@larkway/domain/profile';
import { allowAnyone, allowSignedIn } from '../../platform/http/access.js';
import { acceptBody } from '../../platform/http/input.js';
import { acceptBodyForToday } from '../college/input.js';
import { acceptInvitation } from './invitations.js';
import { addressLimit } from './limits.js';
import { changePassword, logIn, requestPasswordReset, resetPassword } from './passwords.js';
import { deleteAccount, updateUser } from './profile.js';
import {
  changeEmail,
  confirmEmail,
  registerApplicant,
  resendConfirmationCode,
} from './registration.js';
import { refreshSession, revokeSession } from './sessions.js';
import { findUser } from './users.js';

function registerAuthRoutes(router, context) {
  const limitAddress = async (req, res, next) => {
    await addressLimit.consume(context, req.ip);
    next();
  };
  const acceptPublicBody = (schema) => [allowAnyone(), acceptBody(schema), limitAddress];

  router.post('/auth/register', acceptPublicBody(schemas.registrationSchema), async (req, res) =>
    res.status(201).json(await registerApplicant(context, req.body))
  );
  router.post('/auth/login', acceptPublicBody(schemas.loginSchema), async (req, res) =>
    res.json(await logIn(context, req.body))
  );
  router.post('/auth/refresh', allowAnyone(), acceptBody(schemas.refreshSchema), async (req, res) =>
    res.json(await refreshSession(context, req.body.refreshToken))
  );
  router.post('/auth/logout', allowSignedIn(), async (req, res) => {
    await revokeSession(context, req.sessionId);
    res.status(204).end();
  });
  router.post(
    '/auth/forgot-password',
    acceptPublicBody(schemas.resetRequestSchema),
    async (req, res) => {
      await requestPasswordReset(context, req.body.email);
      res.status(204).end();
    }
  );
  router.post(
    '/auth/reset-password',
    acceptPublicBody(schemas.passwordResetSchema),
    async (req, res) => res.json(await resetPassword(context, req.body))
  );
  router.post(
    '/auth/accept-invitation',
    acceptPublicBody(schemas.invitationSchema),
    async (req, res) => res.json(await acceptInvitation(context, req.body))
  );
}

function registerUserRoutes(router, context) {
  const acceptUserUpdate = acceptBodyForToday(context, createUserUpdateSchema);

  // `req.user` holds the request's language, and the app needs the stored one.
  router.get('/me', allowSignedIn(), async (req, res) =>
    res.json(await findUser(context, req.user.id))
  );
  router.patch('/me', allowSignedIn(), acceptUserUpdate, async (req, res) =>
    res.json(await updateUser(context, req.user, req.user.id, req.body))
  );
  router.delete(
    '/me',
    allowSignedIn(),
    acceptBody(schemas.accountDeletionSchema),
    async (req, res) => {
      await deleteAccount(context, req.user, req.body.password);
      res.status(204).end();
    }
  );
  router.post(
    '/me/email',
    allowSignedIn(),
    acceptBody(schemas.emailChangeSchema),
    async (req, res) => res.json(await changeEmail(context, req.user, req.body))
  );
  router.post('/me/email/code', allowSignedIn(), async (req, res) => {
    await resendConfirmationCode(context, req.user);
    res.status(204).end();
  });
  router.post(
    '/me/email/confirm',
    allowSignedIn(),
    acceptBody(schemas.emailConfirmationSchema),
    async (req, res) => res.json(await confirmEmail(context, req.user, req.body.code))
  );
  router.post(
    '/me/password',
    allowSignedIn(),
    acceptBody(schemas.passwordChangeSchema),
    async (req, res) => {
      await changePassword(context, req.user, req.sessionId, req.body);
      res.status(204).end();
    }
  );
}

export function registerRoutes(router, context) {
  registerAuthRoutes(router, context);
  registerUserRoutes(router, context);
}
