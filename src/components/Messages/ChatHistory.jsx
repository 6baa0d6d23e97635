import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { needsMoreMessages } from '../../store/messaging/chat.js';
import { selectTimeline } from '../../store/messaging/outbox.js';
import { useServices } from '../../store/services.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { getMessageKey, MessageList } from './MessageList.jsx';
import { MessageSheet } from './MessageSheet.jsx';

export function ChatHistory({ chat }) {
  const { t } = useTranslation();
  const { userId } = useServices();
  const messages = useSelector((state) => selectTimeline(state, chat.conversation.id));
  const [pressedMessage, setPressedMessage] = useState(null);
  // The message can be acknowledged or deleted while its sheet is open.
  const selectedMessage =
    pressedMessage &&
    messages.find((message) => getMessageKey(message) === getMessageKey(pressedMessage));

  if (messages.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          mood="glad"
          title={t('screens.chat.emptyTitle')}
          message={t('screens.chat.emptyMessage')}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      {/* The key reopens the list at the first unread message once that has loaded. */}
      <MessageList
        key={needsMoreMessages(chat, userId) ? 'partial' : 'complete'}
        chat={chat}
        messages={messages}
        onMessagePress={setPressedMessage}
      />
      {selectedMessage && !selectedMessage.deletedAt && (
        <MessageSheet message={selectedMessage} onClose={() => setPressedMessage(null)} />
      )}
    </>
  );
}
