import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Controls/IconButton.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ChatFooter } from '../../components/Messages/ChatFooter.jsx';
import { ChatHistory } from '../../components/Messages/ChatHistory.jsx';
import { ConversationAvatar } from '../../components/Messages/ConversationAvatar.jsx';
import { InaccessibleChatState } from '../../components/Messages/InaccessibleChatState.jsx';
import { getConversationSubtitle, getConversationTitle } from '../../components/Messages/labels.js';
import { useThunkQuery } from '../../components/Messages/useThunkQuery.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { hasLoadableBacklog } from '../../store/messaging/chat.js';
import { closeChat, openChat, setChatFocus } from '../../store/messaging/chats.js';
import { fetchOpenChat } from '../../store/messaging/fetching.js';
import { selectChat, selectInaccessibleChatIds } from '../../store/messaging/selectors.js';
import { useServices } from '../../store/services.js';

const BACKLOG_TIMEOUT_MS = 3000;

function useChatPresence(conversationId) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(openChat(conversationId));
    return () => dispatch(closeChat(conversationId));
  }, [dispatch, conversationId]);
  useFocusEffect(
    useCallback(() => {
      dispatch(setChatFocus({ conversationId, isFocused: true }));
      return () => dispatch(setChatFocus({ conversationId, isFocused: false }));
    }, [dispatch, conversationId])
  );
}

function useChatQuery(conversationId) {
  const chat = useSelector((state) => selectChat(state, conversationId));
  const { userId } = useServices();
  const query = useThunkQuery(fetchOpenChat, conversationId);
  const hasBacklog = chat !== undefined && hasLoadableBacklog(chat, userId);
  const hasTimedOut = useDebouncedValue(hasBacklog, BACKLOG_TIMEOUT_MS, false);
  if (!chat?.conversation) return query;
  // If loading fails or the backlog is slow, the messages that the phone has are shown.
  const isLoading = query.isFetching && (!chat.messages || (hasBacklog && !hasTimedOut));
  return { ...query, conversation: chat.conversation, data: isLoading ? undefined : chat };
}

export function ChatScreen({ navigation, route }) {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const { userId } = useServices();
  const hasLargeText = useHasLargeText();
  const { conversation, ...query } = useChatQuery(conversationId);
  const inaccessibleIds = useSelector(selectInaccessibleChatIds);
  useChatPresence(conversationId);

  const conversationProps = conversation && {
    title: getConversationTitle(t, conversation, userId),
    subtitle: getConversationSubtitle(t, conversation, userId),
    leading: !hasLargeText && <ConversationAvatar conversation={conversation} />,
    actions: (
      <IconButton
        icon="dots-vertical"
        label={t(`screens.chatDetails.titles.${conversation.type}`)}
        onPress={() => navigation.navigate('chat-details', { conversationId })}
      />
    ),
    footer: <ChatFooter conversation={conversation} />,
  };

  return (
    <Screen title={t('tabs.messages')} {...conversationProps}>
      {!conversation && inaccessibleIds.includes(conversationId) ? (
        <InaccessibleChatState />
      ) : (
        <QueryView query={query}>{(chat) => <ChatHistory chat={chat} />}</QueryView>
      )}
    </Screen>
  );
}
