import { accountHooks } from './accountHooks.js';
import { registerRoutes } from './routes.js';
import { socketEvents } from './socket.js';

export const messagingFeature = { registerRoutes, socketEvents, hooks: accountHooks };
