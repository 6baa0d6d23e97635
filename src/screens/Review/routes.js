import { useWaitingCount } from '../../store/documents/reviews.js';
import { ReviewQueueScreen } from './ReviewQueueScreen.jsx';
import { ReviewScreen } from './ReviewScreen.jsx';

export const reviewRoutes = [
  {
    name: 'review',
    component: ReviewQueueScreen,
    roles: ['advisor'],
    path: 'review',
    icon: 'file-eye-outline',
    selectedIcon: 'file-eye',
    useBadgeCount: useWaitingCount,
  },
  {
    name: 'review-document',
    component: ReviewScreen,
    roles: ['advisor'],
    path: 'review/:documentId',
  },
];
