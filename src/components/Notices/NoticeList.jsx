import { isLearner } from '@larkway/domain/roles';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser } from '../../store/account.js';
import { capitalizeText } from '../../utils/format.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';
import { Card } from '../Layout/Card.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { SectionTitle } from '../Layout/SectionTitle.jsx';
import { NoticeRow } from './NoticeRow.jsx';
import { useNewNoticeIds } from './useNewNoticeIds.js';

export function NoticeList({ notices, onRefresh, onEndReached }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  const now = useNow();
  const user = useSelector(selectUser);
  const newIds = useNewNoticeIds(notices);
  const refreshControl = useRefreshControl(onRefresh);

  if (notices.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <EmptyState
          title={t('screens.notices.emptyTitle')}
          message={t(
            isLearner(user) ? 'screens.notices.emptyMessage' : 'screens.notices.staffEmpty'
          )}
        />
      </ScrollContent>
    );
  }

  const formatDay = (notice) => notice && capitalizeText(formatRelativeDay(notice.createdAt, now));
  const renderNotice = ({ item, index }) => (
    <View style={[contentStyles.column, styles.item]}>
      {formatDay(item) !== formatDay(notices[index - 1]) && (
        <View style={styles.day}>
          <SectionTitle>{formatDay(item)}</SectionTitle>
        </View>
      )}
      <Card>
        <NoticeRow notice={item} isNew={newIds.includes(item.id)} />
      </Card>
    </View>
  );

  return (
    <FlashList
      data={notices}
      keyExtractor={({ id }) => String(id)}
      renderItem={renderNotice}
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
  day: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  item: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
