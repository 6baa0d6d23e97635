export const advisingRoutes = [];
