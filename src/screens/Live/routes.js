import { ROLES } from '@larkway/domain/roles';
import { LiveRoomScreen } from './LiveRoomScreen.jsx';

export const liveRoutes = [
  {
    name: 'live-room',
    component: LiveRoomScreen,
    roles: ROLES,
    path: 'live/:liveRoomId',
    // A constant id keeps one instance in the stack, because the user is in one room at a time.
    getId: () => 'live-room',
    // A horizontal swipe turns the grid's pages.
    options: { gestureEnabled: false },
  },
];
