export const documentsModule = {};
