export const liveModule = {};
