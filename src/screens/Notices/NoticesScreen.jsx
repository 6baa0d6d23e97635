import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { NoticeList } from '../../components/Notices/NoticeList.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetNoticesQuery } from '../../store/notices.js';
import { listPageItems } from '../../store/paging.js';

export function NoticesScreen() {
  const { t } = useTranslation();
  const query = useGetNoticesQuery();
  return (
    <Screen title={t('screens.notices.title')} tipName="notices">
      <QueryView query={query}>
        {(data) => (
          <NoticeList
            notices={listPageItems(data)}
            onRefresh={query.refetch}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          />
        )}
      </QueryView>
    </Screen>
  );
}
