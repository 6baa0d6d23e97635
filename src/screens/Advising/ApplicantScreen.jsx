import { ApplicantApplicationCard } from '../../components/Advising/ApplicantApplicationCard.jsx';
import { ApplicantHistoryCard } from '../../components/Advising/ApplicantHistoryCard.jsx';
import { ApplicantJourneyCard } from '../../components/Advising/ApplicantJourneyCard.jsx';
import { ApplicantProfileCard } from '../../components/Advising/ApplicantProfileCard.jsx';
import { DecisionButtons } from '../../components/Advising/DecisionButtons.jsx';
import { ApplicantAidCard } from '../../components/Aid/ApplicantAidCard.jsx';
import { IconButton } from '../../components/Controls/IconButton.jsx';
import { ApplicantDeadlinesCard } from '../../components/Deadlines/ApplicantDeadlinesCard.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { ApplicantDocumentsCard } from '../../components/Review/ApplicantDocumentsCard.jsx';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetApplicantQuery } from '../../store/advising.js';

export function ApplicantScreen({ route }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { userId } = route.params;
  // The server records a view per request, so opening a cached page must send one too.
  const query = useGetApplicantQuery(userId, { refetchOnMountOrArgChange: true });
  const applicant = query.error?.code === 'not_found' ? undefined : query.data;

  return (
    <Screen
      title={applicant?.profile.legalName ?? t('roles.applicant')}
      actions={
        applicant && (
          <IconButton
            icon="message-text-outline"
            label={t('screens.applicant.message', { name: applicant.profile.legalName })}
            onPress={() => openLink(`messages/with/${userId}`)}
          />
        )
      }
      footer={applicant?.progress.isUndecided && <DecisionButtons applicant={applicant} />}
    >
      <QueryView query={query}>
        {({ application }) => (
          <ScrollContent onRefresh={query.refetch}>
            <ApplicantJourneyCard applicant={applicant} />
            {application && <ApplicantApplicationCard application={application} />}
            {application?.program && (
              <>
                <ApplicantDocumentsCard userId={userId} />
                <ApplicantAidCard userId={userId} />
                <ApplicantDeadlinesCard userId={userId} />
              </>
            )}
            <ApplicantProfileCard applicant={applicant} />
            <ApplicantHistoryCard userId={userId} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
