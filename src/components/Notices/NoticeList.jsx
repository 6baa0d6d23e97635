import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';
import { Card } from '../Layout/Card.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { NoticeRow } from './NoticeRow.jsx';
import { useNewNoticeIds } from './useNewNoticeIds.js';

export function NoticeList({ notices, onRefresh, onEndReached }) {
  const { t } = useTranslation();
  const now = useNow();
  const newIds = useNewNoticeIds(notices);
  const refreshControl = useRefreshControl(onRefresh);

  if (notices.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <EmptyState
          title={t('screens.notices.emptyTitle')}
          message={t('screens.notices.emptyMessage')}
        />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={notices}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <View style={[contentStyles.column, styles.item]}>
          <Card>
            <NoticeRow notice={item} isNew={newIds.includes(item.id)} now={now} />
          </Card>
        </View>
      )}
      // A notice that arrives is inserted at the top, where it must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.sm },
  item: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
