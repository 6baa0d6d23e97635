export const journeyRoutes = [];
