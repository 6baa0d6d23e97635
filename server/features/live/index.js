export const liveFeature = {};
