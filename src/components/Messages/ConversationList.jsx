import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SHADOWS, SPACING } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser } from '../../store/account.js';
import { fetchMoreConversations } from '../../store/messaging/fetching.js';
import { selectListCursor } from '../../store/messaging/selectors.js';
import { Button } from '../Controls/Button.jsx';
import { EmptyState } from '../Feedback/EmptyState.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { ConversationRow } from './ConversationRow.jsx';
import { OrphanedMessagesCard } from './OrphanedMessagesCard.jsx';
import { PagingStatus } from './PagingStatus.jsx';
import { ReportsRow } from './ReportsRow.jsx';

export function ConversationList({ rows, onRefresh }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openLink = useOpenLink();
  const now = useNow();
  const isAdvisor = useSelector(selectUser).role === 'advisor';
  const hasMore = useSelector(selectListCursor) !== null;
  const refreshControl = useRefreshControl(onRefresh);
  const paging = useAsyncAction(() => dispatch(fetchMoreConversations()));
  const openNewChat = () => openLink('messages/new');
  const header = (
    <>
      <OrphanedMessagesCard style={styles.headerCard} />
      {isAdvisor && <ReportsRow style={styles.headerCard} />}
    </>
  );

  if (rows.length === 0 && !hasMore) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        {header}
        <EmptyState
          mood="wink"
          title={t('screens.messages.emptyTitle')}
          message={t('screens.messages.emptyMessage')}
          actionLabel={t('screens.newChat.title')}
          actionIcon="message-plus-outline"
          onAction={openNewChat}
        />
      </ScrollContent>
    );
  }
  return (
    <View style={[contentStyles.fill, contentStyles.column]}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.conversation.id}
        renderItem={({ item }) => <ConversationRow {...item} now={now} />}
        // A conversation that moves to the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={hasMore ? <PagingStatus paging={paging} /> : null}
        onEndReached={hasMore ? paging.run : undefined}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      <Button
        icon="message-plus-outline"
        label={t('screens.newChat.title')}
        onPress={openNewChat}
        style={styles.newChatButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the floating button.
  content: { padding: SPACING.md, paddingBottom: 96 },
  headerCard: { marginBottom: SPACING.md },
  newChatButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.xl,
    boxShadow: SHADOWS.raised,
  },
});
