import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { NoticeList } from '../../components/Notices/NoticeList.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetNoticesQuery } from '../../store/notices.js';

export function NoticesScreen() {
  const { t } = useTranslation();
  const query = useGetNoticesQuery();
  return (
    <Screen title={t('screens.notices.title')} tipName="notices">
      <QueryView query={query}>
        {({ pages }) => (
          <NoticeList
            notices={pages.flatMap((page) => page.items)}
            onRefresh={query.refetch}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          />
        )}
      </QueryView>
    </Screen>
  );
}
