import { deviceTokenSchema, noticeIdSchema, noticesReadSchema } from '@larkway/domain/notices';
import { z } from 'zod';
import { allowSignedIn } from '../../platform/http/access.js';
import { acceptBody, acceptQuery } from '../../platform/http/input.js';
import { createCursorSchema } from '../../platform/paging.js';
import { listNotices, markNoticesRead, saveDeviceToken, selectNoticeFacts } from './service.js';

const noticeListQuerySchema = z.strictObject({ cursor: createCursorSchema(noticeIdSchema) });

export function registerRoutes(router, context) {
  router.get('/notices', allowSignedIn(), acceptQuery(noticeListQuerySchema), async (req, res) =>
    res.json(await listNotices(context, req.user, req.query.cursor))
  );
  router.get('/notices/summary', allowSignedIn(), async (req, res) =>
    res.json(await selectNoticeFacts(context, { userId: req.user.id }))
  );
  router.post('/notices/read', allowSignedIn(), acceptBody(noticesReadSchema), async (req, res) => {
    await markNoticesRead(context, req.user.id, req.body.throughId);
    res.status(204).end();
  });

  router.put(
    '/me/device-token',
    allowSignedIn(),
    acceptBody(deviceTokenSchema),
    async (req, res) => {
      const deviceToken = { userId: req.user.id, ...req.body };
      await saveDeviceToken(context, { ...deviceToken, sessionId: req.sessionId });
      res.json(deviceToken);
    }
  );
}
