export const messagingFeature = {};
