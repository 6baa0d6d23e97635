import { createSessionMoveSchema, createSessionSchema } from '@larkway/domain/teaching';
import { allowRoles } from '../../platform/http/access.js';
import { acceptBody, acceptQuery } from '../../platform/http/input.js';
import { requireFound } from '../../platform/errors.js';
import { defineRateLimit } from '../../platform/rateLimits/limits.js';
import { findVisibleEvent, serializeEvent } from '../calendar/facts.js';
import { acceptIdempotencyKey, runIdempotently } from '../idempotency/service.js';
import { listTaughtCourses } from './courses.js';
import {
  listHostedSessions,
  listNextHostedSessions,
  sessionQuerySchema,
} from './hostedSessions.js';
import { listRoster, rosterQuerySchema } from './roster.js';
import { addSession, cancelSession, moveSession } from './sessionChanges.js';

const OVERVIEW_SESSION_COUNT = 4;

// Each change notifies a whole course.
const sessionChangeLimit = defineRateLimit({
  name: 'session_changes',
  maxCount: 120,
  windowSeconds: 3600,
});

export function registerRoutes(router, context) {
  const allowInstructors = allowRoles('instructor');
  const acceptSession = (createSchema) =>
    acceptBody(createSchema(context.clock.now()), () => createSchema(context.clock.now()));

  async function sendSession({ user }, res, eventId) {
    const event = requireFound(await findVisibleEvent(context, user.id, { eventId }));
    res.json(serializeEvent(event, user.language));
  }

  router.get('/teaching/overview', allowInstructors, async (req, res) => {
    const [sessions, courses] = await Promise.all([
      listNextHostedSessions(context, req.user, OVERVIEW_SESSION_COUNT),
      listTaughtCourses(context, req.user),
    ]);
    res.json({ sessions, courses });
  });
  router.get(
    '/courses/:courseId/students',
    allowInstructors,
    acceptQuery(rosterQuerySchema),
    async (req, res) =>
      res.json(await listRoster(context, req.user, req.params.courseId, req.query.cursor))
  );

  router.get('/sessions', allowInstructors, acceptQuery(sessionQuerySchema), async (req, res) =>
    res.json(await listHostedSessions(context, req.user, req.query.cursor))
  );
  router.post(
    '/sessions',
    allowInstructors,
    acceptIdempotencyKey(),
    acceptSession(createSessionSchema),
    async (req, res) => {
      await sessionChangeLimit.consume(context, req.user.id);
      const { eventId } = await runIdempotently(
        context,
        req.user.id,
        req.idempotencyKey,
        (transaction) => addSession(transaction, req.user, req.body)
      );
      await sendSession(req, res.status(201), eventId);
    }
  );
  router.patch(
    '/sessions/:id',
    allowInstructors,
    acceptSession(createSessionMoveSchema),
    async (req, res) => {
      await sessionChangeLimit.consume(context, req.user.id);
      await moveSession(context, req.user, req.params.id, req.body);
      await sendSession(req, res, req.params.id);
    }
  );
  router.post('/sessions/:id/cancel', allowInstructors, async (req, res) => {
    await cancelSession(context, req.user, req.params.id);
    await sendSession(req, res, req.params.id);
  });
}
