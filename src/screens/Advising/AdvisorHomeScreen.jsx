import { FunnelCard } from '../../components/Advising/FunnelCard.jsx';
import { StuckApplicantsCard } from '../../components/Advising/StuckApplicantsCard.jsx';
import { WorkloadCard } from '../../components/Advising/WorkloadCard.jsx';
import { HomeLayout } from '../../components/Home/HomeLayout.jsx';
import { HostedSessionCard } from '../../components/Advising/HostedSessionCard.jsx';
import { useGetAdvisingOverviewQuery } from '../../store/advising.js';

export function AdvisorHomeScreen({ navigation }) {
  const query = useGetAdvisingOverviewQuery();
  const openApplicants = (filters) => navigation.navigate('applicants', filters);
  return (
    <HomeLayout query={query}>
      {(overview) => (
        <>
          <WorkloadCard overview={overview} onOpenApplicants={openApplicants} />
          {overview.nextSession && <HostedSessionCard session={overview.nextSession} />}
          <FunnelCard overview={overview} onOpenApplicants={openApplicants} />
          <StuckApplicantsCard overview={overview} onOpenApplicants={openApplicants} />
        </>
      )}
    </HomeLayout>
  );
}
