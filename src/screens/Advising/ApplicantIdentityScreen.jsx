import { IdentityForm } from '../../components/Advising/IdentityForm.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetApplicantQuery } from '../../store/advising.js';

export function ApplicantIdentityScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetApplicantQuery(route.params.userId);
  if (query.data) return <IdentityForm applicant={query.data} />;
  return (
    <Screen title={t('screens.applicantIdentity.title')}>
      <QueryView query={query} />
    </Screen>
  );
}
