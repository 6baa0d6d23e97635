import { registerRoutes } from './routes.js';

export const teachingFeature = { registerRoutes };
