export const documentsFeature = {};
