export const deadlinesFeature = {};
