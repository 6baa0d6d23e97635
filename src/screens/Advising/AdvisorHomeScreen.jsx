import { getJoinState } from '@larkway/domain/events';
import { FunnelCard } from '../../components/Advising/FunnelCard.jsx';
import { StuckApplicantsCard } from '../../components/Advising/StuckApplicantsCard.jsx';
import { WorkloadCard } from '../../components/Advising/WorkloadCard.jsx';
import { HomeLayout } from '../../components/Home/HomeLayout.jsx';
import { NextSessionCard } from '../../components/Home/NextSessionCard.jsx';
import { useNow } from '../../hooks/useNow.js';
import { useGetAdvisingOverviewQuery } from '../../store/advising.js';

export function AdvisorHomeScreen({ navigation }) {
  const query = useGetAdvisingOverviewQuery();
  const now = useNow();
  const openApplicants = (filters) => navigation.navigate('applicants', filters);
  return (
    <HomeLayout query={query}>
      {(overview) => (
        <>
          <WorkloadCard overview={overview} onOpenApplicants={openApplicants} />
          {overview.nextSession && getJoinState(overview.nextSession, now) !== 'ended' && (
            <NextSessionCard event={overview.nextSession} now={now} />
          )}
          <StuckApplicantsCard overview={overview} onOpenApplicants={openApplicants} />
          <FunnelCard overview={overview} onOpenApplicants={openApplicants} />
        </>
      )}
    </HomeLayout>
  );
}
