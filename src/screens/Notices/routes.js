export const noticesRoutes = [];
