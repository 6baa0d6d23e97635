import { findPartner } from '@larkway/domain/conversations';
import { findGif } from '@larkway/domain/gifs';

/** `person` is missing if the account was deleted, and has no name before profile setup. */
export function getPersonName(t, person) {
  if (!person) return t('states.deletedUser');
  return person.displayName ?? t(`roles.${person.role}`);
}

export const getConversationTitle = (t, conversation, userId) =>
  conversation.title ?? getPersonName(t, findPartner(conversation, userId));

export function getConversationSubtitle(t, conversation, userId) {
  if (conversation.type === 'group') {
    return t('screens.chat.memberCount', { count: conversation.memberIds.length });
  }
  const partner = findPartner(conversation, userId);
  return partner && t(`roles.${partner.role}`);
}

/** Returns a message's content as plain text, for previews and screen readers. */
export function describeMessage(t, { kind, body, deletedAt }) {
  if (deletedAt) return t('screens.chat.deleted');
  return kind === 'gif' ? t('screens.chat.gifLabel', { title: findGif(body)?.title ?? '' }) : body;
}
