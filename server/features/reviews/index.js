export const reviewsFeature = {};
