export const dashboardFeature = {};
