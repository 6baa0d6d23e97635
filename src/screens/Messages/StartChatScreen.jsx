import { useEffect } from 'react';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { useThunkQuery } from '../../components/Messages/useThunkQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { startAdvisorChat, startChatWith } from '../../store/messaging/actions.js';

/** Finds the chat with `userId`, or with the user's advisor, and replaces itself with it. */
export function StartChatScreen({ navigation, route }) {
  const { t } = useTranslation();
  const userId = route.params?.userId;
  const query = useThunkQuery(userId ? startChatWith : startAdvisorChat, userId);
  const conversationId = query.data?.id;

  useEffect(() => {
    if (conversationId) navigation.replace('chat', { conversationId });
  }, [navigation, conversationId]);

  return (
    <Screen title={t('tabs.messages')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
