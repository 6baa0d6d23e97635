import { LEARNER_ROLES } from '@larkway/domain/roles';
import { useNeededCount } from '../../components/Documents/useChecklist.js';
import { DocumentPagesScreen } from './DocumentPagesScreen.jsx';
import { DocumentScreen } from './DocumentScreen.jsx';
import { DocumentsScreen } from './DocumentsScreen.jsx';
import { DocumentViewerScreen } from './DocumentViewerScreen.jsx';

export const documentsRoutes = [
  {
    name: 'documents',
    component: DocumentsScreen,
    roles: LEARNER_ROLES,
    path: 'documents',
    icon: 'file-document-outline',
    selectedIcon: 'file-document',
    useBadgeCount: useNeededCount,
  },
  {
    name: 'document',
    component: DocumentScreen,
    roles: LEARNER_ROLES,
    path: 'documents/:requirementId',
  },
  { name: 'document-pages', component: DocumentPagesScreen, roles: LEARNER_ROLES },
  {
    name: 'document-viewer',
    component: DocumentViewerScreen,
    roles: [...LEARNER_ROLES, 'advisor'],
  },
];
