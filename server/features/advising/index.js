export const advisingFeature = {};
