import { documentDecisionSchema, queueFilterSchema } from '@larkway/domain/documents';
import { allowRoles } from '../../platform/http/access.js';
import { acceptBody, acceptQuery } from '../../platform/http/input.js';
import { listChecklistItems } from '../documents/checklist.js';
import { serializeDocument } from '../documents/records.js';
import {
  claimDocument,
  decideDocument,
  markReceived,
  releaseDocument,
  reopenDocument,
} from './decisions.js';
import { getReview } from './details.js';
import { claimNextDocument, listQueue, queueQuerySchema } from './queue.js';
import { listQueueCounts } from './summary.js';

export function registerRoutes(router, context) {
  const allowAdvisors = allowRoles('advisor');

  router.get('/reviews', allowAdvisors, acceptQuery(queueQuerySchema), async (req, res) =>
    res.json(await listQueue(context, req.query, req.user.language))
  );
  router.get('/reviews/counts', allowAdvisors, async (req, res) =>
    res.json({ items: await listQueueCounts(context, req.user.language), next: null })
  );
  router.post('/reviews/next', allowAdvisors, acceptBody(queueFilterSchema), async (req, res) => {
    const document = await claimNextDocument(context, req.user, req.body);
    res.json(document && serializeDocument(document));
  });

  router.get('/documents/:id/review', allowAdvisors, async (req, res) =>
    res.json(await getReview(context, req.user, req.params.id))
  );
  router.post('/documents/:id/claim', allowAdvisors, async (req, res) =>
    res.json(serializeDocument(await claimDocument(context, req.user, req.params.id)))
  );
  router.delete('/documents/:id/claim', allowAdvisors, async (req, res) => {
    await releaseDocument(context, req.user, req.params.id);
    res.status(204).end();
  });
  router.post(
    '/documents/:id/decision',
    allowAdvisors,
    acceptBody(documentDecisionSchema),
    async (req, res) =>
      res.json(serializeDocument(await decideDocument(context, req.user, req.params.id, req.body)))
  );
  router.post('/documents/:id/reopen', allowAdvisors, async (req, res) =>
    res.json(serializeDocument(await reopenDocument(context, req.user, req.params.id)))
  );

  router.get('/applicants/:userId/documents', allowAdvisors, async ({ params, user }, res) =>
    res.json({ items: await listChecklistItems(context, params.userId, user.language), next: null })
  );
  router.post(
    '/applicants/:userId/requirements/:requirementId/received',
    allowAdvisors,
    async (req, res) =>
      res.json(serializeDocument(await markReceived(context, req.user, req.params)))
  );
}
