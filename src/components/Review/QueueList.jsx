import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.jsx';
import { listPageItems } from '../../store/paging.js';
import { NextPageButton } from '../Feedback/NextPageButton.jsx';
import { QueueRow } from './QueueRow.jsx';

/** `query` is a loaded, non-empty result of useGetReviewQueueInfiniteQuery. */
export function QueueList({ query, onOpen }) {
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <FlashList
      data={listPageItems(query.data)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <QueueRow item={item} onPress={() => onOpen(item.id)} />}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListFooterComponent={<NextPageButton query={query} />}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.md, paddingBottom: SPACING.xl } });
