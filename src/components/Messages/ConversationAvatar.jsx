import { findPartner } from '@larkway/domain/conversations';
import { useServices } from '../../store/services.js';
import { Avatar } from '../Feedback/Avatar.jsx';

export function ConversationAvatar({ conversation, size }) {
  const partner = findPartner(conversation, useServices().userId);
  const icon = conversation.type === 'group' ? 'account-group' : undefined;
  return <Avatar name={partner?.displayName} url={partner?.avatarUrl} icon={icon} size={size} />;
}
