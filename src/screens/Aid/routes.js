export const aidRoutes = [];
