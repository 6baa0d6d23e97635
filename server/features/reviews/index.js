import { registerRoutes } from './routes.js';

export const reviewsFeature = { registerRoutes };
