import { allowRoles } from '../../platform/http/access.js';
import { listTaughtCourses } from './courses.js';

export function registerRoutes(router, context) {
  router.get('/courses', allowRoles('instructor'), async (req, res) =>
    res.json({ items: await listTaughtCourses(context, req.user), next: null })
  );
}
