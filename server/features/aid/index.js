export const aidFeature = {};
