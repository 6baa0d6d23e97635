export const deadlinesRoutes = [];
