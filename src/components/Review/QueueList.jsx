import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { listPageItems } from '../../store/paging.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';
import { Spinner } from '../Feedback/Spinner.jsx';
import { QueueRow } from './QueueRow.jsx';

export function QueueList({ query, isFiltered, onOpen }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const emptyKey = isFiltered ? 'screens.review.noMatch' : 'screens.review.empty';
  return (
    <FlashList
      data={listPageItems(query.data)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <QueueRow item={item} onPress={() => onOpen(item.id)} />}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListFooterComponent={query.isFetchingNextPage ? Spinner : null}
      ListEmptyComponent={
        <EmptyState
          mood={isFiltered ? 'thinking' : 'glad'}
          title={t(`${emptyKey}Title`)}
          message={t(`${emptyKey}Message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.md, paddingBottom: SPACING.xl } });
