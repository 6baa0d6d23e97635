import { registerRoutes } from './routes.js';

export const dashboardFeature = { registerRoutes };
