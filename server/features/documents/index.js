import { eraseUserDocuments, syncDocumentsWithAdmission } from './hooks.js';
import { registerRoutes } from './routes.js';
import { sweepUnreferencedFiles } from './storedFiles.js';

export const documentsFeature = {
  registerRoutes,
  periodicTasks: [sweepUnreferencedFiles],
  hooks: { onApplicantChanged: syncDocumentsWithAdmission, onAccountDeleting: eraseUserDocuments },
};
