export const teachingFeature = {};
