import { newConversationSchema, searchQuerySchema } from '@larkway/domain/conversations';
import { newReportSchema, reportDecisionSchema, sequenceSchema } from '@larkway/domain/messages';
import { LEARNER_ROLES } from '@larkway/domain/roles';
import { idSchema, instantSchema } from '@larkway/domain/validation';
import { z } from 'zod';
import { allowRoles, allowSignedIn } from '../../platform/http/access.js';
import { acceptBody, acceptQuery } from '../../platform/http/input.js';
import { createCursorSchema } from '../../platform/paging.js';
import { acceptIdempotencyKey } from '../idempotency/service.js';
import { blockPerson, listBlockedPeople, unblockPerson } from './blocks.js';
import { listConversations } from './conversations.js';
import { registerGifRoutes } from './gifRoutes.js';
import { listChanges, listMessages } from './history.js';
import { leaveGroup, startConversation } from './membership.js';
import { getOwnAdvisorId, searchPeople } from './people.js';
import { decideReport, listReports, reportMessage } from './reports.js';

const sequenceParameterSchema = z
  .string()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(sequenceSchema)
  .optional();
const changesQuerySchema = z.strictObject({ after: sequenceParameterSchema });
const messagePageSchema = z.strictObject({
  cursor: createCursorSchema(sequenceSchema),
  before: sequenceParameterSchema,
});
const instantPageSchema = z.strictObject({ cursor: createCursorSchema(instantSchema, idSchema) });
const conversationPageSchema = instantPageSchema.extend({
  filter: z.enum(['all', 'unread']).default('all'),
});

function registerConversationRoutes(router, context) {
  router.get('/people', allowSignedIn(), acceptQuery(searchQuerySchema), async (req, res) =>
    res.json(await searchPeople(context, req.user, req.query.q))
  );
  router.get(
    '/conversations',
    allowSignedIn(),
    acceptQuery(conversationPageSchema),
    async (req, res) => res.json(await listConversations(context, req.user.id, req.query))
  );
  router.post(
    '/conversations',
    allowSignedIn(),
    acceptIdempotencyKey(),
    acceptBody(newConversationSchema),
    async (req, res) =>
      res
        .status(201)
        .json(await startConversation(context, req.user.id, req.body, req.idempotencyKey))
  );
  router.post('/conversations/advisor', allowRoles(...LEARNER_ROLES), async (req, res) => {
    const memberIds = [await getOwnAdvisorId(context, req.user.id)];
    res.status(201).json(await startConversation(context, req.user.id, { memberIds }));
  });
  router.get(
    '/conversations/:id/messages',
    allowSignedIn(),
    acceptQuery(messagePageSchema),
    async (req, res) => res.json(await listMessages(context, req.user.id, req.params.id, req.query))
  );
  router.get(
    '/conversations/:id/changes',
    allowSignedIn(),
    acceptQuery(changesQuerySchema),
    async (req, res) =>
      res.json(await listChanges(context, req.user.id, req.params.id, req.query.after))
  );
  router.post('/conversations/:id/leave', allowSignedIn(), async (req, res) => {
    await leaveGroup(context, req.user.id, req.params.id);
    res.status(204).end();
  });
}

function registerSafetyRoutes(router, context) {
  router.get('/blocks', allowSignedIn(), async (req, res) =>
    res.json(await listBlockedPeople(context, req.user.id))
  );
  router.put('/blocks/:userId', allowSignedIn(), async (req, res) => {
    await blockPerson(context, req.user.id, req.params.userId);
    res.status(204).end();
  });
  router.delete('/blocks/:userId', allowSignedIn(), async (req, res) => {
    await unblockPerson(context, req.user.id, req.params.userId);
    res.status(204).end();
  });
  router.post('/reports', allowSignedIn(), acceptBody(newReportSchema), async (req, res) =>
    res.status(201).json(await reportMessage(context, req.user.id, req.body))
  );
  router.get('/reports', allowRoles('advisor'), acceptQuery(instantPageSchema), async (req, res) =>
    res.json(await listReports(context, req.user.id, req.query))
  );
  router.post(
    '/reports/:id/decision',
    allowRoles('advisor'),
    acceptBody(reportDecisionSchema),
    async (req, res) => {
      await decideReport(context, req.user.id, req.params.id, req.body.status);
      res.status(204).end();
    }
  );
}

export function registerRoutes(router, context) {
  registerConversationRoutes(router, context);
  registerSafetyRoutes(router, context);
  registerGifRoutes(router);
}
