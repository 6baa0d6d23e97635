import { DashboardCards } from '../../components/Home/DashboardCards.jsx';
import { HomeLayout } from '../../components/Home/HomeLayout.jsx';
import { useGetDashboardQuery } from '../../store/dashboard.js';

export function DashboardScreen() {
  const query = useGetDashboardQuery();
  return (
    <HomeLayout query={query} unreadNoticeCount={query.data?.unreadNoticeCount ?? 0}>
      {(dashboard) => <DashboardCards dashboard={dashboard} refetch={query.refetch} />}
    </HomeLayout>
  );
}
