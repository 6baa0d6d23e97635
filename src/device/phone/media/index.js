export const createMediaAdapters = () => ({});
