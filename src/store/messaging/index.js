export const messagingModule = {};
