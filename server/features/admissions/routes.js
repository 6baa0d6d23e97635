import { applicationDecisionSchema, applicationDraftSchema } from '@larkway/domain/application';
import { LEARNER_ROLES } from '@larkway/domain/roles';
import { allowRoles } from '../../platform/http/access.js';
import { acceptBody } from '../../platform/http/input.js';
import { loadAdmission } from './admission.js';
import {
  decideApplication,
  serializeApplication,
  startApplicationReview,
  submitApplication,
  withdrawApplication,
} from './applications.js';
import { restartApplication, saveDraft } from './drafts.js';
import { confirmEnrollment, getEnrollment, withdrawEnrollment } from './enrollments.js';

export function registerRoutes(router, context) {
  const allowLearners = allowRoles(...LEARNER_ROLES);
  const sendApplication = (req, res, admission) =>
    res.json(serializeApplication(admission, req.user.language));
  const sendEnrollment = async (req, res) =>
    res.json(await getEnrollment(context, req.user.id, req.user.language));

  router.get('/application', allowLearners, async (req, res) =>
    sendApplication(req, res, await loadAdmission(context, req.user.id))
  );
  router.patch(
    '/application',
    allowLearners,
    acceptBody(applicationDraftSchema),
    async (req, res) => sendApplication(req, res, await saveDraft(context, req.user.id, req.body))
  );
  router.post('/application/submit', allowLearners, async (req, res) =>
    sendApplication(req, res, await submitApplication(context, req.user.id))
  );
  router.post('/application/withdraw', allowLearners, async (req, res) =>
    sendApplication(req, res, await withdrawApplication(context, req.user.id))
  );
  router.post('/application/restart', allowLearners, async (req, res) =>
    sendApplication(req, res, await restartApplication(context, req.user.id))
  );

  router.get('/enrollment', allowLearners, sendEnrollment);
  router.post('/enrollment/confirm', allowLearners, async (req, res) => {
    await confirmEnrollment(context, req.user);
    await sendEnrollment(req, res);
  });
  router.post('/enrollment/withdraw', allowLearners, async (req, res) => {
    await withdrawEnrollment(context, req.user.id);
    await sendEnrollment(req, res);
  });

  router.post('/applicants/:userId/review', allowRoles('advisor'), async (req, res) =>
    sendApplication(req, res, await startApplicationReview(context, req.user, req.params.userId))
  );
  router.post(
    '/applicants/:userId/decision',
    allowRoles('advisor'),
    acceptBody(applicationDecisionSchema),
    async (req, res) => {
      const { user, params, body } = req;
      sendApplication(req, res, await decideApplication(context, user, params.userId, body.status));
    }
  );
}
