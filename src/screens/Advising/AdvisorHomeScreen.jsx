import { HomeLayout } from '../../components/Home/HomeLayout.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetAdvisingOverviewQuery } from '../../store/advising.js';

export function AdvisorHomeScreen() {
  const { t } = useTranslation();
  return (
    <HomeLayout query={useGetAdvisingOverviewQuery()}>
      {({ undecidedCount }) => (
        <Card icon="gavel" title={t('screens.advisorHome.undecided', { count: undecidedCount })} />
      )}
    </HomeLayout>
  );
}
