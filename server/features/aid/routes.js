import { aidUpdateSchema } from '@larkway/domain/aid';
import { completionSchema } from '@larkway/domain/deadlines';
import { LEARNER_ROLES } from '@larkway/domain/roles';
import { allowRoles } from '../../platform/http/access.js';
import { acceptBody } from '../../platform/http/input.js';
import { getLearner } from '../admissions/openAdmission.js';
import { setAidItemDone } from './items.js';
import { getAid, updateAid } from './records.js';

export function registerRoutes(router, context) {
  const allowLearners = allowRoles(...LEARNER_ROLES);
  const sendAid = async ({ params, user }, res) =>
    res.json(await getAid(context, params.userId ?? user.id, user.language));

  router.get('/aid', allowLearners, sendAid);
  router.patch('/aid/items/:id', allowLearners, acceptBody(completionSchema), async (req, res) => {
    await setAidItemDone(context, req.user.id, req.params.id, req.body.done);
    await sendAid(req, res);
  });

  router.get('/applicants/:userId/aid', allowRoles('advisor'), async (req, res) => {
    await getLearner(context, req.params.userId);
    await sendAid(req, res);
  });
  router.patch(
    '/applicants/:userId/aid',
    allowRoles('advisor'),
    acceptBody(aidUpdateSchema),
    async (req, res) => {
      await updateAid(context, req.user, req.params.userId, req.body);
      await sendAid(req, res);
    }
  );
}
