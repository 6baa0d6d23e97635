import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { isListLive } from '../../store/advising.js';
import { listPageItems } from '../../store/paging.js';
import { NextPageButton } from '../Feedback/NextPageButton.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Text } from '../Theme/Text.jsx';
import { ApplicantRow } from './ApplicantRow.jsx';

const PREFETCH_SCREEN_COUNT = 2;

const getItemKey = (applicant) => applicant.userId;
const renderItem = ({ item }) => <ApplicantRow applicant={item} />;

/** `query` is a loaded, non-empty result of useGetApplicantsInfiniteQuery. */
export function ApplicantList({ query }) {
  const { t } = useTranslation();
  const { data, hasNextPage, fetchNextPage, refetch } = query;
  const applicants = useMemo(() => listPageItems(data), [data]);
  const reloadFirstPage = () => refetch({ refetchCachedPages: false });
  const refreshControl = useRefreshControl(reloadFirstPage);
  const [{ total }] = data.pages;

  return (
    <View style={[contentStyles.column, contentStyles.fill]}>
      <FlashList
        testID="applicant-list"
        data={applicants}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        onStartReached={() => !isListLive(data) && reloadFirstPage()}
        onEndReached={() => hasNextPage && fetchNextPage()}
        onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Text role="heading" variant="captionStrong" color="muted" style={styles.header}>
            {total === null
              ? t('screens.applicants.results')
              : t('screens.applicants.total', { count: total })}
          </Text>
        }
        ListFooterComponent={<NextPageButton query={query} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
