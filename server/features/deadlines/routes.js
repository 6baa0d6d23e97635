import {
  applicantDeadlineMoveSchema,
  applicantDeadlineSchema,
  completionSchema,
  courseDeadlineMoveSchema,
  courseDeadlineSchema,
} from '@larkway/domain/deadlines';
import { LEARNER_ROLES } from '@larkway/domain/roles';
import { allowRoles, allowSignedIn } from '../../platform/http/access.js';
import { acceptBody } from '../../platform/http/input.js';
import { acceptIdempotencyKey } from '../idempotency/service.js';
import {
  createApplicantDeadline,
  listApplicantDeadlines,
  moveApplicantDeadline,
  removeApplicantDeadline,
} from './applicantDeadlines.js';
import {
  createCourseDeadline,
  moveCourseDeadline,
  removeCourseDeadline,
} from './courseDeadlines.js';
import { listDeadlines } from './facts.js';
import { setDeadlineDone } from './states.js';

/** Returns the Deadline record as it applies to the route's applicant, or else to the caller. */
async function findDeadline(context, { params, user }, deadlineId) {
  const items = await listDeadlines(context, { ...user, id: params.userId ?? user.id });
  // An enrollment deadline has no record for the applicant until the offer.
  return items.find(({ id }) => id === deadlineId) ?? { id: deadlineId };
}

function registerAdvisorRoutes(router, context) {
  const allowAdvisors = allowRoles('advisor');
  const getTarget = ({ user, params, idempotencyKey }) => ({
    advisor: user,
    userId: params.userId,
    deadlineId: params.id,
    idempotencyKey,
  });

  router.get('/applicants/:userId/deadlines', allowAdvisors, async (req, res) =>
    res.json(await listApplicantDeadlines(context, req.user, req.params.userId))
  );
  router.post(
    '/applicants/:userId/deadlines',
    allowAdvisors,
    acceptIdempotencyKey(),
    acceptBody(applicantDeadlineSchema),
    async (req, res) => {
      const { deadlineId } = await createApplicantDeadline(context, getTarget(req), req.body);
      res.status(201).json(await findDeadline(context, req, deadlineId));
    }
  );
  router.patch(
    '/applicants/:userId/deadlines/:id',
    allowAdvisors,
    acceptBody(applicantDeadlineMoveSchema),
    async (req, res) => {
      await moveApplicantDeadline(context, getTarget(req), req.body);
      res.json(await findDeadline(context, req, req.params.id));
    }
  );
  router.delete('/applicants/:userId/deadlines/:id', allowAdvisors, async (req, res) => {
    await removeApplicantDeadline(context, getTarget(req));
    res.status(204).end();
  });
}

function registerInstructorRoutes(router, context) {
  const allowInstructors = allowRoles('instructor');
  const getTarget = ({ user, params, idempotencyKey }) => ({
    instructor: user,
    courseId: params.courseId,
    deadlineId: params.id,
    idempotencyKey,
  });

  router.post(
    '/courses/:courseId/deadlines',
    allowInstructors,
    acceptIdempotencyKey(),
    acceptBody(courseDeadlineSchema),
    async (req, res) => {
      const { deadlineId } = await createCourseDeadline(context, getTarget(req), req.body);
      res.status(201).json(await findDeadline(context, req, deadlineId));
    }
  );
  router.patch(
    '/courses/:courseId/deadlines/:id',
    allowInstructors,
    acceptBody(courseDeadlineMoveSchema),
    async (req, res) => {
      await moveCourseDeadline(context, getTarget(req), req.body.dueAt);
      res.json(await findDeadline(context, req, req.params.id));
    }
  );
  router.delete('/courses/:courseId/deadlines/:id', allowInstructors, async (req, res) => {
    await removeCourseDeadline(context, getTarget(req));
    res.status(204).end();
  });
}

export function registerRoutes(router, context) {
  router.get('/deadlines', allowSignedIn(), async (req, res) =>
    res.json({ items: await listDeadlines(context, req.user), next: null })
  );
  router.patch(
    '/deadlines/:id',
    allowRoles(...LEARNER_ROLES),
    acceptBody(completionSchema),
    async (req, res) => {
      await setDeadlineDone(context, req.user.id, req.params.id, req.body.done);
      res.json(await findDeadline(context, req, req.params.id));
    }
  );
  registerAdvisorRoutes(router, context);
  registerInstructorRoutes(router, context);
}
