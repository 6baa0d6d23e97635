import { findMember } from '@larkway/domain/conversations';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getUnreadCount, needsMoreMessages } from '../../store/messaging/chat.js';
import { useGetBlockedPeopleQuery } from '../../store/messaging/endpoints.js';
import { fetchOlderMessages } from '../../store/messaging/fetching.js';
import { useServices } from '../../store/services.js';
import { contentStyles } from '../Layout/contentStyles.js';
import { JumpButton } from './JumpButton.jsx';
import { getPersonName } from './labels.js';
import { MessageRow } from './MessageRow.jsx';
import { PagingStatus } from './PagingStatus.jsx';
import { ReceiptLabel } from './ReceiptLabel.jsx';
import { UnreadSeparator } from './UnreadSeparator.jsx';
import { useChatScroll } from './useChatScroll.js';
import { useSeenMessages } from './useSeenMessages.js';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };
const PREFETCH_SCREEN_COUNT = 1;

/** Stays the same when an unsent message is acknowledged. A deleted account's messages use the id. */
export const getMessageKey = ({ id, senderId, clientId }) => (senderId ? senderId + clientId : id);

const getMessageType = (message) => (message.deletedAt ? 'deleted' : message.kind);

/** `messages` is the chat's timeline, oldest first and not empty. */
export function MessageList({ chat, messages, onMessagePress }) {
  const { conversation, hasOlderMessages } = chat;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { userId } = useServices();
  const { data: blockedPeople = [] } = useGetBlockedPeopleQuery();
  const paging = useAsyncAction(() => dispatch(fetchOlderMessages(conversation.id)));
  const { separatorIndex, canJump, scrollToNewest, scrollProps } = useChatScroll(chat, messages);
  const viewabilityProps = useSeenMessages(conversation.id);

  const isGroup = conversation.type === 'group';
  const lastOwnMessage = messages.findLast(
    (message) => message.senderId === userId && !message.deletedAt && !message.error
  );

  function renderMessage({ item: message, index }) {
    const { senderId } = message;
    const isOwn = senderId === userId;
    return (
      <>
        {index === separatorIndex && !needsMoreMessages(chat, userId) && <UnreadSeparator />}
        <MessageRow
          message={message}
          previousMessage={messages[index - 1]}
          senderName={
            isOwn ? t('screens.chat.you') : getPersonName(t, findMember(conversation, senderId))
          }
          isOwn={isOwn}
          isGroup={isGroup}
          isBlocked={isGroup && blockedPeople.some(({ id }) => id === senderId)}
          onPress={onMessagePress}
        />
        {message === lastOwnMessage && (
          <ReceiptLabel message={message} conversation={conversation} />
        )}
      </>
    );
  }

  return (
    <View style={[contentStyles.fill, contentStyles.column]}>
      <FlashList
        {...scrollProps}
        {...viewabilityProps}
        testID="message-list"
        data={messages}
        keyExtractor={getMessageKey}
        getItemType={getMessageType}
        renderItem={renderMessage}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={hasOlderMessages ? <PagingStatus paging={paging} /> : null}
        onStartReached={hasOlderMessages ? paging.run : undefined}
        onStartReachedThreshold={PREFETCH_SCREEN_COUNT}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {canJump && (
        <JumpButton unreadCount={getUnreadCount(chat, userId)} onPress={scrollToNewest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.xs } });
