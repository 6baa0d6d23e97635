import { registerRoutes } from './routes.js';

export const advisingFeature = { registerRoutes };
