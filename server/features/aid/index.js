import { syncAidItems } from './items.js';
import { registerRoutes } from './routes.js';

export const aidFeature = { registerRoutes, hooks: { onCollegeApplied: syncAidItems } };
