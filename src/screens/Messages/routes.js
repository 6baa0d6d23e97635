import { LEARNER_ROLES, ROLES } from '@larkway/domain/roles';
import { useUnreadCount } from '../../store/messaging/index.js';
import { BlockedPeopleScreen } from './BlockedPeopleScreen.jsx';
import { ChatDetailsScreen } from './ChatDetailsScreen.jsx';
import { ChatScreen } from './ChatScreen.jsx';
import { MessagesScreen } from './MessagesScreen.jsx';
import { NewChatScreen } from './NewChatScreen.jsx';
import { ReportsScreen } from './ReportsScreen.jsx';
import { StartChatScreen } from './StartChatScreen.jsx';

export const messagesRoutes = [
  {
    name: 'messages',
    component: MessagesScreen,
    roles: ROLES,
    path: 'messages',
    icon: 'message-text-outline',
    selectedIcon: 'message-text',
    useBadgeCount: useUnreadCount,
  },
  { name: 'new-chat', component: NewChatScreen, roles: ROLES, path: 'messages/new' },
  {
    name: 'advisor-chat',
    component: StartChatScreen,
    roles: LEARNER_ROLES,
    path: 'messages/advisor',
  },
  { name: 'direct-chat', component: StartChatScreen, roles: ROLES, path: 'messages/with/:userId' },
  {
    name: 'blocked-people',
    component: BlockedPeopleScreen,
    roles: ROLES,
    path: 'messages/blocked',
  },
  {
    name: 'chat',
    component: ChatScreen,
    roles: ROLES,
    path: 'messages/:conversationId',
    getId: ({ params }) => params.conversationId,
  },
  { name: 'chat-details', component: ChatDetailsScreen, roles: ROLES },
  { name: 'reports', component: ReportsScreen, roles: ['advisor'], path: 'reports' },
];
