export const createDocumentAdapters = () => ({});
