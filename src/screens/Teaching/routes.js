export const teachingRoutes = [];
